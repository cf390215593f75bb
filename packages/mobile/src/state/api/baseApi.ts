import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiFailure } from '../../services/apiFailure';
import { type RequestContext, sendRequest } from './request';

export const SERVER_DATA_TAG = 'ServerData';

/** The request as the generated endpoints describe it. */
export interface EndpointRequest {
    url: string;
    method?: string;
    params?: object;
    body?: unknown;
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, ApiFailure> = async ({ body, ...config }, queryApi) => {
    // RTK Query types the state and the extra argument as unknown, since the store is built from this API.
    const result = await sendRequest({ ...config, data: body }, queryApi as RequestContext);
    return 'error' in result ? result : { data: result.response.data };
};

export const baseApi = createApi({ baseQuery: sendEndpointRequest, tagTypes: [SERVER_DATA_TAG], endpoints: () => ({}) });
