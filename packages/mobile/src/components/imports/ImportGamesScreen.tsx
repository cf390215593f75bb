import { type ReactElement, useCallback, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { PickedFile } from '../../services/types';
import type { GameImportOptions, GameImportResult } from '../../state/api/endpoints.generated';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { importFile, type ImportRequest } from '../../state/imports/importRequests';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { DateQuestions } from './DateQuestions';
import { GameFileChoice } from './GameFileChoice';
import { GameImportSummary } from './GameImportSummary';
import { GamePreview } from './GamePreview';
import type { RestartAction } from './ImportHeader';
import { ImportStatusScreen } from './ImportStatusScreen';
import { GAME_FIELD_LABELS, GAME_IMPORT_TITLE } from './importText';
import { useImportSession } from './useImportSession';

function GameImport({ file, onRestart }: { file: PickedFile; onRestart: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { id: orgId } = useOrganization();
    const sendImport = useCallback(
        (request: ImportRequest<GameImportOptions>) =>
            dispatch(importFile<GameImportResult>('/game-imports', orgId, file, request)),
        [dispatch, orgId, file]
    );
    // The organization's first role is the default crew, so adding one changes the preview.
    const hasRoles = useAppSelector((state) => selectActiveRoles(state).length > 0);
    const session = useImportSession<GameImportOptions, GameImportResult>(sendImport, { reloadKey: hasRoles });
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
    if (!file) return <GameFileChoice onPick={setFile} />;
    return <GameImport file={file} onRestart={() => setFile(null)} />;
}
