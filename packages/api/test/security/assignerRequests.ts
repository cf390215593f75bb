import { randomUUID } from 'node:crypto';
import { generateEmail } from '../support/accountFactories.js';
import { buildBaseLine } from '../support/payFactories.js';
import type { Fixture } from './fixture.js';
import type { RequestTable } from './requests.js';

const DATE_RANGE = { start_date: '2027-03-01', end_date: '2027-03-20' };
const PERIOD = { period_start: '2027-03-01', period_end: '2027-03-14' };
const GAME_TIME = { starts_at: '2027-03-27T17:00:00Z', duration_min: 90 };
const VENUE = { venue_name: 'Riverside Park', venue_address: '8 Mill St' };
const GAME = { ...GAME_TIME, ...VENUE, league_event: 'U16 Boys', notes: 'Use the north gate' };
const SCHEDULE_FILE = Buffer.from('Date,Time,Venue,League\n2027-04-17,10:00 AM,Riverside Park,U12\n');
const ROSTER_FILE = Buffer.from('Name,Email\nTom Weaver,tom@example.com\n');

function buildQualifications({ referee }: Fixture) {
    return {
        qualified_role_ids: [referee.id],
        qualified_leagues: ['U12'],
        qualified_venues: ['Riverside Park'],
        max_games_per_day: 3,
    };
}

function buildTemplate({ referee, linesman }: Fixture) {
    const rates = [{ officiating_role_id: linesman.id, rate_cents: 2000 }];
    return { name: 'U14 Girls', duration_min: 70, crew_role_ids: [referee.id, linesman.id], rates };
}

function buildCompletion({ pastGame, otherOfficial }: Fixture) {
    const [acceptedSlot, openSlot] = pastGame.assignments;
    const substitutes = [{ assignment_id: openSlot.id, user_id: otherOfficial.id }];
    return { worked_assignment_ids: [acceptedSlot.id], substitutes, version: pastGame.version };
}

const memberRequests: RequestTable = {
    getOrganization: ({ orgId }) => ({ params: { id: orgId } }),
    updateOrganization: ({ orgId }) => ({
        params: { id: orgId },
        body: { name: 'Valley Soccer', currency: 'USD', timezone: 'America/Denver', reminders_enabled: false },
    }),
    listMemberships: ({ orgId }) => ({ query: { org_id: orgId, search: 'Dana', limit: 10 } }),
    inviteMember: ({ orgId }) => ({ body: { org_id: orgId, email: generateEmail(), role: 'assigner', name: 'Tom Weaver' } }),
    getMembership: ({ official }) => ({ params: { id: official.membershipId } }),
    updateMembership: (fixture) => ({ params: { id: fixture.official.membershipId }, body: buildQualifications(fixture) }),
    updateMemberships: (fixture) => ({
        body: { org_id: fixture.orgId, membership_ids: [fixture.official.membershipId], ...buildQualifications(fixture) },
    }),
    resendInvite: ({ invite }) => ({ params: { id: invite.id } }),
    revokeMembership: ({ official }) => ({ params: { id: official.membershipId } }),
    importRosterFile: ({ orgId }) => ({
        file: ROSTER_FILE,
        body: { org_id: orgId, dry_run: false, options: { header_row_number: 1, columns: { email: 1 } } },
    }),
    importRosterText: ({ orgId }) => ({
        body: { org_id: orgId, dry_run: false, text: generateEmail(), excluded_row_numbers: [2] },
    }),
    listOfficiatingRoles: ({ orgId }) => ({ query: { org_id: orgId } }),
    createOfficiatingRole: ({ orgId }) => ({ body: { id: randomUUID(), org_id: orgId, name: 'Umpire', base_rate_cents: 2500 } }),
    updateOfficiatingRole: ({ referee }) => ({ params: { id: referee.id }, body: { name: 'Center', base_rate_cents: 5000 } }),
    removeOfficiatingRole: ({ referee }) => ({ params: { id: referee.id } }),
};

const gameRequests: RequestTable = {
    getDashboard: ({ orgId }) => ({ query: { org_id: orgId } }),
    listGames: ({ orgId }) => ({ query: { org_id: orgId, ...DATE_RANGE, search: 'Riverside' } }),
    listGameDays: ({ orgId }) => ({ query: { org_id: orgId, ...DATE_RANGE } }),
    getGameSuggestions: ({ orgId }) => ({ query: { org_id: orgId } }),
    previewOverlaps: ({ orgId, futureGame, pastGame, official }) => ({
        query: { org_id: orgId, game_id: pastGame.id, starts_at: futureGame.starts_at, duration_min: 90, user_ids: official.id },
    }),
    previewVenueAddress: ({ orgId }) => ({ query: { org_id: orgId, ...VENUE } }),
    applyVenueAddress: ({ orgId }) => ({ body: { org_id: orgId, ...VENUE } }),
    createGame: ({ orgId, referee, official }) => ({
        body: { id: randomUUID(), org_id: orgId, ...GAME, slots: [{ officiating_role_id: referee.id, user_id: official.id }] },
    }),
    getGame: ({ futureGame }) => ({ params: { id: futureGame.id } }),
    updateGame: ({ futureGame, referee, otherOfficial }) => ({
        params: { id: futureGame.id },
        body: {
            ...GAME,
            version: futureGame.version,
            reconfirm: true,
            slots: [{ assignment_id: futureGame.assignments[0].id, officiating_role_id: referee.id, user_id: otherOfficial.id }],
        },
    }),
    cancelGame: ({ futureGame }) => ({ params: { id: futureGame.id }, body: { fee_percent: 50 } }),
    cancelGames: ({ orgId, futureGame }) => ({ body: { org_id: orgId, game_ids: [futureGame.id], fee_percent: 50 } }),
    assignSlot: ({ futureGame, otherOfficial }) => ({
        params: { id: futureGame.assignments[1].id },
        body: { user_id: otherOfficial.id },
    }),
    exportGames: ({ orgId }) => ({ query: { org_id: orgId, ...DATE_RANGE } }),
    importGames: ({ orgId, referee }) => ({
        file: SCHEDULE_FILE,
        body: {
            org_id: orgId,
            dry_run: false,
            options: {
                year: 2027,
                timezone: 'America/Denver',
                columns: { venue_name: 2 },
                default_duration_min: 60,
                default_crew_role_ids: [referee.id],
                league_templates: [{ name: 'U12', duration_min: 60, crew_role_ids: [referee.id] }],
            },
        },
    }),
    listLeagueTemplates: ({ orgId }) => ({ query: { org_id: orgId } }),
    createLeagueTemplate: (fixture) => ({ body: { id: randomUUID(), org_id: fixture.orgId, ...buildTemplate(fixture) } }),
    updateLeagueTemplate: (fixture) => ({ params: { id: fixture.template.id }, body: buildTemplate(fixture) }),
    deleteLeagueTemplate: ({ template }) => ({ params: { id: template.id } }),
    applyLeagueTemplate: ({ template }) => ({ params: { id: template.id } }),
    listOfficialCandidates: ({ orgId, referee, futureGame, official, otherOfficial }) => ({
        query: {
            org_id: orgId,
            ...GAME_TIME,
            officiating_role_id: referee.id,
            game_id: futureGame.id,
            crew_user_ids: official.id,
            user_id: otherOfficial.id,
        },
    }),
    createAssignmentProposal: ({ orgId }) => ({ body: { org_id: orgId, ...DATE_RANGE } }),
    applyAssignmentProposal: ({ orgId, futureGame, otherOfficial }) => ({
        body: {
            org_id: orgId,
            proposals: [
                { assignment_id: futureGame.assignments[1].id, user_id: otherOfficial.id, game_version: futureGame.version },
            ],
        },
    }),
    remindPendingOfficials: ({ orgId }) => ({ body: { org_id: orgId } }),
};

const payRequests: RequestTable = {
    listGamesNeedingCompletion: ({ orgId }) => ({ query: { org_id: orgId, date: '2027-03-13' } }),
    completeGame: (fixture) => ({ params: { id: fixture.pastGame.id }, body: buildCompletion(fixture) }),
    completeGames: (fixture) => ({
        body: { org_id: fixture.orgId, games: [{ game_id: fixture.pastGame.id, ...buildCompletion(fixture) }] },
    }),
    confirmAssignments: ({ orgId, unconfirmedGame }) => ({
        body: { org_id: orgId, assignment_ids: [unconfirmedGame.assignments[0].id] },
    }),
    listStubs: ({ orgId, official }) => ({ query: { org_id: orgId, user_id: official.id, search: 'Dana' } }),
    previewStub: ({ orgId, official }) => ({ query: { org_id: orgId, user_id: official.id, ...PERIOD } }),
    createStub: ({ orgId, official, workedGame }) => ({
        body: { id: randomUUID(), org_id: orgId, user_id: official.id, ...PERIOD, lines: [buildBaseLine(workedGame)] },
    }),
    updateStub: ({ draft, workedGame }) => ({
        params: { id: draft.id },
        body: { version: draft.version, ...PERIOD, lines: [buildBaseLine(workedGame)] },
    }),
    deleteStub: ({ draft }) => ({ params: { id: draft.id } }),
    issueStub: ({ draft }) => ({ params: { id: draft.id }, body: { version: draft.version } }),
    getPayroll: ({ orgId }) => ({ query: { org_id: orgId, period_end: PERIOD.period_end } }),
    listPayrollOfficials: ({ orgId }) => ({ query: { org_id: orgId, period_end: PERIOD.period_end, search: 'Dana' } }),
    listUnconfirmedAssignments: ({ orgId }) => ({ query: { org_id: orgId } }),
    draftPayRun: ({ orgId }) => ({ body: { org_id: orgId, ...PERIOD } }),
    getPayRun: ({ orgId }) => ({ query: { org_id: orgId, period_end: PERIOD.period_end } }),
    issuePayRun: ({ orgId, draft }) => ({ body: { org_id: orgId, stubs: [{ id: draft.id, version: draft.version }] } }),
    exportStubs: ({ orgId }) => ({ query: { org_id: orgId, ...DATE_RANGE } }),
    exportYearTotals: ({ orgId }) => ({ query: { org_id: orgId, year: 2027 } }),
};

/** Routes for an active assigner of the organization. */
export const assignerRequests: RequestTable = { ...memberRequests, ...gameRequests, ...payRequests };
