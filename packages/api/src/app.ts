import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { createNotFoundError } from './errors.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { routes } from './routes/index.js';

export function createApp(context: AppContext): Express {
    const app = express();
    app.set('etag', false);
    app.use(helmet());
    app.use(compression());

    for (const route of routes) {
        app[route.method](route.path, route.createHandler(context));
    }

    app.use(() => {
        throw createNotFoundError();
    });
    app.use(createErrorHandler(context.logger));
    return app;
}
