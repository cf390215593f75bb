import { signedInAccess } from '../middleware/access.js';
import { pushTokenSchema, updateMeSchema, userSchema } from '../schemas/user.schema.js';
import { deleteAccount } from '../services/accounts/accountDeletion.js';
import { updateProfile } from '../services/accounts/profile.js';
import { clearPushToken, registerPushToken } from '../services/accounts/pushTokens.js';
import { defineRoute } from './defineRoute.js';

export const meRoutes = [
    defineRoute({
        method: 'patch',
        path: '/me',
        operationId: 'updateMe',
        summary: 'Changes the name or the notification setting',
        access: signedInAccess,
        body: updateMeSchema,
        response: userSchema,
        handle: ({ context, caller, body }) => updateProfile(context, caller.userId, body),
    }),
    defineRoute({
        method: 'delete',
        path: '/me',
        operationId: 'deleteAccount',
        summary: 'Ends all sessions and memberships and erases the personal data',
        access: signedInAccess,
        handle: ({ context, caller }) => deleteAccount(context, caller.userId),
    }),
    defineRoute({
        method: 'put',
        path: '/me/push-token',
        operationId: 'registerPushToken',
        summary: 'Stores the device’s push token and removes it from any other user',
        access: signedInAccess,
        body: pushTokenSchema,
        handle: ({ context, caller, body }) => registerPushToken(context.db, caller, body),
    }),
    defineRoute({
        method: 'delete',
        path: '/me/push-token',
        operationId: 'clearPushToken',
        summary: 'Clears the push token that this session registered',
        access: signedInAccess,
        handle: ({ context, caller }) => clearPushToken(context.db, caller),
    }),
];
