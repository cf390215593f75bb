import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { DashboardFilter } from '../../state/dashboard/dashboardEndpoints';
import { useAppSelector } from '../../state/hooks';
import { selectIsOffline } from '../../state/sync/syncSlice';
import { formatLongDate } from '../../utils/timeFormat';
import { ChipScroller, ChoiceChip, EmptyState, Fab, ListRow, Notice, RowCard, Screen, ScreenScroll, SectionLabel } from '../common';
import { GameList } from '../games/GameList';
import { DashboardActions } from './DashboardActions';
import { DashboardHeader } from './DashboardHeader';
import { SetupChecklist } from './SetupChecklist';
import { useDashboard } from './useDashboard';

const EMPTY_STATES_BY_FILTER: Record<DashboardFilter, ReactElement> = {
    all: (
        <EmptyState
            icon="calendar-blank-outline"
            title="A quiet two weeks"
            message="You have no games in the next 14 days."
            action={{ label: 'See the season', onPress: () => router.navigate('/games') }}
        />
    ),
    flagged: <EmptyState icon="flag-checkered" title="No red flags" message="No game in the next 48 hours has an open slot." />,
    open: <EmptyState icon="check-all" title="No open slots" message="Every slot in the next 14 days is filled." />,
};

interface FilterChipsProps {
    filter: DashboardFilter;
    flaggedCount: number;
    onChange: (filter: DashboardFilter) => void;
}

function FilterChips({ filter, flaggedCount, onChange }: FilterChipsProps): ReactElement {
    return (
        <ChipScroller>
            <ChoiceChip label="All" selected={filter === 'all'} onPress={() => onChange('all')} />
            <ChoiceChip
                label={flaggedCount > 0 ? `Flagged ${flaggedCount}` : 'Flagged'}
                icon="flag"
                iconColor={flaggedCount > 0 ? 'declinedMark' : 'outline'}
                selected={filter === 'flagged'}
                onPress={() => onChange('flagged')}
            />
            <ChoiceChip label="Open slots" selected={filter === 'open'} onPress={() => onChange('open')} />
        </ChipScroller>
    );
}

export function DashboardScreen(): ReactElement {
    const { id: orgId } = useOrganization();
    const isOffline = useAppSelector(selectIsOffline);
    const [filter, setFilter] = useState<DashboardFilter>('all');
    const { dashboard, games, query } = useDashboard(orgId, filter);
    const header = <DashboardHeader dashboard={dashboard} />;

    if (dashboard && !dashboard.setup.has_games) {
        return (
            <Screen header={header}>
                <ScreenScroll isRefreshable>
                    <SetupChecklist setup={dashboard.setup} />
                    <RowCard>
                        <ListRow
                            icon="tray-arrow-down"
                            title="Import a schedule"
                            subtitle="Add the season from a spreadsheet."
                            onPress={() => router.push('/import-games')}
                        />
                    </RowCard>
                </ScreenScroll>
            </Screen>
        );
    }

    const isOutdated = Boolean(games && query.error) && !isOffline;
    const listHeader = dashboard && (
        <>
            {isOutdated && (
                <Notice tone="error" message="Couldn’t update the dashboard." action={{ label: 'Retry', onPress: query.refetch }} />
            )}
            <SetupChecklist setup={dashboard.setup} />
            {!isOffline && <DashboardActions dashboard={dashboard} />}
            <FilterChips filter={filter} flaggedCount={dashboard.flagged_count} onChange={setFilter} />
        </>
    );
    return (
        <Screen header={header}>
            <GameList
                games={games}
                query={query}
                header={listHeader}
                renderDayHeading={(date) => <SectionLabel>{formatLongDate(date)}</SectionLabel>}
                empty={EMPTY_STATES_BY_FILTER[filter]}
            />
            <Fab label="New game" onPress={() => router.push('/game/new')} />
        </Screen>
    );
}
