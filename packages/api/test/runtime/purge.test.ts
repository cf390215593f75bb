import { parseCrontab } from 'graphile-worker';
import { describe, expect, it } from 'vitest';
import { purgeExpiredRows } from '../../src/jobs/purge.js';
import { createTaskList, CRONTAB } from '../../src/jobs/tasks.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/services/session.service.js';
import { DAY_MS } from '../../src/utils/time.js';
import { createLeague, createUser } from '../support/factories.js';
import { registerPushToken } from '../support/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getSignInStateAfter(idleMs: number) {
    const user = await createUser(server);
    await registerPushToken(user);
    server.clock.advanceBy(idleMs);
    await purgeExpiredRows(server.context);
    const sessions = await server.db.selectFrom('sessions').select('id').where('user_id', '=', user.id).execute();
    const { push_id } = await server.db.selectFrom('users').select('push_id').where('id', '=', user.id).executeTakeFirstOrThrow();
    return { sessionCount: sessions.length, hasPushToken: push_id !== null };
}

async function countRateLimitRowsAfter(elapsedMs: number) {
    const { assigner, orgId } = await createLeague(server);
    await assigner.api.post('/auth/code').send({ email: assigner.email }).expect(204);
    await assigner.api.post('/memberships').send({ org_id: orgId, email: 'new@example.com', role: 'official' }).expect(201);
    server.clock.advanceBy(elapsedMs);
    await purgeExpiredRows(server.context);
    const codes = await server.db.deleteFrom('sign_in_codes').returning('id').execute();
    const inviteBatches = await server.db.deleteFrom('invite_batches').returning('id').execute();
    return { codeCount: codes.length, inviteBatchCount: inviteBatches.length };
}

describe('purgeExpiredRows', () => {
    it('deletes a session and its push token after 90 idle days', async () => {
        expect(await getSignInStateAfter(SESSION_IDLE_TIMEOUT_MS)).toEqual({ sessionCount: 0, hasPushToken: false });
    });

    it('keeps a session and its push token until then', async () => {
        expect(await getSignInStateAfter(SESSION_IDLE_TIMEOUT_MS - 1)).toEqual({ sessionCount: 1, hasPushToken: true });
    });

    it('deletes codes and invite batches that are older than a day', async () => {
        expect(await countRateLimitRowsAfter(DAY_MS + 1)).toEqual({ codeCount: 0, inviteBatchCount: 0 });
    });

    it('keeps the codes and invite batches that the limits still count', async () => {
        expect(await countRateLimitRowsAfter(DAY_MS - 1)).toEqual({ codeCount: 1, inviteBatchCount: 1 });
    });
});

it('has a task for every crontab entry', () => {
    const scheduledTasks = parseCrontab(CRONTAB).map((item) => item.task);
    expect(scheduledTasks).toEqual(['send_due_reminders', 'purge_expired_rows']);
    expect(Object.keys(createTaskList(server.context))).toEqual(expect.arrayContaining(scheduledTasks));
});
