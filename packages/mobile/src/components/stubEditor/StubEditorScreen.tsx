import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { type StubSourceQuery, useGetStubSourceQuery } from '../../state/pay/stubSourceEndpoint';
import { QueryScreen } from '../common';
import { StubDetail } from '../stubs/StubDetail';
import { PayeeList } from './PayeeList';
import { StubForm } from './StubForm';

function StubLoader({ sourceQuery }: { sourceQuery: StubSourceQuery }): ReactElement {
    const query = useGetStubSourceQuery(sourceQuery);
    const source = query.isFetching || query.isError ? undefined : query.currentData;
    if (!source) return <QueryScreen isForm title="Generate stub" query={query} />;
    if ('status' in source && source.status === 'issued') return <StubDetail stub={source} />;
    return <StubForm source={source} onReload={query.refetch} />;
}

/** `id` opens that draft. `userId` opens the official's newest draft, or else a new stub that ends on `periodEnd`. */
export function StubEditorScreen(): ReactElement {
    const { id, userId, periodEnd } = useLocalSearchParams<{ id?: string; userId?: string; periodEnd?: string }>();
    const { id: orgId } = useOrganization();
    if (id) return <StubLoader sourceQuery={{ id }} />;
    return userId ? <StubLoader sourceQuery={{ orgId, userId, periodEnd }} /> : <PayeeList />;
}
