import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs only the route's template: paths, queries and headers hold tokens, calendar links and search terms. */
export function createRequestLogger(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const startTime = performance.now();
        response.on('close', () => {
            const fields = {
                method: request.method,
                route: request.route?.path ?? null,
                status: response.statusCode,
                duration_ms: Math.round(performance.now() - startTime),
            };
            logger.info(fields, response.writableEnded ? 'Request completed' : 'Request aborted');
        });
        next();
    };
}
