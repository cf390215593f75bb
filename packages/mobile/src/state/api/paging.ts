import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { ApiFailure } from '../../services/apiFailure';
import { MAX_PAGE_SIZE } from '../../utils/limits';
import { type EndpointRequest, SERVER_DATA_TAG } from './baseApi';

export interface Page {
    items: unknown[];
    next_cursor: string | null;
}

export type Cursor = string | null;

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

type SendRequest = (request: EndpointRequest) => ReturnType<BaseQueryFn<EndpointRequest, unknown, ApiFailure>>;

interface AllPagesEndpoint<Item> {
    queryFn: (
        query: object,
        queryApi: unknown,
        options: unknown,
        send: SendRequest
    ) => Promise<{ data: Item[] } | { error: ApiFailure }>;
    providesTags: [typeof SERVER_DATA_TAG];
}

/** The definition of a query that loads every page of `url`, for an action that applies to all of its items. */
export function defineAllPagesEndpoint<Item>(url: string): AllPagesEndpoint<Item> {
    return {
        async queryFn(query, _queryApi, _options, send) {
            const items: Item[] = [];
            let cursor: string | undefined;
            do {
                const { data, error } = await send({ url, params: { ...query, cursor, limit: MAX_PAGE_SIZE } });
                if (error) return { error };
                // The base query serves all routes, so its result has no type.
                const page = data as { items: Item[]; next_cursor: Cursor };
                items.push(...page.items);
                cursor = page.next_cursor ?? undefined;
            } while (cursor);
            return { data: items };
        },
        providesTags: [SERVER_DATA_TAG],
    };
}

/** The items of all loaded pages, or undefined until the first page arrives. */
export function usePageItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] | undefined {
    return useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
}
