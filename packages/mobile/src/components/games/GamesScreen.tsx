import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateParam } from '../../hooks/useDateParam';
import { useOrganization } from '../../hooks/useOrganization';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { EmptyState, Fab, Screen, SearchField } from '../common';
import { TabHeader } from '../shell/TabHeader';
import { DayHeading } from './DayHeading';
import { DayStrip } from './DayStrip';
import { GameFilterChips, type GameFilters } from './GameFilterChips';
import { GameList } from './GameList';
import { TransferButtons } from './TransferButtons';
import { useSeason } from './useSeason';

function selectDate(date: string): void {
    router.setParams({ date });
}

function NoGames({ isFiltered }: { isFiltered: boolean }): ReactElement {
    if (isFiltered) return <EmptyState icon="magnify" title="No matching games" message="Try another search or fewer filters." />;
    return (
        <EmptyState
            icon="whistle-outline"
            title="No games yet"
            message="Import your season from a spreadsheet, or add a game."
            action={{ label: 'Import a schedule', onPress: () => router.push('/import-games') }}
        />
    );
}

export function GamesScreen(): ReactElement {
    const { timezone } = useOrganization();
    const today = useToday(timezone);
    const { date: dateParam } = useLocalSearchParams<{ date?: string }>();
    const pickedDate = useDateParam(timezone);
    const [searchText, setSearchText] = useState('');
    const [filters, setFilters] = useState<GameFilters>({});
    const { days, shownDay, games, query } = useSeason(pickedDate, filters, searchText || undefined);
    const isFiltered = searchText !== '' || Object.values(filters).some(Boolean);
    const isSeasonEmpty = games?.length === 0 && !isFiltered;

    function renderDayHeading(date: string): ReactElement {
        return <DayHeading date={date} day={days.find((day) => day.date === date)} hasActions={date === shownDay?.date} />;
    }

    const header = (
        <TabHeader title="Games" actions={<TransferButtons />}>
            {shownDay && <DayStrip days={days} today={today} selectedDate={shownDay.date} onSelect={selectDate} />}
        </TabHeader>
    );
    return (
        <Screen header={header}>
            {!isSeasonEmpty && (
                <View style={[layout.column, styles.search]}>
                    <SearchField label="Search team, league or venue" onSearch={setSearchText} />
                </View>
            )}
            <GameList
                // Another day mounts a new list, which starts at its top.
                key={shownDay?.date}
                games={games}
                query={query}
                header={!isSeasonEmpty && <GameFilterChips filters={filters} onChange={setFilters} />}
                renderDayHeading={renderDayHeading}
                empty={<NoGames isFiltered={isFiltered} />}
            />
            <Fab label="New game" onPress={() => router.push({ pathname: '/game/new', params: { date: dateParam } })} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { paddingTop: spacing.md },
});
