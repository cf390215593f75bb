import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

export function NoMatches(): ReactElement {
    return <EmptyState icon="magnify" title="No matches" message="Try another spelling." />;
}
