import { useMemo } from 'react';
import { type EndpointRequest, SERVER_DATA_TAG } from './baseApi';

export interface Page {
    items: unknown[];
    next_cursor: string | null;
}

type Cursor = string | null;

interface PagedEndpoint {
    infiniteQueryOptions: { initialPageParam: Cursor; getNextPageParam: (lastPage: Page) => Cursor };
    query: (input: { queryArg: object; pageParam: Cursor }) => EndpointRequest;
    providesTags: [typeof SERVER_DATA_TAG];
}

/** The definition of an infinite query over the paged route `url`. The query's argument is the query string. */
export function definePagedEndpoint(url: string): PagedEndpoint {
    return {
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.next_cursor },
        query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam ?? undefined } }),
        providesTags: [SERVER_DATA_TAG],
    };
}

/** The items of all loaded pages, or undefined until the first page arrives. */
export function usePageItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] | undefined {
    return useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
}
