import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createDemoSignIn } from './DemoSignIn';
import { createBrowserServices } from './services/browserServices';
import { createPhoneServices } from './services/phoneServices';
import { createRecordedPushService } from './services/recordedPushService';

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerApp({
    ...platformServices,
    pushService: createRecordedPushService(platformServices.apiUrl),
    crashReporter: {
        recordError: (error) => console.info('Crash report:', error),
        recordApiFailure: (routeTemplate) => console.info('API failure report:', routeTemplate),
    },
    SignInAccessory: createDemoSignIn(platformServices.apiUrl),
});
