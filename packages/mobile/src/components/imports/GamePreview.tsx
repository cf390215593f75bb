import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameImportResult, GameImportTemplate } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { formatCount, joinDetails } from '../../utils/text';
import { HeaderCounts, Notice, Screen } from '../common';
import { ColumnSheet } from './ColumnMapping';
import { CrewSheet } from './CrewSheet';
import { DateSheet } from './DateSheet';
import { createGameSections, type GameImportSession, getDefaultTemplate, type OpenSheet } from './gameSections';
import { ImportHeader, type RestartAction } from './ImportHeader';
import { describeTimezone, formatConfirmLabel, GAME_FIELD_LABELS, GAME_IMPORT_TITLE } from './importText';
import { PreviewFooter } from './PreviewFooter';
import { PreviewList } from './PreviewList';

interface GamePreviewProps {
    fileName: string;
    preview: GameImportResult;
    session: GameImportSession;
    restartAction: RestartAction;
}

interface PreviewSheetProps extends Pick<GamePreviewProps, 'preview' | 'session'> {
    sheet: OpenSheet;
    onClose: () => void;
}

function PreviewSheet({ sheet, preview, session, onClose }: PreviewSheetProps): ReactElement {
    const { timezone } = useOrganization();
    const { options, updateOptions } = session;
    const readingProps = { reading: preview.reading, options, onChange: updateOptions, onClose };

    function setDefaults({ name, duration_min, crew_role_ids }: GameImportTemplate): void {
        updateOptions({ default_league_event: name, default_duration_min: duration_min, default_crew_role_ids: crew_role_ids });
    }

    function setTemplate(template: GameImportTemplate): void {
        const otherTemplates = options.league_templates?.filter(({ name }) => name !== template.name) ?? [];
        updateOptions({ league_templates: [...otherTemplates, template] });
    }

    switch (sheet.type) {
        case 'columns':
            return <ColumnSheet fieldLabels={GAME_FIELD_LABELS} {...readingProps} />;
        case 'dates':
            return <DateSheet displayTimezone={timezone} {...readingProps} />;
        case 'defaults':
            return (
                <CrewSheet isDefault initialValue={getDefaultTemplate(preview, options)} onSubmit={setDefaults} onClose={onClose} />
            );
        case 'league':
            return <CrewSheet initialValue={sheet.template} onSubmit={setTemplate} onClose={onClose} />;
    }
}

function getNotice({ counts, reopened_slot_count }: GameImportResult, hasRoles: boolean): ReactElement | null {
    if (counts.created + counts.updated === 0)
        return <Notice tone="info" message="Nothing to import: no game would be added or changed." />;
    if (!hasRoles && counts.created > 0) {
        const action = { label: 'Set rates', onPress: () => router.push('/rates') };
        return <Notice tone="warning" message="You have no roles yet, so these games would have no crew." action={action} />;
    }
    if (reopened_slot_count === 0) return null;
    return (
        <Notice
            tone="warning"
            message={`${formatCount(reopened_slot_count, 'slot')} will reopen, so that nobody is double-booked.`}
        />
    );
}

export function GamePreview({ fileName, preview, session, restartAction }: GamePreviewProps): ReactElement {
    const { timezone } = useOrganization();
    const roles = useAppSelector(selectActiveRoles);
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const { counts, reading } = preview;

    const header = (
        <ImportHeader
            title={GAME_IMPORT_TITLE}
            subtitle={joinDetails(fileName, describeTimezone(reading))}
            restartAction={restartAction}
        >
            <HeaderCounts
                counts={[
                    { label: 'New', value: counts.created, markColor: 'acceptedMark' },
                    { label: 'Changed', value: counts.updated, markColor: 'pendingMark' },
                    { label: 'Unchanged', value: counts.unchanged, markColor: 'unfilledMark' },
                    { label: 'Problems', value: counts.invalid, markColor: 'declinedMark' },
                ]}
            />
        </ImportHeader>
    );
    const footer = (
        <PreviewFooter
            confirmLabel={counts.created + counts.updated > 0 ? formatConfirmLabel('Import', 'game', counts) : null}
            isReading={session.isReading}
            onConfirm={session.confirmImport}
            restartAction={restartAction}
        />
    );
    return (
        <Screen header={header} footer={footer}>
            <PreviewList
                header={getNotice(preview, roles.length > 0)}
                sections={createGameSections({ preview, session, roles, timezone, openSheet: setSheet })}
            />
            {sheet && <PreviewSheet sheet={sheet} preview={preview} session={session} onClose={() => setSheet(null)} />}
        </Screen>
    );
}
