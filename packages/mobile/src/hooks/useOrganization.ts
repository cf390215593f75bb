import { useState } from 'react';
import { useAppSelector } from '../state/hooks';
import { selectCurrentOrganization, type SyncedOrganization } from '../state/session/memberSelectors';

/** The organization that the assigner's screens show. */
export function useOrganization(): SyncedOrganization {
    const current = useAppSelector(selectCurrentOrganization);
    // After sign-out or a revocation, a screen renders once more before the navigator removes it.
    const [lastKnown, setLastKnown] = useState(current);
    if (current && current !== lastKnown) setLastKnown(current);

    const organization = current ?? lastKnown;
    if (!organization) throw new Error('useOrganization must be called in a screen of the (assigner) group');
    return organization;
}
