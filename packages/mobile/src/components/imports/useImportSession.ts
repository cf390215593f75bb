import { useCallback, useEffect, useMemo, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useLatestRef } from '../../hooks/useLatestRef';
import { DISCARD_QUESTION, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { type ApiFailure, toApiFailure } from '../../services/apiFailure';
import type { RosterImportOptions } from '../../state/api/endpoints.generated';
import type { ImportRequest } from '../../state/imports/importRequests';

// Each preview uploads the file again, so consecutive corrections are debounced.
const PREVIEW_DELAY_MS = 400;

/** The options that every kind of import has. */
export type TableOptions = Pick<RosterImportOptions, 'header_row_number' | 'excluded_row_numbers'> & {
    columns?: Record<string, number | null>;
};

export interface ImportSession<Options, Result> {
    options: Partial<Options>;
    updateOptions: (changes: Partial<Options>) => void;
    excludedRowNumbers: Set<number>;
    setRowIncluded: (rowNumber: number, isIncluded: boolean) => void;
    /** The last successful dry run. It may predate `options` while `isReading`. */
    preview: Result | undefined;
    /** Set if the last dry run failed. */
    failure: ApiFailure | undefined;
    isReading: boolean;
    retryPreview: () => void;
    /** Returns to the options of `preview`. */
    restorePreview: () => void;
    /** Calls `restart`, after asking if that discards corrections. */
    requestRestart: (restart: () => void) => Promise<void>;
    confirmImport: () => Promise<void>;
    isSaving: boolean;
    /** From 0 to 1, for the confirmation's upload. */
    uploadFraction: number;
    result: Result | undefined;
}

interface SessionSettings {
    /** True if leaving the screen discards text that the user typed. */
    hasTypedSource?: boolean;
    /** A change of this value reloads the preview and keeps the options. */
    reloadKey?: unknown;
}

/** Previews an import whenever its options change, and stores it on confirmation. `sendImport` must be memoized. */
export function useImportSession<Options extends TableOptions, Result>(
    sendImport: (request: ImportRequest<Partial<Options>>) => Promise<Result>,
    { hasTypedSource = false, reloadKey }: SessionSettings = {}
): ImportSession<Options, Result> {
    const [initialOptions] = useState<Partial<Options>>({});
    const [options, setOptions] = useState(initialOptions);
    const [lastSuccess, setLastSuccess] = useState<{ options: Partial<Options>; preview: Result }>();
    const [lastResponse, setLastResponse] = useState<{ options: Partial<Options>; failure?: ApiFailure }>();
    const [uploadFraction, setUploadFraction] = useState(0);
    const [result, setResult] = useState<Result>();
    const { save, isSaving } = useSave();
    const confirm = useConfirm();
    const hasCorrections = lastSuccess !== undefined && Object.keys(options).length > 0;
    useLeaveGuard(!result && (hasCorrections || hasTypedSource));

    useEffect(() => {
        let isCurrent = true;
        async function loadPreview(): Promise<void> {
            try {
                const preview = await sendImport({ options, isDryRun: true });
                if (!isCurrent) return;
                setLastSuccess({ options, preview });
                setLastResponse({ options });
            } catch (error) {
                if (isCurrent) setLastResponse({ options, failure: toApiFailure(error) });
            }
        }
        const timer = setTimeout(loadPreview, options === initialOptions ? 0 : PREVIEW_DELAY_MS);
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [sendImport, options, initialOptions, reloadKey]);

    const updateOptions = useCallback((changes: Partial<Options>) => setOptions((current) => ({ ...current, ...changes })), []);

    const setRowIncluded = useCallback((rowNumber: number, isIncluded: boolean) => {
        setOptions((current) => {
            const otherNumbers = current.excluded_row_numbers?.filter((number) => number !== rowNumber) ?? [];
            return { ...current, excluded_row_numbers: isIncluded ? otherNumbers : [...otherNumbers, rowNumber] };
        });
    }, []);

    const excludedRowNumbers = useMemo(() => new Set<number>(options.excluded_row_numbers), [options.excluded_row_numbers]);

    // Retry must send the corrections made since the failure.
    const optionsRef = useLatestRef(options);

    function sendConfirmation(): Promise<Result> {
        setUploadFraction(0);
        return sendImport({ options: optionsRef.current, isDryRun: false, onProgress: setUploadFraction });
    }

    async function requestRestart(restart: () => void): Promise<void> {
        if (!hasCorrections || (await confirm(DISCARD_QUESTION))) restart();
    }

    return {
        options,
        updateOptions,
        excludedRowNumbers,
        setRowIncluded,
        preview: lastSuccess?.preview,
        failure: lastResponse?.failure,
        isReading: lastResponse?.options !== options,
        retryPreview: () => updateOptions({}),
        restorePreview: () => setOptions({ ...(lastSuccess?.options ?? initialOptions) }),
        requestRestart,
        confirmImport: () => save({ request: sendConfirmation, onSuccess: setResult }),
        isSaving,
        uploadFraction,
        result,
    };
}
