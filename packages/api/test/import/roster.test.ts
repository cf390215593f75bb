import { beforeEach, describe, expect, it } from 'vitest';
import { createLeague, type TestLeague } from '../support/factories.js';
import { buildCounts, buildWorkbook, uploadFile } from '../support/importFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function sendText(text: string, values = {}) {
    return league.assigner.api.post('/roster-imports/text').send({ org_id: league.orgId, dry_run: false, text, ...values });
}

async function listInvites() {
    const invites = await server.db
        .selectFrom('memberships')
        .select(['invited_email', 'invited_name'])
        .where('org_id', '=', league.orgId)
        .where('status', '=', 'invited')
        .where('role', '=', 'official')
        .orderBy('invited_email')
        .execute();
    return invites.map((invite) => [invite.invited_email, invite.invited_name]);
}

const NAMED_INVITES = [
    ['ana@example.com', 'Ana Peña'],
    ['ben@example.com', 'Ben Cho'],
];

describe('pasted text', () => {
    it.each(['\n', '\r\n', ', ', '; ', ' ', '\t'])('invites addresses separated by %j', async (separator) => {
        await sendText(`Ana@Example.com${separator}ben@example.com`).expect(200);

        expect(await listInvites()).toEqual([
            ['ana@example.com', null],
            ['ben@example.com', null],
        ]);
    });

    it.each([
        'Ana Peña <ana@example.com>, "Ben Cho" <ben@example.com>',
        'Ana Peña <ana@example.com> Ben Cho <ben@example.com>',
        'Ana Peña\tana@example.com\nBen Cho\tben@example.com',
        'Ana Peña, ana@example.com\nBen Cho, ben@example.com',
        'ana@example.com\tAna Peña\nben@example.com\tBen Cho',
        'Ana Peña: ana@example.com\nBen Cho: ben@example.com',
    ])('reads the names in %j', async (text) => {
        await sendText(text).expect(200);

        expect(await listInvites()).toEqual(NAMED_INVITES);
    });

    it('invites nobody in a dry run', async () => {
        const { body } = await sendText('ana@example.com', { dry_run: true }).expect(200);

        expect(body.counts).toEqual(buildCounts({ created: 1 }));
        expect(await listInvites()).toEqual([]);
    });

    it('reports a malformed address and invites the others', async () => {
        const { body } = await sendText('ana@example\nben@example.com').expect(200);

        expect(body.rows).toMatchObject([
            { outcome: 'invalid', reason: '“ana@example” is not an e-mail address' },
            { outcome: 'created' },
        ]);
    });

    it('does not take an address that lacks its @ for a name', async () => {
        const { body } = await sendText('ana@example.com, benexample.com').expect(200);

        expect(body.rows).toMatchObject([{ outcome: 'created', name: null }, { outcome: 'invalid' }]);
    });

    it('flags a second name at one address', async () => {
        const { body } = await sendText('Ana Cho <home@example.com>\nBen Cho <HOME@example.com>').expect(200);

        expect(body.rows[1]).toMatchObject({ outcome: 'invalid', is_shared_address: true });
        expect(await listInvites()).toEqual([['home@example.com', 'Ana Cho']]);
    });

    it('gives a shared address to the second name when the first is unticked', async () => {
        await sendText('Ana Cho <home@example.com>\nBen Cho <home@example.com>', { excluded_row_numbers: [1] }).expect(200);

        expect(await listInvites()).toEqual([['home@example.com', 'Ben Cho']]);
    });

    it('skips a repeated address', async () => {
        const { body } = await sendText('ana@example.com\nana@example.com').expect(200);

        expect(body.counts).toEqual(buildCounts({ created: 1, skipped: 1 }));
    });

    it('skips an active official', async () => {
        const { body } = await sendText(`${league.official.email}`).expect(200);

        expect(body.rows).toMatchObject([{ outcome: 'skipped', reason: 'Already an official here' }]);
    });

    it('skips everyone when the request is repeated', async () => {
        await sendText('ana@example.com').expect(200);

        const { body } = await sendText('ana@example.com').expect(200);

        expect(body.rows).toMatchObject([{ outcome: 'skipped', reason: 'Already invited' }]);
    });

    it('previews how many invites exceed what remains of the daily limit', async () => {
        const { body: earlier } = await sendText('ana@example.com').expect(200);
        const addresses = Array.from({ length: earlier.remaining_invite_count + 2 }, (_, index) => `official${index}@example.com`);

        const { body } = await sendText(addresses.join('\n'), { dry_run: true }).expect(200);

        expect(earlier.remaining_invite_count).toBeLessThan(1000);
        expect(body).toMatchObject({ remaining_invite_count: earlier.remaining_invite_count, excess_invite_count: 2 });
    });

    it('invites nobody when the list exceeds the daily limit', async () => {
        const addresses = Array.from({ length: 1001 }, (_, index) => `official${index}@example.com`);

        await sendText(addresses.join('\n')).expect(429);

        expect(await listInvites()).toEqual([]);
    });
});

describe('roster files', () => {
    it.each([
        ['a name column', 'Name,E-mail\nAna Peña,ana@example.com\nBen Cho,ben@example.com'],
        [
            'first and last names',
            'Officials 2027\nLast Name;First Name;Email Address\nPeña;Ana;ana@example.com\nCho;Ben;ben@example.com',
        ],
        ['an unknown address header', 'Name,Correo\nAna Peña,ana@example.com\nBen Cho,ben@example.com'],
        ['an address in the title', 'Sent by alex@example.com\nName,Email\nAna Peña,ana@example.com\nBen Cho,ben@example.com'],
    ])('reads a roster with %s', async (_, file) => {
        await uploadFile(league, '/roster-imports', file).expect(200);

        expect(await listInvites()).toEqual(NAMED_INVITES);
    });

    it('reads a workbook', async () => {
        await uploadFile(league, '/roster-imports', await buildWorkbook([['Email', 'Name'], ...NAMED_INVITES])).expect(200);

        expect(await listInvites()).toEqual(NAMED_INVITES);
    });

    it('keeps the first person of a file with no header', async () => {
        const { body } = await uploadFile(league, '/roster-imports', 'ana@example.com\nben@example.com').expect(200);

        expect(body.counts).toEqual(buildCounts({ created: 2 }));
    });

    it('reads the columns that the assigner maps', async () => {
        const file = 'Nombre,Correo\nAna Peña,ana@example.com\nBen Cho,ben@example.com';

        await uploadFile(league, '/roster-imports', file, { options: { columns: { name: 0, email: 1 } } }).expect(200);

        expect(await listInvites()).toEqual(NAMED_INVITES);
    });

    it('refuses a file with no addresses', async () => {
        const { body } = await uploadFile(league, '/roster-imports', 'Name,Phone\nAna,555 0100').expect(422);

        expect(body.details).toMatchObject({ cause: 'columns_missing', missing_fields: ['email'] });
        expect(await listInvites()).toEqual([]);
    });
});
