import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { getSuccessStatuses, type Route } from '../src/routes/defineRoute.js';
import { routes } from '../src/routes/index.js';
import { errorSchema } from '../src/schemas/common.schema.js';

const JSON_TYPE = 'application/json';
const DESCRIPTION_BY_STATUS: Record<number, string> = { 200: 'OK', 201: 'Created', 204: 'No content', 304: 'Not modified' };

function describeResponses(route: Route): RouteConfig['responses'] {
    const responses: RouteConfig['responses'] = {};
    for (const status of getSuccessStatuses(route)) {
        const hasBody = route.response && status !== 304;
        responses[status] = {
            description: DESCRIPTION_BY_STATUS[status] ?? 'Success',
            content: hasBody ? { [route.contentType ?? JSON_TYPE]: { schema: route.response } } : undefined,
        };
    }
    const errorContent = { [JSON_TYPE]: { schema: errorSchema } };
    responses['4XX'] = { description: 'Refused', content: errorContent };
    responses['5XX'] = { description: 'Failed', content: errorContent };
    return responses;
}

function describeRoute(route: Route): RouteConfig {
    const bodyType = route.readMultipartBody ? 'multipart/form-data' : JSON_TYPE;
    return {
        method: route.method,
        path: route.path.replace(/:(\w+)/g, '{$1}'),
        operationId: route.operationId,
        summary: route.summary,
        description: `Access: ${route.accessName}`,
        security: route.accessName === 'public' ? [] : [{ bearer: [] }],
        request: {
            params: route.params,
            query: route.query,
            body: route.body && { required: true, content: { [bodyType]: { schema: route.body } } },
        },
        responses: describeResponses(route),
    };
}

export function createOpenApiDocument(): object {
    const generator = new OpenApiGeneratorV31([
        { type: 'component', componentType: 'securitySchemes', name: 'bearer', component: { type: 'http', scheme: 'bearer' } },
        ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
    ]);
    return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Whistlebook API', version: '1.0.0' } });
}
