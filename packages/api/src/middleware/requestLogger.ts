import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// Only the route's template is logged: paths, queries and headers hold tokens, calendar links and search terms.
function describeRequest(request: Request, response: Response, { responseTime }: { responseTime: number }): object {
    return { method: request.method, route: request.route?.path ?? null, status: response.statusCode, duration_ms: responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
    return pinoHttp<Request, Response>({
        logger,
        quietReqLogger: true,
        quietResLogger: true,
        customSuccessObject: describeRequest,
        customErrorObject: (request, response, _error, fields) => describeRequest(request, response, fields),
    });
}
