import { memo, type ReactElement, useState } from 'react';
import type {
    RosterImportOptions,
    RosterImportReading,
    RosterImportResult,
    RosterImportRow,
} from '../../state/api/endpoints.generated';
import { CheckRow, HeaderCounts, ListRow, Notice, Screen } from '../common';
import { ColumnSheet, formatColumnSummary } from '../imports/ColumnMapping';
import { ImportHeader, type RestartAction } from '../imports/ImportHeader';
import { formatConfirmLabel } from '../imports/importText';
import { PreviewFooter } from '../imports/PreviewFooter';
import { createProblemSection, createSection, createSkippedSection, PreviewList } from '../imports/PreviewList';
import type { ImportSession } from '../imports/useImportSession';
import { formatLimitWarning, formatRosterRow, ROSTER_FIELD_LABELS, ROSTER_IMPORT_TITLE } from './rosterText';

interface InviteeRowProps {
    row: RosterImportRow;
    isIncluded: boolean;
    onChange: (rowNumber: number, isIncluded: boolean) => void;
}

const InviteeRow = memo(function InviteeRow({ row, isIncluded, onChange }: InviteeRowProps): ReactElement {
    return (
        <CheckRow
            title={row.name ?? row.email}
            subtitle={row.name && row.email}
            value={isIncluded}
            onChange={(value) => onChange(row.row_number, value)}
        />
    );
});

interface RosterPreviewProps {
    sourceName: string;
    preview: RosterImportResult;
    session: ImportSession<RosterImportOptions, RosterImportResult>;
    restartAction: RestartAction;
}

function getNotice({ preview, session }: RosterPreviewProps): ReactElement | null {
    function excludeExcessRows(): void {
        const excessRows = preview.rows.filter((row) => row.outcome === 'created').slice(-preview.excess_invite_count);
        const rowNumbers = new Set([...session.excludedRowNumbers, ...excessRows.map((row) => row.row_number)]);
        session.updateOptions({ excluded_row_numbers: [...rowNumbers] });
    }

    if (preview.excess_invite_count > 0) {
        const action = preview.remaining_invite_count > 0 ? { label: 'Untick them', onPress: excludeExcessRows } : undefined;
        return <Notice tone="warning" message={formatLimitWarning(preview)} action={action} />;
    }
    return preview.counts.created === 0 ? <Notice tone="info" message="There is nobody new to invite." /> : null;
}

export function RosterPreview(props: RosterPreviewProps): ReactElement {
    const { sourceName, preview, session, restartAction } = props;
    const [isMappingColumns, setIsMappingColumns] = useState(false);
    const { counts, rows } = preview;
    const reading: RosterImportReading | null = preview.reading;
    const inviteeRows = rows.filter((row) => row.outcome === 'created' || row.is_excluded);

    const formatRow = (row: RosterImportRow): string => formatRosterRow(row, preview);

    const sections = [
        createProblemSection(rows, formatRow),
        createSection('How your file was read', reading ? [reading] : [], (tableReading) => (
            <ListRow title="Columns" subtitle={formatColumnSummary(tableReading)} onPress={() => setIsMappingColumns(true)} />
        )),
        createSection('To invite', inviteeRows, (row) => (
            <InviteeRow row={row} isIncluded={!session.excludedRowNumbers.has(row.row_number)} onChange={session.setRowIncluded} />
        )),
        createSkippedSection(rows, formatRow),
    ];
    const header = (
        <ImportHeader title={ROSTER_IMPORT_TITLE} subtitle={sourceName} restartAction={restartAction}>
            <HeaderCounts
                counts={[
                    { label: 'To invite', value: counts.created, markColor: 'acceptedMark' },
                    { label: 'Skipped', value: counts.skipped, markColor: 'unfilledMark' },
                    { label: 'Problems', value: counts.invalid, markColor: 'declinedMark' },
                ]}
            />
        </ImportHeader>
    );
    const footer = (
        <PreviewFooter
            confirmLabel={counts.created > 0 ? formatConfirmLabel('Invite', 'official', counts) : null}
            isReading={session.isReading}
            isBlocked={preview.excess_invite_count > 0}
            onConfirm={session.confirmImport}
            restartAction={restartAction}
        />
    );
    return (
        <Screen header={header} footer={footer}>
            <PreviewList header={getNotice(props)} sections={sections} />
            {isMappingColumns && reading && (
                <ColumnSheet
                    fieldLabels={ROSTER_FIELD_LABELS}
                    reading={reading}
                    options={session.options}
                    onChange={session.updateOptions}
                    onClose={() => setIsMappingColumns(false)}
                />
            )}
        </Screen>
    );
}
