import { type ReactElement, type ReactNode, useState } from 'react';
import type { GameImportRow } from '../../state/api/endpoints.generated';
import { createSectionRows, type SectionRow } from '../../utils/listRows';
import { formatNumber } from '../../utils/text';
import { CardSegment, Icon, ListRow, ScreenList, SectionLabel } from '../common';

const COLLAPSED_ROW_COUNT = 5;

export interface PreviewSection {
    title: string;
    /** Only the rows in view are rendered. */
    rowRenderers: (() => ReactElement)[];
}

interface PreviewRow {
    sectionTitle: string;
    key: string;
    render: () => ReactElement;
}

type ReportedRow = Pick<GameImportRow, 'row_number' | 'outcome' | 'reason' | 'is_excluded'>;

export function createSection<Item>(title: string, items: Item[], renderItem: (item: Item) => ReactElement): PreviewSection {
    return { title, rowRenderers: items.map((item) => () => renderItem(item)) };
}

export function createProblemSection<Row extends ReportedRow>(rows: Row[], getTitle: (row: Row) => string): PreviewSection {
    const invalidRows = rows.filter((row) => row.outcome === 'invalid');
    return createSection('Problems', invalidRows, (row) => (
        <ListRow leading={<Icon name="alert-circle" color="declinedMark" />} title={getTitle(row)} subtitle={row.reason} />
    ));
}

export function createSkippedSection<Row extends ReportedRow>(rows: Row[], getTitle: (row: Row) => string): PreviewSection {
    const skippedRows = rows.filter((row) => row.outcome === 'skipped' && !row.is_excluded);
    return createSection('Skipped', skippedRows, (row) => (
        <ListRow leading={<Icon name="minus-circle-outline" />} title={getTitle(row)} subtitle={row.reason} />
    ));
}

function renderListRow({ item: row }: { item: SectionRow<PreviewRow> }): ReactElement {
    if (row.type === 'label') return <SectionLabel>{row.label}</SectionLabel>;
    return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {row.item.render()}
        </CardSegment>
    );
}

/** A virtualized list of titled cards. Empty sections are left out; a long one starts collapsed if others follow it. */
export function PreviewList({ sections, header }: { sections: PreviewSection[]; header?: ReactNode }): ReactElement {
    const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
    const lastTitle = sections.filter((section) => section.rowRenderers.length > 0).at(-1)?.title;

    function getVisibleRenderers({ title, rowRenderers }: PreviewSection): PreviewSection['rowRenderers'] {
        const fitsCollapsed = rowRenderers.length <= COLLAPSED_ROW_COUNT + 1;
        if (fitsCollapsed || title === lastTitle || expandedTitles.includes(title)) return rowRenderers;
        const label = `Show all ${formatNumber(rowRenderers.length)}`;
        const renderExpandRow = (): ReactElement => (
            <ListRow
                title={label}
                aria-label={`${title}: ${label}`}
                color="primary"
                trailing={<Icon name="chevron-down" />}
                onPress={() => setExpandedTitles([...expandedTitles, title])}
            />
        );
        return [...rowRenderers.slice(0, COLLAPSED_ROW_COUNT), renderExpandRow];
    }

    const rows = sections.flatMap((section) =>
        getVisibleRenderers(section).map((render, index) => ({
            sectionTitle: section.title,
            key: `${section.title} ${index}`,
            render,
        }))
    );
    return (
        <ScreenList
            items={createSectionRows(
                rows,
                (row) => row.sectionTitle,
                (row) => row.key
            )}
            header={header}
            renderItem={renderListRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => (row.type === 'label' ? row.type : row.item.sectionTitle)}
            isRefreshable={false}
        />
    );
}
