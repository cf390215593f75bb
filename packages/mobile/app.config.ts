import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.whistlebook.app';
const NAVY = '#0B1F3A';
const AMBER = '#F5A623';

const config: ExpoConfig = {
    name: 'Whistlebook',
    slug: 'whistlebook',
    scheme: 'whistlebook',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
        // The cache holds pay data, which must not be copied to cloud backups.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            backgroundImage: './assets/adaptive-background.png',
            monochromeImage: './assets/adaptive-icon.png',
        },
    },
    plugins: [
        'expo-router',
        'expo-font',
        'expo-localization',
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: AMBER, defaultChannel: 'default' }],
        '@react-native-community/datetimepicker',
        // Static frameworks, which Expo's modules use, need Firebase from CocoaPods in place of Swift Package Manager.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
    ],
    experiments: { typedRoutes: true },
};

export default config;
