import { describe, expect, it } from 'vitest';
import { syncSchema } from '../../src/schemas/sync.schema.js';
import { createAcceptedGame, createLeague } from '../support/factories.js';
import { createIssuedStub, TRAVEL_LINE } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function reviveInstant(_name: string, value: unknown) {
    return typeof value === 'string' && INSTANT_PATTERN.test(value) ? new Date(value) : value;
}

describe('the JSON that PostgreSQL writes for GET /sync', () => {
    it('has exactly the fields and types of syncSchema', async () => {
        const league = await createLeague(server);
        await createAcceptedGame(server, league);
        await createIssuedStub(league, [TRAVEL_LINE]);
        const { text } = await league.official.api.get('/sync').expect(200);
        const payload = JSON.parse(text, reviveInstant);
        expect(syncSchema.parse(payload)).toEqual(payload);
    });

    it('arrives whole when it is compressed', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league, { notes: 'Park behind the “Café”.\nUse gate 2 \\ 3.' });
        const { body } = await league.official.api.get('/sync').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
        expect(body.games).toMatchObject([{ id: game.id, notes: 'Park behind the “Café”.\nUse gate 2 \\ 3.' }]);
    });
});
