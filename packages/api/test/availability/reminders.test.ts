import { beforeEach, describe, expect, it } from 'vitest';
import { sendDueReminders } from '../../src/services/reminders/dueReminders.js';
import { createGameAt, createOpenGameAt, getLocalInstant } from '../support/availabilityFactories.js';
import { createAcceptedGame, createLeague, type TestLeague, type TestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

// The clock starts on Sunday, March 14, at 12:00 local time. Games are on Saturday, March 20.
const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function setLocalTime(dayOfMarch: number, time: string) {
    server.clock.setTime(getLocalInstant(time, `2027-03-${dayOfMarch}`));
}

async function sendRemindersAt(dayOfMarch: number, time: string) {
    setLocalTime(dayOfMarch, time);
    await sendDueReminders(server.context);
}

/** The event types of each reminder that is queued for the user. */
async function getReminders(user: TestUser) {
    const notifications = await server.getQueuedNotifications(user.id);
    const eventTypes = notifications.map(({ events }) => events.map((event) => event.type));
    return eventTypes.filter((types) => types.every((type) => type.endsWith('_reminder')));
}

async function disableReminders() {
    await server.db.updateTable('organizations').set({ reminders_enabled: false }).where('id', '=', league.orgId).execute();
}

describe('answer reminders', () => {
    it.each([
        ['11:59', []],
        ['12:00', [['answer_reminder']]],
    ])('at %s two days after an offer at 12:00, sends %j', async (time, expectedReminders) => {
        await createGameAt(server, league, '11:00');
        await sendRemindersAt(16, time);
        expect(await getReminders(league.official)).toEqual(expectedReminders);
    });

    it('does not repeat the reminder the next day', async () => {
        await createGameAt(server, league, '11:00');
        await sendRemindersAt(16, '12:00');
        await sendRemindersAt(17, '12:00');
        expect(await getReminders(league.official)).toHaveLength(1);
    });

    it('reminds again 48 hours before the start', async () => {
        await createGameAt(server, league, '11:00');
        await sendRemindersAt(16, '12:00');
        await sendRemindersAt(18, '11:00');
        expect(await getReminders(league.official)).toHaveLength(2);
    });

    it.each([
        ['12:59', []],
        ['13:00', [['answer_reminder']]],
    ])('at %s after an offer at 09:00 for the next day, sends %j', async (time, expectedReminders) => {
        setLocalTime(19, '09:00');
        await createGameAt(server, league, '11:00');
        await sendRemindersAt(19, time);
        expect(await getReminders(league.official)).toEqual(expectedReminders);
    });

    it('puts all due games in one notification', async () => {
        await createGameAt(server, league, '11:00');
        await createGameAt(server, league, '14:00');
        await sendRemindersAt(16, '12:00');
        expect(await getReminders(league.official)).toEqual([['answer_reminder', 'answer_reminder']]);
    });

    it('holds a second reminder of the day until the next morning', async () => {
        await createGameAt(server, league, '11:00');
        setLocalTime(14, '15:00');
        await createGameAt(server, league, '14:00');
        await sendRemindersAt(16, '12:00');
        await sendRemindersAt(16, '15:00');
        expect(await getReminders(league.official)).toHaveLength(1);
        await sendRemindersAt(17, '07:00');
        expect(await getReminders(league.official)).toHaveLength(2);
    });

    it('skips an official who has answered', async () => {
        await createAcceptedGame(server, league, { starts_at: getLocalInstant('11:00') });
        await sendRemindersAt(16, '12:00');
        expect(await getReminders(league.official)).toEqual([]);
    });
});

describe('game reminders', () => {
    it.each([
        [18, '18:00', []],
        [19, '17:59', []],
        [19, '18:00', [['game_reminder']]],
    ])('on March %i at %s, sends %j', async (dayOfMarch, time, expectedReminders) => {
        await createAcceptedGame(server, league, { starts_at: getLocalInstant('11:00') });
        await sendRemindersAt(dayOfMarch, time);
        expect(await getReminders(league.official)).toEqual(expectedReminders);
    });

    it('skips an official who has not answered', async () => {
        await createGameAt(server, league, '11:00');
        await sendRemindersAt(19, '18:00');
        expect(await server.getQueuedEventTypes(league.official.id)).not.toContain('game_reminder');
    });
});

describe('flag reminders', () => {
    it.each([
        ['11:59', [['flag_reminder']]],
        ['12:00', []],
    ])('at %s on the day before an open game, sends %j', async (time, expectedReminders) => {
        await createOpenGameAt(server, league, '11:00');
        await sendRemindersAt(19, time);
        expect(await getReminders(league.assigner)).toEqual(expectedReminders);
    });

    it('reminds the assigner once each morning while a game is flagged', async () => {
        await createOpenGameAt(server, league, '11:00');
        await sendRemindersAt(19, '07:00');
        await sendRemindersAt(19, '07:15');
        await sendRemindersAt(20, '07:00');
        expect(await getReminders(league.assigner)).toEqual([['flag_reminder'], ['flag_reminder']]);
    });

    it('skips an open game that is more than 48 hours away', async () => {
        await createOpenGameAt(server, league, '11:00');
        await sendRemindersAt(18, '07:00');
        expect(await getReminders(league.assigner)).toEqual([]);
    });
});

describe('sendDueReminders', () => {
    beforeEach(async () => {
        await createGameAt(server, league, '11:00');
    });

    it.each([
        ['06:59', 0],
        ['07:00', 1],
        ['20:59', 1],
        ['21:00', 0],
    ])('at %s in the organization’s time zone, sends %i', async (time, expectedCount) => {
        await sendRemindersAt(17, time);
        expect(await getReminders(league.official)).toHaveLength(expectedCount);
    });

    it('sends a reminder once when several runs are concurrent', async () => {
        await Promise.all(Array.from({ length: 5 }, () => sendRemindersAt(17, '12:00')));
        expect(await getReminders(league.official)).toHaveLength(1);
    });

    it('sends nothing when the organization has switched reminders off', async () => {
        await createOpenGameAt(server, league, '11:00');
        await disableReminders();
        await sendRemindersAt(19, '07:00');
        expect([...(await getReminders(league.official)), ...(await getReminders(league.assigner))]).toEqual([]);
    });

    it('leaves data_version unchanged', async () => {
        const query = server.db.selectFrom('organizations').select('data_version').where('id', '=', league.orgId);
        const expectedRows = await query.execute();
        await sendRemindersAt(17, '12:00');
        expect(await query.execute()).toEqual(expectedRows);
    });
});

describe('POST /reminders', () => {
    beforeEach(async () => {
        await createGameAt(server, league, '11:00');
    });

    function remindPending(user = league.assigner) {
        return user.api.post('/reminders').send({ org_id: league.orgId });
    }

    it('reminds an official whose reminder is not yet due', async () => {
        await remindPending().expect(200, { reminded_count: 1, already_reminded_count: 0, deferred_until: null });
        expect(await getReminders(league.official)).toEqual([['answer_reminder']]);
    });

    it('skips an official who was reminded that day', async () => {
        await remindPending().expect(200);
        await remindPending().expect(200, { reminded_count: 0, already_reminded_count: 1, deferred_until: null });
        expect(await getReminders(league.official)).toHaveLength(1);
    });

    it('sends nothing at night and says when it will', async () => {
        setLocalTime(14, '22:10');
        const response = await remindPending().expect(200);
        expect(response.body.deferred_until).toBe(getLocalInstant('07:00', '2027-03-15'));
        expect(await getReminders(league.official)).toEqual([]);
    });

    it('sends a request made at night in the morning, even with reminders switched off', async () => {
        await disableReminders();
        setLocalTime(14, '22:10');
        await remindPending().expect(200);
        await sendRemindersAt(15, '07:00');
        expect(await getReminders(league.official)).toEqual([['answer_reminder']]);
    });

    it('returns 403 to an official', async () => {
        await remindPending(league.official).expect(403);
        expect(await getReminders(league.official)).toEqual([]);
    });
});
