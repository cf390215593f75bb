import ICAL from 'ical.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { hashToken } from '../../src/utils/tokens.js';
import { buildRefereeSlots, createGameAt, getLocalInstant, moveGame, updateMembership } from '../support/availabilityFactories.js';
import { createAcceptedGame, createLeague, type TestLeague } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;
let feedPath: string;

async function createFeed() {
    const response = await league.official.api.post('/me/calendar-feed').expect(201);
    return response.body.url.replace(server.context.publicUrl, '');
}

async function getFeedText() {
    const response = await server.createClient().get(feedPath).expect(200).expect('Content-Type', 'text/calendar; charset=utf-8');
    return response.text;
}

async function getEvents() {
    const calendar = new ICAL.Component(ICAL.parse(await getFeedText()));
    return calendar.getAllSubcomponents('vevent').map((component) => {
        const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
        const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
        return { uid, sequence, summary, location, start, end, status: component.getFirstPropertyValue('status') };
    });
}

beforeEach(async () => {
    league = await createLeague(server);
    feedPath = await createFeed();
});

describe('the calendar address', () => {
    it('is stored only as a hash', async () => {
        const user = await server.db.selectFrom('users').selectAll().where('id', '=', league.official.id).executeTakeFirstOrThrow();
        expect(user.calendar_token_hash).toEqual(hashToken(feedPath.split('/')[2]));
    });

    it('shows as has_calendar_feed on the user', async () => {
        const response = await league.official.api.get('/sync').expect(200);
        expect(response.body.user.has_calendar_feed).toBe(true);
    });

    it('changes the ETag of /sync when it is revoked', async () => {
        const { headers } = await league.official.api.get('/sync').expect(200);
        await league.official.api.delete('/me/calendar-feed').expect(204);
        await league.official.api.get('/sync').set('If-None-Match', headers.etag).expect(200);
    });

    it('returns 404 once it is replaced', async () => {
        await createFeed();
        await server.createClient().get(feedPath).expect(404);
    });

    it('returns 404 once it is revoked', async () => {
        await league.official.api.delete('/me/calendar-feed').expect(204);
        await server.createClient().get(feedPath).expect(404);
    });
});

describe('the calendar feed', () => {
    it('lists an accepted game as confirmed', async () => {
        await createAcceptedGame(server, league, { starts_at: getLocalInstant('11:00') });
        expect(await getEvents()).toMatchObject([
            {
                summary: 'Referee · U16 Boys',
                location: 'Riverside Park, 1200 River Rd, Fairview',
                start: getLocalInstant('11:00'),
                end: getLocalInstant('12:30'),
                status: 'CONFIRMED',
            },
        ]);
    });

    it('lists a pending game as tentative', async () => {
        await createGameAt(server, league, '11:00');
        expect(await getEvents()).toMatchObject([{ summary: 'Pending: Referee · U16 Boys', status: 'TENTATIVE' }]);
    });

    it('updates the same event when the game moves', async () => {
        const game = await createGameAt(server, league, '11:00');
        const [event] = await getEvents();
        await moveGame(league, game, getLocalInstant('15:00'));
        expect(await getEvents()).toMatchObject([
            { uid: event.uid, sequence: event.sequence + 1, start: getLocalInstant('15:00') },
        ]);
    });

    it('cancels the same event when the game is canceled', async () => {
        const game = await createGameAt(server, league, '11:00');
        const [event] = await getEvents();
        await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);
        expect(await getEvents()).toMatchObject([{ uid: event.uid, status: 'CANCELLED' }]);
    });

    it('keeps one event when a canceled game is rescheduled', async () => {
        const game = await createGameAt(server, league, '11:00');
        const [event] = await getEvents();
        const canceled = await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);
        await moveGame(league, canceled.body, getLocalInstant('15:00'));
        expect(await getEvents()).toMatchObject([{ uid: event.uid, status: 'TENTATIVE' }]);
    });

    it('omits a declined game', async () => {
        const game = await createGameAt(server, league, '11:00');
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        expect(await getEvents()).toEqual([]);
    });

    it('omits the games of an organization that revoked the official', async () => {
        await createGameAt(server, league, '11:00');
        await updateMembership(server, league.official, { status: 'revoked' });
        expect(await getEvents()).toEqual([]);
    });

    it('contains no pay and no crew names', async () => {
        const slots = buildRefereeSlots(league, league.official, league.otherOfficial);
        await createAcceptedGame(server, league, { slots, notes: 'Marcus brings the $45' });
        expect(await getFeedText()).not.toMatch(/Marcus|\$45|\b45\.00\b/);
    });

    it('keeps iCalendar syntax in a league’s name as text', async () => {
        await createGameAt(server, league, '11:00', { league_event: 'Cup; A\\B,\rEND:VEVENT\nBEGIN:VEVENT' });
        expect(await getEvents()).toMatchObject([{ summary: 'Pending: Referee · Cup; A\\B,\nEND:VEVENT\nBEGIN:VEVENT' }]);
    });
});
