import { routes } from '../../src/routes/index.js';
import type { Fixture } from './fixture.js';

export interface ApiRequest {
    params?: object;
    query?: object;
    body?: object;
    /** The `file` part, which makes the body multipart. */
    file?: Buffer;
    /** The fixture's user for whom the request is valid. The default depends on the table that lists it. */
    sender?: 'assigner' | 'official' | 'invitee';
}

/** A builder of one valid request per operationId. */
export type RequestTable = Record<string, (fixture: Fixture) => ApiRequest>;

export function getRoute(operationId: string) {
    const route = routes.find((candidate) => candidate.operationId === operationId);
    if (!route) throw new Error(`No route has operationId ${operationId}`);
    return route;
}

export function sendRequest(client, operationId: string, { params = {}, query = {}, body, file }: ApiRequest) {
    const route = getRoute(operationId);
    const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
    const request = client[route.method](path).query(query);
    if (!file) return request.send(body);

    for (const [name, value] of Object.entries(body ?? {})) {
        request.field(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    return request.attach('file', file, 'upload.csv');
}

function listNestedPaths(value: unknown, path: string): string[] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [`${path}.${key}`, ...listNestedPaths(child, `${path}.${key}`)]);
}

/** The dotted path of every value in the request, such as `body.slots` and `body.slots.0.user_id`. */
export function listFieldPaths(request: ApiRequest) {
    return ['params', 'query', 'body'].flatMap((part) => listNestedPaths(request[part], part));
}

export function getField(request: ApiRequest, path: string) {
    return path.split('.').reduce((value, key) => value?.[key], request);
}

/** Returns a copy of `target` with `value` at the dotted `path`. */
export function replaceField(target, path: string, value: unknown) {
    const [key, ...remainingKeys] = path.split('.');
    const copy = Array.isArray(target) ? [...target] : { ...target };
    copy[key] = remainingKeys.length === 0 ? value : replaceField(copy[key], remainingKeys.join('.'), value);
    return copy;
}
