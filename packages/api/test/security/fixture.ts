import { sql } from 'kysely';
import { sendSignInCode } from '../../src/services/accounts/signInCodes.js';
import { createInvite, extractSignInCode } from '../support/accountFactories.js';
import { createGame, createLeague, createUser, getTimeInHours } from '../support/factories.js';
import {
    completeGame,
    createDraft,
    createIssuedStub,
    createPastGame,
    createWorkedGame,
    TRAVEL_LINE,
} from '../support/payFactories.js';
import type { TestServer } from '../support/testServer.js';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createRecord(user, path: string, body = {}) {
    const response = await user.api.post(path).send(body).expect(201);
    return response.body;
}

/** A completed game that `league.official` worked without answering. */
async function createUnconfirmedGame(server: TestServer, league) {
    const game = await createGame(server, league, { starts_at: getTimeInHours(server, -72) });
    await completeGame(league, game, [game.assignments[0].id]).expect(200);
    return game;
}

/** An organization with a record in each state that some route needs. The personal records belong to `official`. */
export async function createFixture(server: TestServer) {
    const league = await createLeague(server);
    const { assigner, official, orgId, referee, linesman } = league;
    const invitee = await createUser(server);
    const slots = [
        { officiating_role_id: referee.id, user_id: official.id },
        { officiating_role_id: linesman.id, user_id: null },
    ];
    const template = { org_id: orgId, name: 'U10 Girls', duration_min: 60, crew_role_ids: [referee.id] };
    const block = { starts_at: getTimeInHours(server, 200), ends_at: getTimeInHours(server, 202) };
    const calendarFeed = await createRecord(official, '/me/calendar-feed');
    await sendSignInCode(server.context, String(official.email), '192.0.2.1');

    return {
        ...league,
        invitee,
        signInCode: extractSignInCode(server.mailer.messages.at(-1)),
        calendarToken: calendarFeed.url.split('/').at(-2),
        invite: await createInvite(league, invitee.email),
        futureGame: await createGame(server, league, { slots }),
        pastGame: await createPastGame(server, league, { slots }),
        workedGame: await createWorkedGame(server, league, { starts_at: getTimeInHours(server, -48) }),
        unconfirmedGame: await createUnconfirmedGame(server, league),
        issuedStub: await createIssuedStub(league, [TRAVEL_LINE]),
        draft: await createDraft(league, [TRAVEL_LINE]),
        template: await createRecord(assigner, '/league-templates', template),
        block: await createRecord(official, '/availability-blocks', block),
    };
}

/** A hash of the rows of each table, to show that a request changed nothing. */
export async function hashTables(server: TestServer) {
    const tables = await server.db.introspection.getTables();
    const tableHashes = tables
        .filter((table) => table.schema === 'public' || table.name === '_private_jobs')
        .map(({ schema, name }) => {
            // A successful write increments data_version even if it has nothing to change.
            const rowText = sql`(to_jsonb(source) - 'data_version')::text`;
            return sql`SELECT ${name} AS name, sum(hashtext(${rowText})) AS hash FROM ${sql.table(`${schema}.${name}`)} AS source`;
        });
    const { rows } = await sql`${sql.join(tableHashes, sql` UNION ALL `)} ORDER BY name`.execute(server.db);
    return rows;
}
