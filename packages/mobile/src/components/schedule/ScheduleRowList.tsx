import type { ReactElement, ReactNode } from 'react';
import type { ScheduleEntry } from '../../state/schedule/scheduleEntries';
import type { SectionRow } from '../../utils/listRows';
import { ScreenList, SectionLabel } from '../common';
import { AssignmentCard } from './AssignmentCard';

type ScheduleRow = SectionRow<ScheduleEntry>;

interface ScheduleRowListProps {
    rows: ScheduleRow[];
    header: ReactNode;
    empty: ReactElement;
}

function renderRow({ item: row }: { item: ScheduleRow }): ReactElement {
    return row.type === 'label' ? <SectionLabel>{row.label}</SectionLabel> : <AssignmentCard entry={row.item} />;
}

/** Assignment cards beneath their section labels. */
export function ScheduleRowList({ rows, ...listProps }: ScheduleRowListProps): ReactElement {
    return (
        <ScreenList
            {...listProps}
            items={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
        />
    );
}
