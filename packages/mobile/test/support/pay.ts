import type { GameDetail, PayStubDetail, PayStubPage, StubPreview } from '../../src/state/api/endpoints.generated';
import { addToDate, getLocalDate, toInstant } from '../../src/utils/time';
import { createGame, type TestLeague, type TestUser, TIMEZONE } from './league';

export function getPastDate(dayCount: number) {
    return addToDate(getLocalDate(Date.now(), TIMEZONE), -dayCount, 'day');
}

export function getPastStart(dayCount: number, time = '10:00') {
    return toInstant({ date: getPastDate(dayCount), time }, TIMEZONE);
}

export function getGame(league: TestLeague, gameId: string) {
    return league.assigner.send<GameDetail>('GET', `/games/${gameId}`);
}

/** A game that ended two days ago, with `official` as the referee at $45.00. */
export async function createPastGame(league: TestLeague, { official = league.official, isAccepted = true, ...values } = {}) {
    const slots = [{ officiating_role_id: league.referee.id, user_id: official.id }];
    const game = await createGame(league, { starts_at: getPastStart(2), slots, ...values });
    if (isAccepted) await official.send('POST', `/assignments/${game.assignments[0].id}/accept`);
    return game;
}

export async function createWorkedGame(league: TestLeague, options = {}) {
    const game = await createPastGame(league, options);
    await league.assigner.send('POST', `/games/${game.id}/complete`, { worked_assignment_ids: [game.assignments[0].id] });
    return game;
}

/** A draft with all unpaid games of `official`, followed by `extraLines`. */
export async function createDraft(league: TestLeague, extraLines = [], official: TestUser = league.official) {
    const preview = await league.assigner.send<StubPreview>('GET', `/stubs/preview?org_id=${league.orgId}&user_id=${official.id}`);
    const body = { ...preview, org_id: league.orgId, lines: [...preview.lines, ...extraLines] };
    return league.assigner.send<PayStubDetail>('POST', '/stubs', body);
}

export async function createIssuedStub(league: TestLeague, extraLines = [], official: TestUser = league.official) {
    const draft = await createDraft(league, extraLines, official);
    return league.assigner.send<PayStubDetail>('POST', `/stubs/${draft.id}/issue`, {});
}

export async function listStubs(league: TestLeague, status: 'draft' | 'issued') {
    const page = await league.assigner.send<PayStubPage>('GET', `/stubs?org_id=${league.orgId}&status=${status}`);
    return page.items;
}

export function createLine(kind: 'fee' | 'deduction', label: string, amountCents: number) {
    return { kind, label, amount_cents: amountCents };
}
