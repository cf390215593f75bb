import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { type ApiFailure, isApiFailure, isRetryable, toApiFailure } from '../services/apiFailure';
import { useAppDispatch } from '../state/hooks';
import { refreshData } from '../state/sync/syncThunks';
import { playErrorHaptic, playSuccessHaptic } from '../utils/haptics';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface SaveOptions<Result> {
    request: () => Promise<Result>;
    /** Runs once the app's data reflects the change. */
    onSuccess?: (result: Result) => void;
    /** Returns true if it showed the server's refusal itself; otherwise a toast shows it. */
    onRefusal?: (failure: ApiFailure) => boolean;
    /** What Retry does. A form passes its submit handler, so that Retry sends the current values. */
    onRetry?: () => void;
    /** For a request that stores nothing, such as an export: skips the refresh. */
    isReadOnly?: boolean;
}

interface Saver {
    save: <Result>(options: SaveOptions<Result>) => Promise<void>;
    isSaving: boolean;
}

/** Runs a user's action: ignores a second tap, refreshes the data, and reports a failure with Retry. */
export function useSave(): Saver {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { crashReporter } = useServices();
    const [isSaving, setIsSaving] = useState(false);
    const isRunningRef = useRef(false);
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    function reportFailure<Result>(error: unknown, options: SaveOptions<Result>): void {
        if (!isApiFailure(error) && error instanceof Error) crashReporter.recordError(error);
        const failure = toApiFailure(error);
        playErrorHaptic();
        if (isRetryable(failure)) {
            const retry = options.onRetry ?? (() => save(options));
            // The toast outlives a form that the user closes; its Retry must not save what was discarded.
            const action = { label: 'Retry', onPress: () => isMountedRef.current && retry() };
            showToast(failure.message, isMountedRef.current ? action : undefined);
            return;
        }
        if (!options.onRefusal?.(failure)) showToast(failure.details?.fields?.[0]?.message ?? failure.message);
        // A conflict means that the screen shows stale data.
        if (failure.status === 409) void dispatch(refreshData());
    }

    async function save<Result>(options: SaveOptions<Result>): Promise<void> {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsSaving(true);
        Keyboard.dismiss();
        try {
            const result = await options.request();
            if (!options.isReadOnly) {
                await dispatch(refreshData());
                playSuccessHaptic();
            }
            options.onSuccess?.(result);
        } catch (error) {
            reportFailure(error, options);
        } finally {
            isRunningRef.current = false;
            setIsSaving(false);
        }
    }

    return { save, isSaving };
}
