import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOfficialToday } from '../../hooks/useOfficialToday';
import { usePageItems } from '../../state/api/paging';
import { useBlockPagesInfiniteQuery } from '../../state/availability/availabilityEndpoints';
import { useAppSelector } from '../../state/hooks';
import { selectOfficialTimezone } from '../../state/schedule/scheduleSelectors';
import { spacing } from '../../styles/theme';
import { AppText, Fab, ListRow, RowCard, Screen, ScreenList, SectionLabel } from '../common';
import { TabHeader } from '../shell/TabHeader';
import { AvailabilityCalendar } from './AvailabilityCalendar';
import { BlockRow } from './BlockRow';

export function AvailabilityScreen(): ReactElement {
    const today = useOfficialToday();
    const timezone = useAppSelector(selectOfficialTimezone);
    const query = useBlockPagesInfiniteQuery({});
    const blocks = usePageItems(query.data);

    const header = (
        <TabHeader title="Availability">
            <AppText variant="secondary" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
                Tap a day to block it, and again to free it.
            </AppText>
        </TabHeader>
    );
    const listHeader = blocks && (
        <>
            <AvailabilityCalendar today={today} timezone={timezone} />
            <View style={styles.label}>
                <SectionLabel>Blocked times</SectionLabel>
            </View>
        </>
    );

    return (
        <Screen header={header}>
            <ScreenList
                hasFab
                items={blocks}
                query={query}
                header={listHeader}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <BlockRow
                        block={item}
                        timezone={timezone}
                        today={today}
                        isFirst={index === 0}
                        isLast={item === blocks?.at(-1)}
                    />
                )}
                empty={
                    <RowCard>
                        <ListRow
                            icon="calendar-check-outline"
                            title="Nothing blocked"
                            subtitle="Your assigners see you as free on every day."
                        />
                    </RowCard>
                }
            />
            {blocks && <Fab label="Block time" onPress={() => router.push('/block-time')} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    // Cancels the space that the list leaves beneath its header.
    label: { marginBottom: -spacing.md },
});
