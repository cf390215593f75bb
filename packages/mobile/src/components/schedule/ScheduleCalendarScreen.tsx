import { type ReactElement, useState } from 'react';
import { useOfficialToday } from '../../hooks/useOfficialToday';
import { useAppSelector } from '../../state/hooks';
import { selectFilteredEntriesByDate } from '../../state/schedule/scheduleSelectors';
import { createSectionRows } from '../../utils/listRows';
import { formatCount, joinDetails } from '../../utils/text';
import { formatLongDate } from '../../utils/timeFormat';
import { DayCell } from '../calendar/DayCell';
import { getMonth } from '../calendar/monthDates';
import { MonthGrid } from '../calendar/MonthGrid';
import { AppText, Card, Section } from '../common';
import { getDotColor } from './entryDisplay';
import { ScheduleRowList } from './ScheduleRowList';

export function ScheduleCalendarScreen(): ReactElement {
    const today = useOfficialToday();
    const entriesByDate = useAppSelector(selectFilteredEntriesByDate);
    const [selectedDate, setSelectedDate] = useState(today);

    /** Selects today, or in another month the first day with a game. */
    function showMonth(month: string): void {
        const firstGameDate = [...entriesByDate.keys()].find((date) => getMonth(date) === month);
        setSelectedDate(month === getMonth(today) ? today : (firstGameDate ?? month));
    }

    function renderDay(date: string): ReactElement {
        const entries = entriesByDate.get(date) ?? [];
        const answerableCount = entries.filter(({ assignment }) => assignment.can_answer).length;
        return (
            <DayCell
                date={date}
                isToday={date === today}
                appearance={date === selectedDate ? 'selected' : 'plain'}
                dotColors={entries.map(getDotColor)}
                descriptions={[
                    entries.length > 0 && formatCount(entries.length, 'game'),
                    answerableCount > 0 && `${answerableCount} to answer`,
                ]}
                onPress={() => setSelectedDate(date)}
            />
        );
    }

    const selectedEntries = entriesByDate.get(selectedDate) ?? [];
    const label = joinDetails(formatLongDate(selectedDate), formatCount(selectedEntries.length, 'game'));
    return (
        <ScheduleRowList
            rows={createSectionRows(
                selectedEntries,
                () => label,
                ({ assignment }) => assignment.id
            )}
            header={<MonthGrid month={getMonth(selectedDate)} today={today} onMonthChange={showMonth} renderDay={renderDay} />}
            empty={
                <Section title={formatLongDate(selectedDate)}>
                    <Card>
                        <AppText color="secondaryText">No games on this day. Days with a dot have one.</AppText>
                    </Card>
                </Section>
            }
        />
    );
}
