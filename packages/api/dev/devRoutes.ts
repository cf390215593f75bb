import express, { Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../src/context.js';
import { createErrorHandler } from '../src/middleware/errorHandler.js';
import { parseInput } from '../src/middleware/validation.js';
import { emailSchema } from '../src/schemas/common.schema.js';
import { optionalNameSchema } from '../src/schemas/user.schema.js';
import { DEMO_ACCOUNTS } from './demo/accounts.js';
import type { MemoryMailer, MemoryPushService } from './memoryServices.js';
import { signInWithoutCode } from './signIn.js';

const signInBodySchema = z.object({ email: emailSchema, display_name: optionalNameSchema.optional() });
const mailQuerySchema = z.object({ to: emailSchema.optional() });
const pushQuerySchema = z.object({ token: z.string(), after: z.coerce.number().int().min(0).default(0) });

export interface DevContext extends AppContext {
    mailer: MemoryMailer;
    pushService: MemoryPushService;
}

/** Test logins and the recorded messages, for the dev app and the app's tests. */
export function createDevRouter(context: DevContext): Router {
    const router = Router();

    router.get('/accounts', (_request, response) => {
        response.json(DEMO_ACCOUNTS);
    });

    router.post('/sign-in', express.json(), async (request, response) => {
        const body = parseInput(signInBodySchema, request.body);
        response.json(await signInWithoutCode(context, body.email, body.display_name));
    });

    router.get('/mail', (request, response) => {
        const { to } = parseInput(mailQuerySchema, request.query);
        response.json(context.mailer.messages.filter((message) => to === undefined || message.to === to));
    });

    // `after` is the number of this token's pushes that the caller has already received.
    router.get('/pushes', (request, response) => {
        const { token, after } = parseInput(pushQuerySchema, request.query);
        const pushes = context.pushService.pushes.filter((push) => push.token === token).slice(after);
        response.json(pushes.map(({ title, body, target }) => ({ title, body, target })));
    });

    return router.use(createErrorHandler(context.logger));
}
