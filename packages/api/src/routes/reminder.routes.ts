import { assignerAccess } from '../middleware/access.js';
import { reminderResultSchema, remindPendingSchema } from '../schemas/reminder.schema.js';
import { remindPendingOfficials } from '../services/reminders/answerReminders.js';
import { defineRoute } from './defineRoute.js';

export const reminderRoutes = [
    defineRoute({
        method: 'post',
        path: '/reminders',
        operationId: 'remindPendingOfficials',
        summary: 'Reminds every official who has an upcoming game to answer, at most once a day',
        access: assignerAccess,
        body: remindPendingSchema,
        response: reminderResultSchema,
        handle: ({ context, caller }) => remindPendingOfficials(context, caller),
    }),
];
