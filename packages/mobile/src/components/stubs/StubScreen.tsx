import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useGetStubQuery } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectCachedStub } from '../../state/pay/paySelectors';
import { QueryScreen } from '../common';
import { StubDetail } from './StubDetail';

export function StubScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const cachedStub = useAppSelector((state) => selectCachedStub(state, id));
    const query = useGetStubQuery({ id }, { skip: cachedStub !== undefined });
    const stub = cachedStub ?? query.currentData;
    if (stub) return <StubDetail stub={stub} />;
    return <QueryScreen title="Pay stub" query={query} />;
}
