import { useOrganization } from '../../hooks/useOrganization';
import { type GameDetail, useCreateGameMutation, useUpdateGameMutation } from '../../state/api/endpoints.generated';
import { getChangedDetailNames, hasCrewChanges } from './gameChanges';
import { type GameFormValues, toFormValues, toGameContent } from './gameForm';
import { useOfferAddress } from './useOfferAddress';

/** Returns a function that stores the form as the game `gameId`. `baseGame` is undefined for a new game. */
export function useStoreGame(gameId: string, baseGame: GameDetail | undefined): (values: GameFormValues) => Promise<GameDetail> {
    const { id: orgId, timezone } = useOrganization();
    const [createGame] = useCreateGameMutation();
    const [updateGame] = useUpdateGameMutation();
    const offerAddress = useOfferAddress(baseGame);

    function sendUpdate(game: GameDetail, values: GameFormValues): Promise<GameDetail> {
        const content = toGameContent(values, game.starts_at, timezone);
        const updateGameRequest = { ...content, version: game.version, reconfirm: values.reconfirm };
        return updateGame({ id: gameId, updateGameRequest }).unwrap();
    }

    async function sendCreate(values: GameFormValues): Promise<GameDetail> {
        const createGameRequest = { ...toGameContent(values, undefined, timezone), id: gameId, org_id: orgId };
        const game = await createGame({ createGameRequest }).unwrap();
        // After a timeout, the server may return what an earlier attempt stored.
        const storedValues = toFormValues(game, timezone);
        const isCurrent = getChangedDetailNames(storedValues, values).length === 0 && !hasCrewChanges(storedValues, values);
        return isCurrent ? game : sendUpdate(game, values);
    }

    return async (values) => {
        const game = await (baseGame ? sendUpdate(baseGame, values) : sendCreate(values));
        await offerAddress(game);
        return game;
    };
}
