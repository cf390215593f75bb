import type { ReactElement } from 'react';
import { StackHeader } from './Header';
import { QueryState, type QueryStatus } from './QueryState';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface QueryScreenProps {
    title: string;
    isForm?: boolean;
    query: QueryStatus;
}

/** The loading or error screen of a record that `query` has not returned. */
export function QueryScreen({ title, isForm, query }: QueryScreenProps): ReactElement {
    return (
        <Screen header={<StackHeader title={title} isForm={isForm} />}>
            <ScreenScroll>
                <QueryState query={query} />
            </ScreenScroll>
        </Screen>
    );
}
