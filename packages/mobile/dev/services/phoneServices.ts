import Constants from 'expo-constants';
import { DeviceDateTimePicker } from '../../src/services/device/DeviceDateTimePicker';
import { deviceFiles } from '../../src/services/device/deviceFiles';
import { secureTokenStore } from '../../src/services/device/secureTokenStore';
import { getDevApiUrl, type PlatformServices } from './platformServices';

export function createPhoneServices(): PlatformServices {
    // The dev server runs on the computer that serves the bundle.
    const [bundlerHostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
    return {
        apiUrl: getDevApiUrl(bundlerHostname),
        tokenStore: secureTokenStore,
        files: deviceFiles,
        DateTimePicker: DeviceDateTimePicker,
    };
}
