import { registerApp } from './src/registerApp';
import { requireHttpsUrl } from './src/services/apiUrl';
import { createCrashlyticsReporter } from './src/services/device/crashlyticsReporter';
import { DeviceDateTimePicker } from './src/services/device/DeviceDateTimePicker';
import { deviceFiles } from './src/services/device/deviceFiles';
import { devicePushService } from './src/services/device/devicePushService';
import { secureTokenStore } from './src/services/device/secureTokenStore';

registerApp({
    apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
    tokenStore: secureTokenStore,
    pushService: devicePushService,
    crashReporter: createCrashlyticsReporter(),
    files: deviceFiles,
    DateTimePicker: DeviceDateTimePicker,
});
