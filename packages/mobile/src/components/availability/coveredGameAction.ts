import { router } from 'expo-router';
import type { CoveredGame } from '../../state/api/endpoints.generated';
import type { Action } from '../common';

/** Opens the first of the accepted games in a blocked time. */
export function createCoveredGameAction([firstGame]: CoveredGame[]): Action | undefined {
    if (!firstGame) return undefined;
    const params = { id: firstGame.assignment_id };
    return { label: 'View', onPress: () => router.navigate({ pathname: '/assignment/[id]', params }) };
}
