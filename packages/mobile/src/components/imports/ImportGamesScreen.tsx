import { type ReactElement, useCallback, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import type { PickedFile } from '../../services/types';
import type { GameImportOptions, GameImportResult } from '../../state/api/endpoints.generated';
import { shareCsvDownload } from '../../state/api/fileTransfer';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { importFile, type ImportRequest } from '../../state/imports/importRequests';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { Button, EmptyState, ListRow, Notice, RowCard, Screen, ScreenScroll, StackHeader } from '../common';
import { DateQuestions } from './DateOptions';
import { GameImportSummary } from './GameImportSummary';
import { GamePreview } from './GamePreview';
import type { RestartAction } from './ImportHeader';
import { ImportStatusScreen } from './ImportStatusScreen';
import { GAME_FIELD_LABELS, GAME_IMPORT_TITLE } from './importText';
import { useImportSession } from './useImportSession';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

function FileChoice({ onPick }: { onPick: (file: PickedFile) => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { id: orgId } = useOrganization();
    const { pickFile, refusalMessage } = useSpreadsheetPicker(onPick);
    const { save, isSaving } = useSave();

    function shareExample(): Promise<void> {
        const download = shareCsvDownload('/game-imports/example', { org_id: orgId }, 'example-schedule.csv');
        return save({ request: () => dispatch(download), isReadOnly: true });
    }

    const footer = (
        <>
            {refusalMessage && <Notice tone="error" message={refusalMessage} />}
            <Button label="Choose a file" icon="folder-open-outline" onPress={pickFile} />
            <Button variant="text" label="Share an example file" loading={isSaving} onPress={shareExample} />
        </>
    );
    return (
        <Screen header={<StackHeader title={GAME_IMPORT_TITLE} isForm />} footer={footer}>
            <ScreenScroll>
                <EmptyState
                    icon="file-table-outline"
                    title="Bring in a whole season"
                    message="Choose your league’s schedule as a CSV or Excel (.xlsx) file, up to 10 MB."
                />
                <RowCard>
                    <ListRow
                        icon="table-column"
                        title="Any layout works"
                        subtitle="Each game needs only a date and a start time."
                    />
                    <ListRow icon="eye-outline" title="You check it first" subtitle="Nothing is saved until you confirm." />
                    <ListRow
                        icon="update"
                        title="Import again after changes"
                        subtitle="Moved games are updated and keep their crews."
                    />
                </RowCard>
            </ScreenScroll>
        </Screen>
    );
}

function GameImport({ file, onRestart }: { file: PickedFile; onRestart: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { id: orgId } = useOrganization();
    const sendImport = useCallback(
        (request: ImportRequest<GameImportOptions>) =>
            dispatch(importFile<GameImportResult>('/game-imports', orgId, file, request)),
        [dispatch, orgId, file]
    );
    const session = useImportSession<GameImportOptions, GameImportResult>(sendImport);
    const { result, preview, failure } = session;
    const restartAction: RestartAction = {
        icon: 'folder-open-outline',
        label: 'Choose another file',
        onPress: () => session.requestRestart(onRestart),
    };

    if (result) return <GameImportSummary result={result} />;
    if (preview && !failure && !session.isSaving) {
        return <GamePreview fileName={file.name} preview={preview} session={session} restartAction={restartAction} />;
    }
    return (
        <ImportStatusScreen
            title={GAME_IMPORT_TITLE}
            sourceName={file.name}
            savingTitle="Saving your games"
            fieldLabels={GAME_FIELD_LABELS}
            session={session}
            restartAction={restartAction}
            questions={
                <DateQuestions
                    questions={failure?.details?.questions ?? []}
                    options={session.options}
                    onChange={session.updateOptions}
                />
            }
        />
    );
}

export function ImportGamesScreen(): ReactElement {
    const [file, setFile] = useState<PickedFile | null>(null);
    const hasRoles = useAppSelector((state) => selectActiveRoles(state).length > 0);
    if (!file) return <FileChoice onPick={setFile} />;
    // The key reads the file again once the organization has its first role, which is the default crew.
    return <GameImport key={String(hasRoles)} file={file} onRestart={() => setFile(null)} />;
}
