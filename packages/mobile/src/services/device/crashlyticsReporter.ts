import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

/** Keeps the type and the stack frames of `error`. Its message can quote an address, a name or an amount. */
function removeErrorMessage(error: unknown): Error {
    if (!(error instanceof Error)) return new Error('A value that is not an Error was thrown');
    const report = new Error(error.name);
    report.stack = error.stack?.replace(`${error.name}: ${error.message}`, error.name);
    return report;
}

export function createCrashlyticsReporter(): CrashReporter {
    // getCrashlytics() installs the handler that records uncaught errors.
    const crashlytics = getCrashlytics();
    const recordUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => recordUncaughtError(removeErrorMessage(error), isFatal));

    return {
        recordError: (error) => recordError(crashlytics, removeErrorMessage(error)),
        recordApiFailure: (routeTemplate) => recordError(crashlytics, new Error(routeTemplate), routeTemplate),
    };
}
