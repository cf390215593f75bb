import { useMemo, useState } from 'react';
import type { PayStub } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useAppSelector } from '../../state/hooks';
import { useOwnStubPagesInfiniteQuery } from '../../state/pay/payEndpoints';
import { selectHasOlderStubs } from '../../state/pay/paySelectors';
import { selectFilteredOrgId } from '../../state/schedule/organizationFilterSlice';
import { addMinutes } from '../../utils/time';

// Each organization's cached stubs start at its own New Year, and time zones differ by up to 26 hours.
const OVERLAP_MINUTES = 26 * 60;

export interface OlderStubs {
    stubs: PayStub[];
    hasMore: boolean;
    isLoading: boolean;
    error: unknown;
    loadMore: () => void;
}

/** The stubs that are too old for /sync. Nothing is requested until `loadMore` is called. */
export function useOlderStubs(cachedStubs: PayStub[]): OlderStubs {
    const hasOlderStubs = useAppSelector(selectHasOlderStubs);
    const orgId = useAppSelector(selectFilteredOrgId);
    const [isRequested, setIsRequested] = useState(false);
    const oldestIssuedAt = cachedStubs.at(-1)?.issued_at;
    const query = useOwnStubPagesInfiniteQuery(
        { org_id: orgId ?? undefined, issued_before: oldestIssuedAt ? addMinutes(oldestIssuedAt, OVERLAP_MINUTES) : undefined },
        { skip: !isRequested }
    );
    const loadedStubs = usePageItems(query.currentData);
    const stubs = useMemo(() => {
        const cachedIds = new Set(cachedStubs.map((stub) => stub.id));
        return loadedStubs?.filter((stub) => !cachedIds.has(stub.id)) ?? [];
    }, [cachedStubs, loadedStubs]);

    function loadMore(): void {
        if (!isRequested) setIsRequested(true);
        else if (loadedStubs) void query.fetchNextPage();
        else void query.refetch();
    }

    const hasMore = loadedStubs ? query.hasNextPage : hasOlderStubs;
    return { stubs, hasMore, isLoading: query.isFetching, error: query.error, loadMore };
}
