import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../state/hooks';
import { isOfficiating } from '../../state/schedule/scheduleEntries';
import { selectAllEntriesByDate } from '../../state/schedule/scheduleSelectors';
import { formatCount } from '../../utils/text';
import { DayCell } from '../calendar/DayCell';
import { getDotColor } from '../schedule/entryDisplay';
import type { DayBlock } from './blockRanges';
import { DaySheet } from './DaySheet';
import { useDayToggle } from './useDayToggle';

const DAY_STATES = {
    free: { appearance: 'plain', description: 'free' },
    partlyBlocked: { appearance: 'partlyBlocked', description: 'some hours blocked' },
    blocked: { appearance: 'blocked', description: 'blocked' },
} as const;

interface AvailabilityDayProps {
    date: string;
    today: string;
    timezone: string;
    /** Undefined while the month's blocks are not known. */
    blocks: DayBlock[] | undefined;
    isFetching: boolean;
}

function getDayState(blocks: DayBlock[]): keyof typeof DAY_STATES {
    if (blocks.length === 0) return 'free';
    return blocks.some(({ isAllDay }) => isAllDay) ? 'blocked' : 'partlyBlocked';
}

export function AvailabilityDay({ date, today, timezone, blocks, isFetching }: AvailabilityDayProps): ReactElement {
    const entries = useAppSelector((state) => selectAllEntriesByDate(state).get(date))?.filter(isOfficiating) ?? [];
    const { optimisticState, blockDay, unblockDay } = useDayToggle(date, timezone, isFetching);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const knownBlocks = blocks ?? [];
    const dayState = optimisticState ?? getDayState(knownBlocks);
    const { appearance, description } = DAY_STATES[dayState];

    function handlePress(): void {
        const needsChoice = knownBlocks.some(({ occurrence, isAllDay }) => occurrence.is_weekly || !isAllDay);
        if (needsChoice) setIsSheetOpen(true);
        else if (dayState === 'free') blockDay();
        else unblockDay();
    }

    return (
        <>
            <DayCell
                date={date}
                isToday={date === today}
                appearance={appearance}
                dotColors={entries.map(getDotColor)}
                descriptions={[blocks !== undefined && description, entries.length > 0 && formatCount(entries.length, 'game')]}
                disabled={date < today || blocks === undefined}
                onPress={handlePress}
            />
            {isSheetOpen && (
                <DaySheet
                    date={date}
                    timezone={timezone}
                    blocks={knownBlocks}
                    onBlockDay={blockDay}
                    onUnblockDay={unblockDay}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
