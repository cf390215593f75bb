import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { createNotFoundError } from './errors.js';
import { createAuthRateLimit } from './middleware/authRateLimit.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { enforceTransportPolicy, type TransportPolicy } from './middleware/transport.js';
import { routes } from './routes/index.js';

// Responses hold schedules and pay. The app keeps its own cache and sends If-None-Match itself.
const disableCaching: RequestHandler = (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
};

export function createApp(context: AppContext, transportPolicy: TransportPolicy): Express {
    const app = express();
    app.set('etag', false);
    app.set('trust proxy', transportPolicy.isTrustedProxy);
    app.use(createRequestLogger(context.logger));
    app.use(helmet());
    app.use(disableCaching);
    app.use(enforceTransportPolicy(transportPolicy));
    app.use(compression());
    app.use('/auth', createAuthRateLimit());

    for (const route of routes) {
        app[route.method](route.path, route.createHandler(context));
    }

    app.use(() => {
        throw createNotFoundError();
    });
    app.use(createErrorHandler(context.logger));
    return app;
}
