import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useOfficialToday } from '../../hooks/useOfficialToday';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsPermissionRefused } from '../../state/notifications/notificationsSlice';
import { organizationFilterChosen, selectFilteredOrgId } from '../../state/schedule/organizationFilterSlice';
import { createScheduleRows } from '../../state/schedule/scheduleRows';
import { selectAnswerableCount, selectFilteredEntries } from '../../state/schedule/scheduleSelectors';
import { formatCount } from '../../utils/text';
import { EmptyState, Notice } from '../common';
import { ScheduleRowList } from './ScheduleRowList';

function EmptySchedule({ hasPastGames }: { hasPastGames: boolean }): ReactElement {
    const dispatch = useAppDispatch();
    const isFiltered = useAppSelector(selectFilteredOrgId) !== null;
    const action = isFiltered
        ? { label: 'Show all organizations', onPress: () => dispatch(organizationFilterChosen(null)) }
        : { label: 'Set your availability', onPress: () => router.navigate('/availability') };
    return (
        <EmptyState
            icon="whistle-outline"
            title={hasPastGames ? 'No upcoming games.' : 'No assignments yet.'}
            message={
                hasPastGames
                    ? 'Your past games are in Calendar. We’ll tell you when you get a new one.'
                    : 'When your assigner gives you a game, we’ll tell you and it will show up here.'
            }
            action={action}
        />
    );
}

export function ScheduleListScreen(): ReactElement {
    const now = useNow();
    const today = useOfficialToday();
    const entries = useAppSelector(selectFilteredEntries);
    const answerableCount = useAppSelector(selectAnswerableCount);
    const isPermissionRefused = useAppSelector(selectIsPermissionRefused);
    const rows = useMemo(() => createScheduleRows(entries, now, today), [entries, now, today]);

    const notices = (isPermissionRefused || answerableCount > 0) && (
        <>
            {isPermissionRefused && (
                <Notice
                    tone="info"
                    icon="bell-off-outline"
                    message="Notifications are off"
                    action={{ label: 'Open settings', onPress: () => openSettings() }}
                />
            )}
            {answerableCount > 0 && (
                <Notice
                    tone="warning"
                    icon="clock-outline"
                    message={`${formatCount(answerableCount, 'game needs', 'games need')} your answer`}
                    action={{ label: 'Review', onPress: () => router.navigate('/review') }}
                />
            )}
        </>
    );
    return <ScheduleRowList rows={rows} header={notices} empty={<EmptySchedule hasPastGames={entries.length > 0} />} />;
}
