import type {
    GameImportOptions,
    GameImportReading,
    GameImportResult,
    GameImportTemplate,
} from '../../state/api/endpoints.generated';
import { formatVenue } from '../../utils/gameText';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatDateRange, formatDuration } from '../../utils/timeFormat';
import { AppText, ListRow, Tag } from '../common';
import { formatCrew, type NamedRole } from '../rates/crew';
import { ChangedGameRow } from './ChangedGameRow';
import { formatColumnSummary } from './ColumnMapping';
import { DATE_ORDER_OPTIONS, formatGameDetails, formatGameTitle, formatRowNumber } from './importText';
import { createProblemSection, createSection, createSkippedSection, type PreviewSection } from './PreviewList';
import type { ImportSession } from './useImportSession';

export type GameImportSession = ImportSession<GameImportOptions, GameImportResult>;

export type OpenSheet = { type: 'columns' | 'dates' | 'defaults' } | { type: 'league'; template: GameImportTemplate };

interface SectionContext {
    preview: GameImportResult;
    session: GameImportSession;
    roles: NamedRole[];
    timezone: string;
    openSheet: (sheet: OpenSheet) => void;
}

/** The import's defaults, including corrections that `preview` does not reflect yet. */
export function getDefaultTemplate({ defaults }: GameImportResult, options: GameImportOptions): GameImportTemplate {
    return {
        name: options.default_league_event ?? defaults.league_event,
        duration_min: options.default_duration_min ?? defaults.duration_min,
        crew_role_ids: options.default_crew_role_ids ?? defaults.crew.map((slot) => slot.officiating_role_id),
    };
}

function formatTemplate(template: GameImportTemplate, roles: NamedRole[]): string {
    return joinDetails(formatCrew(template.crew_role_ids, roles), formatDuration(template.duration_min));
}

function formatDateSummary(reading: GameImportReading, timezone: string): string {
    const { first_starts_at: firstStart, last_starts_at: lastStart } = reading;
    return joinDetails(
        firstStart &&
            lastStart &&
            formatDateRange(getLocalDate(firstStart, timezone), getLocalDate(lastStart, timezone), { withYear: true }),
        DATE_ORDER_OPTIONS.find((option) => option.value === reading.date_order)?.label.toLowerCase(),
        reading.clock_format === 'daytime' && 'times without AM or PM read as 7:00 AM to 6:59 PM'
    );
}

function createReadingSection({ preview, session, roles, timezone, openSheet }: SectionContext): PreviewSection {
    const { reading } = preview;
    const settings = [
        {
            type: 'columns',
            title: 'Columns',
            subtitle: joinDetails(formatColumnSummary(reading), reading.sheet_name && `sheet “${reading.sheet_name}”`),
        },
        { type: 'dates', title: 'Dates and times', subtitle: formatDateSummary(reading, timezone) },
        {
            type: 'defaults',
            title: 'Crew for new games',
            subtitle: formatTemplate(getDefaultTemplate(preview, session.options), roles),
        },
    ] as const;
    return createSection('How your file was read', [...settings], ({ type, ...texts }) => (
        <ListRow {...texts} onPress={() => openSheet({ type })} />
    ));
}

function createChangedSection({ preview, session, timezone }: SectionContext): PreviewSection {
    const rows = preview.rows.filter((row) => row.outcome === 'updated' || row.is_excluded);
    // Rows that reopen a slot come first, so that the collapsed section shows them.
    rows.sort((first, second) => (second.reopened_slots?.length ?? 0) - (first.reopened_slots?.length ?? 0));
    return createSection('Changed', rows, (row) => (
        <ChangedGameRow
            row={row}
            timezone={timezone}
            isIncluded={!session.excludedRowNumbers.has(row.row_number)}
            onChange={session.setRowIncluded}
        />
    ));
}

function createLeagueSection({ preview, session, roles, openSheet }: SectionContext): PreviewSection {
    const defaultTemplate = getDefaultTemplate(preview, session.options);
    return createSection('Leagues without a template', preview.leagues_without_template, ({ name, game_count }) => {
        const ownTemplate = session.options.league_templates?.find((template) => template.name === name);
        const template = ownTemplate ?? { ...defaultTemplate, name };
        return (
            <ListRow
                title={name}
                subtitle={joinDetails(formatCount(game_count, 'game'), formatTemplate(template, roles))}
                trailing={ownTemplate && <Tag label="Set" tone="success" icon="check" />}
                hasChevron
                onPress={() => openSheet({ type: 'league', template })}
            />
        );
    });
}

function createNewSection({ preview, timezone }: SectionContext): PreviewSection {
    const rows = preview.rows.filter((row) => row.outcome === 'created' && row.game);
    const title =
        rows.length < preview.counts.created ? `New: the first ${rows.length} of ${formatNumber(preview.counts.created)}` : 'New';
    return createSection(title, rows, (row) => (
        <ListRow title={formatGameTitle(row)} subtitle={formatGameDetails(row, timezone)}>
            {row.game && <AppText variant="secondary">{formatVenue(row.game)}</AppText>}
        </ListRow>
    ));
}

export function createGameSections(context: SectionContext): PreviewSection[] {
    return [
        createProblemSection(context.preview.rows, formatRowNumber),
        createReadingSection(context),
        createChangedSection(context),
        createLeagueSection(context),
        createNewSection(context),
        createSkippedSection(context.preview.rows, formatRowNumber),
    ];
}
