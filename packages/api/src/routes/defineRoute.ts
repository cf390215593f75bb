import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import type { AccessRule } from '../middleware/access.js';
import { parseInput } from '../middleware/validation.js';

const readJsonBody = express.json({ limit: '2mb' });

/** What the router and the OpenAPI document need to know about a route. */
export interface RouteMetadata {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    path: string;
    /** The name of the endpoint in the app's generated client. */
    operationId: string;
    summary: string;
    params?: z.ZodObject;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** Reads a multipart body in place of JSON. */
    readMultipartBody?: RequestHandler;
    /** Fields that this schema does not name are removed from the response. Without it, the route answers 204. */
    response?: z.ZodType;
    /** The media type of a text response. The default is JSON. */
    contentType?: string;
    /** The success statuses, the default first. */
    statuses?: number[];
}

interface HandlerArguments<Caller, Params, Query, Body> {
    context: AppContext;
    caller: Caller;
    params: Params;
    query: Query;
    body: Body;
    request: Request;
    response: Response;
}

interface RouteDefinition<Identity, Caller, Params, Query, Body, Result> extends RouteMetadata {
    access: AccessRule<Identity, Caller>;
    params?: z.ZodObject & z.ZodType<Params>;
    query?: z.ZodObject & z.ZodType<Query>;
    body?: z.ZodType<Body>;
    response?: z.ZodType<unknown, Result>;
    /** Returns the response body, or ends `response` itself and returns undefined. */
    handle(input: HandlerArguments<Caller, Params, Query, Body>): Promise<NoInfer<Result> | undefined>;
}

export interface Route extends RouteMetadata {
    accessName: AccessRule<unknown, unknown>['name'];
    createHandler(context: AppContext): RequestHandler;
}

export interface CreateResult<Record> {
    record: Record;
    /** False if an earlier request with the same id stored the record. */
    isNew: boolean;
}

/** For a create route with `statuses: [201, 200]`. */
export function setCreateStatus<Record>(response: Response, { record, isNew }: CreateResult<Record>): Record {
    response.status(isNew ? 201 : 200);
    return record;
}

export function getSuccessStatuses(route: RouteMetadata): number[] {
    return route.statuses ?? [route.response ? 200 : 204];
}

function parseRequestPart<Output>(schema: z.ZodType<Output> | undefined, value: unknown): Output {
    // Without a schema, Output is inferred as unknown.
    return schema ? parseInput(schema, value) : (undefined as Output);
}

function sendResult(route: Pick<RouteMetadata, 'response' | 'contentType'>, response: Response, result: unknown): void {
    if (!route.response) response.end();
    else if (route.contentType) response.type(route.contentType).send(result);
    else response.json(route.response.parse(result));
}

/** Declares a route once, for its access check, validation, handler types and OpenAPI path. */
export function defineRoute<Identity, Caller, Params, Query, Body, Result = void>(
    definition: RouteDefinition<Identity, Caller, Params, Query, Body, Result>
): Route {
    const { access, handle, ...metadata } = definition;
    const readBody = promisify<Request, Response>(definition.readMultipartBody ?? readJsonBody);
    const [defaultStatus = 200] = getSuccessStatuses(metadata);
    const output = { contentType: metadata.contentType, response: metadata.response && z.compile(metadata.response) };

    return {
        ...metadata,
        accessName: access.name,
        createHandler: (context) => async (request, response) => {
            const identity = await access.authenticate(context, request);
            if (definition.body) await readBody(request, response);
            const input = {
                params: parseRequestPart<Params>(definition.params, request.params),
                query: parseRequestPart<Query>(definition.query, request.query),
                body: parseRequestPart<Body>(definition.body, request.body ?? {}),
            };
            const caller = await access.authorize(context, identity, input);

            response.status(defaultStatus);
            const result = await handle({ context, caller, ...input, request, response });
            if (!response.headersSent) sendResult(output, response, result);
        },
    };
}
