import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { RosterImportOptions, RosterImportResult } from '../../state/api/endpoints.generated';
import { useAppDispatch } from '../../state/hooks';
import { importFile, type ImportRequest, importRosterText } from '../../state/imports/importRequests';
import { formatCount } from '../../utils/text';
import { Button, EmptyState, Screen, StackHeader } from '../common';
import type { RestartAction } from '../imports/ImportHeader';
import { ImportStatusScreen } from '../imports/ImportStatusScreen';
import { createProblemSection, PreviewList } from '../imports/PreviewList';
import { useImportSession } from '../imports/useImportSession';
import { RosterPreview } from './RosterPreview';
import { type RosterSource, RosterSourceForm } from './RosterSourceForm';
import { formatRosterRow, ROSTER_FIELD_LABELS, ROSTER_IMPORT_TITLE } from './rosterText';

function RosterImportSummary({ result }: { result: RosterImportResult }): ReactElement {
    const invitedCount = result.counts.created;
    const summary = (
        <EmptyState
            icon="email-check-outline"
            title={invitedCount > 0 ? `${formatCount(invitedCount, 'official')} invited` : 'Already invited'}
            message="You can assign them as soon as they accept."
        />
    );
    return (
        <Screen
            header={<StackHeader title={ROSTER_IMPORT_TITLE} isForm />}
            footer={<Button label="See your officials" onPress={() => router.dismissTo('/officials')} />}
        >
            <PreviewList header={summary} sections={[createProblemSection(result.rows, (row) => formatRosterRow(row, result))]} />
        </Screen>
    );
}

function RosterImport({ source: { text, file }, onRestart }: { source: RosterSource; onRestart: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { id: orgId } = useOrganization();
    const sendImport = useCallback(
        (request: ImportRequest<RosterImportOptions>) =>
            dispatch(
                file
                    ? importFile<RosterImportResult>('/roster-imports', orgId, file, request)
                    : importRosterText(orgId, text, request)
            ),
        [dispatch, orgId, file, text]
    );
    const session = useImportSession<RosterImportOptions, RosterImportResult>(sendImport, { hasTypedSource: !file });
    const { result, preview, failure } = session;
    const sourceName = file?.name ?? 'Pasted addresses';
    const restartAction: RestartAction = {
        icon: file ? 'folder-open-outline' : 'pencil-outline',
        label: file ? 'Choose another file' : 'Edit the list',
        onPress: () => session.requestRestart(onRestart),
    };

    if (result) return <RosterImportSummary result={result} />;
    if (preview && !failure && !session.isSaving) {
        return <RosterPreview sourceName={sourceName} preview={preview} session={session} restartAction={restartAction} />;
    }
    return (
        <ImportStatusScreen
            title={ROSTER_IMPORT_TITLE}
            sourceName={sourceName}
            savingTitle="Sending the invites"
            fieldLabels={ROSTER_FIELD_LABELS}
            session={session}
            restartAction={restartAction}
        />
    );
}

export function ImportRosterScreen(): ReactElement {
    const [source, setSource] = useState<RosterSource>({ text: '' });
    const [isEditing, setIsEditing] = useState(true);

    function previewSource(newSource: RosterSource): void {
        setSource(newSource);
        setIsEditing(false);
    }

    if (isEditing) return <RosterSourceForm initialText={source.text} onSubmit={previewSource} />;
    return <RosterImport source={source} onRestart={() => setIsEditing(true)} />;
}
