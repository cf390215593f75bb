import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

export function createCrashlyticsReporter(): CrashReporter {
    // This also installs Crashlytics's handlers for uncaught errors and unhandled rejections.
    const crashlytics = getCrashlytics();
    return { recordError: (error) => recordError(crashlytics, error) };
}
