import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { toApiFailure } from '../../services/apiFailure';
import {
    type CoveredGame,
    type CreateAvailabilityBlockRequest,
    useCreateAvailabilityBlockMutation,
    useDeleteAvailabilityBlockMutation,
} from '../../state/api/endpoints.generated';

/** Stores a form's blocks, and returns the accepted games that they cover, by start. */
export function useCreateBlocks(): (requests: CreateAvailabilityBlockRequest[]) => Promise<CoveredGame[]> {
    const [createBlock] = useCreateAvailabilityBlockMutation();
    const [deleteBlock] = useDeleteAvailabilityBlockMutation();
    const sentIdsRef = useRef<string[]>([]);

    return async (requests) => {
        // A failed attempt may have stored blocks with other values, and a block cannot be updated.
        for (const id of sentIdsRef.current) {
            const { error } = await deleteBlock({ id });
            if (error && toApiFailure(error).code !== 'not_found') throw error;
        }

        const coveredGames: CoveredGame[] = [];
        for (const [index, request] of requests.entries()) {
            const id = sentIdsRef.current[index] ?? randomUUID();
            sentIdsRef.current[index] = id;
            const block = await createBlock({ createAvailabilityBlockRequest: { ...request, id } }).unwrap();
            coveredGames.push(...block.covered_games);
        }
        return coveredGames.sort((first, second) => first.starts_at.localeCompare(second.starts_at));
    };
}
