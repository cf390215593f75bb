import { ipKeyGenerator } from 'express-rate-limit';
import { publicAccess, signedInAccess } from '../middleware/access.js';
import { requestCodeSchema, signInSchema, verifyCodeSchema } from '../schemas/auth.schema.js';
import { sendSignInCode, verifySignInCode } from '../services/accounts/signInCodes.js';
import { signOut } from '../services/accounts/signOut.js';
import { defineRoute } from './defineRoute.js';

export const authRoutes = [
    defineRoute({
        method: 'post',
        path: '/auth/code',
        operationId: 'requestCode',
        summary: 'Mails a six-digit sign-in code, whether or not the address has an account',
        access: publicAccess,
        body: requestCodeSchema,
        // ipKeyGenerator reduces an IPv6 address to its subnet, since one client controls all of it.
        handle: ({ context, body, request }) => sendSignInCode(context, body.email, ipKeyGenerator(request.ip ?? '')),
    }),
    defineRoute({
        method: 'post',
        path: '/auth/verify',
        operationId: 'verifyCode',
        summary: 'Exchanges a code for a session token. code_invalid carries details.attempts_left.',
        access: publicAccess,
        body: verifyCodeSchema,
        response: signInSchema,
        handle: ({ context, body }) => verifySignInCode(context, body),
    }),
    defineRoute({
        method: 'post',
        path: '/auth/sign-out',
        operationId: 'signOut',
        summary: 'Ends the session and clears the push token that it registered',
        access: signedInAccess,
        handle: ({ context, caller }) => signOut(context.db, caller.sessionId),
    }),
];
