import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { type GameDay, type GameImportResult, useListGameDaysQuery } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { getLocalDate, toEpochMs } from '../../utils/time';
import { formatLongDate } from '../../utils/timeFormat';
import { Button, EmptyState, ListRow, Notice, Screen, StackHeader } from '../common';
import { formatCountSummary, formatRowNumber, GAME_IMPORT_TITLE } from './importText';
import { createProblemSection, createSection, PreviewList } from './PreviewList';

function renderOpenDay({ date, game_count, canceled_count, open_slot_count }: GameDay): ReactElement {
    return (
        <ListRow
            icon="auto-fix"
            title={formatLongDate(date)}
            subtitle={joinDetails(formatCount(game_count - canceled_count, 'game'), formatCount(open_slot_count, 'open slot'))}
            onPress={() => router.push(`/auto-assign?date=${date}`)}
        />
    );
}

/** The outcome of a stored import, with links to its games and to the days that need officials. */
export function GameImportSummary({ result }: { result: GameImportResult }): ReactElement {
    const { id: orgId, timezone } = useOrganization();
    const now = useNow();
    const { counts, reading, reopened_slot_count } = result;
    const firstStartMs = toEpochMs(reading.first_starts_at ?? now);
    const lastStartMs = toEpochMs(reading.last_starts_at ?? now);
    const hasUpcomingGames = lastStartMs >= now;
    const startDate = getLocalDate(hasUpcomingGames ? Math.max(firstStartMs, now) : firstStartMs, timezone);
    const { data } = useListGameDaysQuery(
        { orgId, startDate, endDate: getLocalDate(lastStartMs, timezone) },
        { skip: !hasUpcomingGames }
    );
    const openDays = data?.days.filter((day) => day.open_slot_count > 0) ?? [];

    // Zero if this was a retry of a confirmation that had been stored.
    const importedCount = counts.created + counts.updated;
    const summary = (
        <>
            <EmptyState
                icon="check"
                title={importedCount > 0 ? `${formatCount(importedCount, 'game')} imported` : 'Your games are up to date'}
                message={formatCountSummary(counts)}
            />
            {reopened_slot_count > 0 && (
                <Notice
                    tone="warning"
                    message={`${formatCount(reopened_slot_count, 'slot')} reopened, so that nobody is double-booked.`}
                />
            )}
        </>
    );
    return (
        <Screen
            header={<StackHeader title={GAME_IMPORT_TITLE} isForm />}
            footer={<Button label="See the games" onPress={() => router.dismissTo(`/games?date=${startDate}`)} />}
        >
            <PreviewList
                header={summary}
                sections={[
                    createSection('Next: auto-assign a day', openDays, renderOpenDay),
                    createProblemSection(result.rows, formatRowNumber),
                ]}
            />
        </Screen>
    );
}
