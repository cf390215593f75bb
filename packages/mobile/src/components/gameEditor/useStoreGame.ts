import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import {
    type GameDetail,
    useApplyVenueAddressMutation,
    useCreateGameMutation,
    useGetGameSuggestionsQuery,
    useLazyPreviewVenueAddressQuery,
    useUpdateGameMutation,
} from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { getChangedDetailNames, hasCrewChanges } from './gameChanges';
import { type GameFormValues, isSameName, toFormValues, toGameContent } from './gameForm';

/** Returns a function that offers a game's new address to the other upcoming games of its venue. */
function useOfferAddress(baseGame: GameDetail | undefined): (game: GameDetail) => Promise<void> {
    const { id: orgId } = useOrganization();
    const confirm = useConfirm();
    const { data: suggestions } = useGetGameSuggestionsQuery({ orgId });
    const [previewVenueAddress] = useLazyPreviewVenueAddressQuery();
    const [applyVenueAddress] = useApplyVenueAddressMutation();

    function getPreviousAddress(venueName: string): string | undefined {
        if (baseGame && isSameName(baseGame.venue_name, venueName)) return baseGame.venue_address;
        return suggestions?.venues.find((venue) => isSameName(venue.name, venueName))?.address;
    }

    return async ({ venue_name, venue_address }) => {
        if (!venue_name || !venue_address || venue_address === getPreviousAddress(venue_name)) return;
        const { game_count } = await previewVenueAddress({ orgId, venueName: venue_name, venueAddress: venue_address }).unwrap();
        if (game_count === 0) return;

        const isConfirmed = await confirm({
            title: 'Use this address for other games?',
            message: `${venue_name} has ${formatCount(game_count, 'other upcoming game')} without this address. Their crews will be notified.`,
            confirmLabel: `Update ${formatCount(game_count, 'game')}`,
            cancelLabel: 'Only this game',
        });
        if (isConfirmed) await applyVenueAddress({ venueAddressChange: { org_id: orgId, venue_name, venue_address } }).unwrap();
    };
}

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
