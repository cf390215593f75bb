import type { PickedFile } from '../../services/types';
import { api, type RosterImportOptions, type RosterImportResult } from '../api/endpoints.generated';
import { uploadForm } from '../api/fileTransfer';
import type { AppThunk } from '../store';

export interface ImportRequest<Options> {
    options: Options;
    isDryRun: boolean;
    onProgress?: (fraction: number) => void;
}

export function importFile<Result>(
    url: '/game-imports' | '/roster-imports',
    orgId: string,
    file: PickedFile,
    { options, isDryRun, onProgress }: ImportRequest<object>
): AppThunk<Promise<Result>> {
    const fields = { org_id: orgId, dry_run: String(isDryRun), options: JSON.stringify(options) };
    return uploadForm<Result>({ url, file, fields, onProgress });
}

export function importRosterText(
    orgId: string,
    text: string,
    { options, isDryRun, onProgress }: ImportRequest<RosterImportOptions>
): AppThunk<Promise<RosterImportResult>> {
    return (dispatch) => {
        // Text has no upload phase.
        onProgress?.(1);
        const rosterTextRequest = { org_id: orgId, dry_run: isDryRun, text, excluded_row_numbers: options.excluded_row_numbers };
        return dispatch(api.endpoints.importRosterText.initiate({ rosterTextRequest }, { track: false })).unwrap();
    };
}
