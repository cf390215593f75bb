import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import {
    type GameDetail,
    useApplyVenueAddressMutation,
    useGetGameSuggestionsQuery,
    useLazyPreviewVenueAddressQuery,
} from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { isSameName } from './gameForm';

/** Returns a function that offers a game's new address to the other upcoming games of its venue. */
export function useOfferAddress(baseGame: GameDetail | undefined): (game: GameDetail) => Promise<void> {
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
