import { useCallback, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type CompleteGamesResult, type GameDetail, useCompleteGamesMutation } from '../../state/api/endpoints.generated';
import { sumBy } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { countWorkedSlots, createCompletion, type CrewChoices, hasChangedChoices } from './crewChoices';

type ChoicesByGameId = Partial<Record<string, CrewChoices>>;

interface DayCompletion {
    choicesByGameId: ChoicesByGameId;
    isSaving: boolean;
    changeChoices: (game: GameDetail, choices: CrewChoices) => void;
    completeGame: (gameId: string) => void;
    confirmCompleteAll: () => Promise<void>;
}

function describeDay(games: GameDetail[], choicesByGameId: ChoicesByGameId): string {
    const workedCounts = games.map((game) => countWorkedSlots(game, choicesByGameId[game.id]));
    const workedCount = sumBy(workedCounts, (count) => count);
    const emptyGameCount = workedCounts.filter((count) => count === 0).length;
    const sentences = [
        `${formatCount(workedCount, 'slot is', 'slots are')} ticked as worked.`,
        emptyGameCount > 0 && `${formatCount(emptyGameCount, 'game has', 'games have')} nobody ticked.`,
        'You can correct a game until it is on an issued stub.',
    ];
    return sentences.filter(Boolean).join(' ');
}

function describeResult({ game_count, unconfirmed_count }: CompleteGamesResult): string {
    const text = `${formatCount(game_count, 'game')} marked complete.`;
    return unconfirmed_count > 0
        ? `${text} ${formatCount(unconfirmed_count, 'official is', 'officials are')} asked to confirm.`
        : text;
}

/** The choices of the completion screen, which persist when the day changes, and the requests that store them for `games`. */
export function useDayCompletion(games: GameDetail[]): DayCompletion {
    const { id: orgId } = useOrganization();
    const confirm = useConfirm();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [completeGames] = useCompleteGamesMutation();
    const [choicesByGameId, setChoicesByGameId] = useState<ChoicesByGameId>({});
    const submitRef = useLatestRef(submitGames);
    useLeaveGuard(Object.values(choicesByGameId).some(Boolean));

    function submitGames(gameIds: Set<string>): void {
        const completions = games
            .filter((game) => gameIds.has(game.id))
            .map((game) => ({ game_id: game.id, ...createCompletion(game, choicesByGameId[game.id]) }));
        if (completions.length === 0) return;
        void save({
            request: () => completeGames({ completeGamesRequest: { org_id: orgId, games: completions } }).unwrap(),
            onSuccess: (result) => {
                setChoicesByGameId((previous) => Object.fromEntries(Object.entries(previous).filter(([id]) => !gameIds.has(id))));
                showToast(describeResult(result));
            },
            onRetry: () => submitRef.current(gameIds),
        });
    }

    async function confirmCompleteAll(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Mark ${formatCount(games.length, 'game')} complete?`,
            message: describeDay(games, choicesByGameId),
            confirmLabel: 'Complete all',
        });
        if (isConfirmed) submitGames(new Set(games.map((game) => game.id)));
    }

    const changeChoices = useCallback((game: GameDetail, choices: CrewChoices) => {
        setChoicesByGameId((previous) => ({ ...previous, [game.id]: hasChangedChoices(game, choices) ? choices : undefined }));
    }, []);
    const completeGame = useCallback((gameId: string) => submitRef.current(new Set([gameId])), [submitRef]);

    return { choicesByGameId, isSaving, changeChoices, completeGame, confirmCompleteAll };
}
