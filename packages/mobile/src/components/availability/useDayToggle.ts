import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { useClearBlockedRangeMutation, useCreateAvailabilityBlockMutation } from '../../state/api/endpoints.generated';
import { createDateRange } from './blockRanges';
import { describeCoveredGames } from './blockText';
import { createCoveredGameAction } from './coveredGameAction';

interface DayToggle {
    /** What the day was last set to, until the server's data reflects it or the request fails. */
    optimisticState: 'blocked' | 'free' | null;
    blockDay: () => void;
    unblockDay: () => void;
}

/** Each day saves by itself, so that several can be tapped in quick succession. */
export function useDayToggle(date: string, timezone: string, isFetching: boolean): DayToggle {
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [createBlock] = useCreateAvailabilityBlockMutation();
    const [clearRange] = useClearBlockedRangeMutation();
    const [optimisticState, setOptimisticState] = useState<DayToggle['optimisticState']>(null);
    if (optimisticState && !isSaving && !isFetching) setOptimisticState(null);

    function blockDay(): void {
        const block = { id: randomUUID(), ...createDateRange(date, date, timezone) };
        void save({
            request: () => {
                setOptimisticState('blocked');
                return createBlock({ createAvailabilityBlockRequest: block }).unwrap();
            },
            onSuccess: ({ covered_games: games }) => {
                const message = describeCoveredGames(games);
                if (message) showToast(message, createCoveredGameAction(games));
            },
        });
    }

    function unblockDay(): void {
        void save({
            request: () => {
                setOptimisticState('free');
                return clearRange({ clearBlockedRangeRequest: createDateRange(date, date, timezone) }).unwrap();
            },
        });
    }

    return { optimisticState, blockDay, unblockDay };
}
