import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import { type AppliedProposal, MAX_PROPOSAL_DAY_COUNT, type ProposalRow } from '../../schemas/proposal.schema.js';
import { groupBy, indexBy } from '../../utils/collections.js';
import { formatCount, formatDateTime } from '../../utils/format.js';
import { DAY_MS } from '../../utils/time.js';
import type { Member } from '../access.service.js';
import type { GamePlan } from '../games/gamePlan.js';
import { loadOfficials } from '../games/officials.js';
import { planGameUpdate } from '../games/planGame.js';
import { toSlotInputs } from '../games/planSlots.js';
import { applyPlans, lockPlannedOfficials } from '../games/savePlans.js';
import { loadGames } from '../games/storedGame.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { findOfficialProblems, findSlotProblem, isApplied, type ResolvedRow, type RowProblem } from './applyChecks.js';
import { getSpan, loadOfficialsWithSchedules } from './officials.js';
import { createDayLookup, createSlot, loadDeclinedUserIds } from './slots.js';

const MAX_REPORTED_PROBLEM_COUNT = 100;
// The range of a proposal, plus a day for a game that crosses its last midnight.
const MAX_SPAN_MS = (MAX_PROPOSAL_DAY_COUNT + 1) * DAY_MS;

async function resolveRows({ db, organization }: OrganizationWrite, rows: ProposalRow[]): Promise<ResolvedRow[]> {
    const assignments = await db
        .selectFrom('assignments')
        .select(['id', 'game_id', 'officiating_role_id'])
        .where('id', '=', anyOf(rows.map((row) => row.assignment_id)))
        .where('org_id', '=', organization.id)
        .execute();
    const assignmentsById = indexBy(assignments, (assignment) => assignment.id);
    const gameIds = assignments.map((assignment) => assignment.game_id);
    const gamesById = indexBy(await loadGames(db, organization.id, gameIds), (game) => game.id);
    const userIds = rows.map((row) => row.user_id);
    const officialsById = await loadOfficials(db, organization.id, userIds);
    const getDeclinedUserIds = await loadDeclinedUserIds(db, organization.id, gameIds);
    const getDay = createDayLookup(organization.timezone);

    return rows.map((row, index) => {
        const assignment = assignmentsById.get(row.assignment_id);
        const game = assignment && gamesById.get(assignment.game_id);
        if (!game) throw createNotFoundError();
        const official = officialsById.get(row.user_id);
        if (!official)
            throw new ApiError('not_an_official', 'Only your active officials can be assigned.', { user_id: row.user_id });
        const slot = createSlot(game, assignment, getDeclinedUserIds(game.id), getDay);
        return { ...row, index, officialName: official.name, game, slot };
    });
}

function planGames(rows: ResolvedRow[], now: Date): GamePlan[] {
    return [...groupBy(rows, (row) => row.game)].map(([game, gameRows]) => {
        const slots = toSlotInputs(game).map((slot) => {
            const row = gameRows.find(({ assignment_id }) => assignment_id === slot.assignment_id);
            return row ? { ...slot, user_id: row.user_id, ask_again: true } : slot;
        });
        return planGameUpdate(game, { slots }, now);
    });
}

async function checkOfficials({ db, organization }: OrganizationWrite, rows: ResolvedRow[]): Promise<RowProblem[]> {
    if (rows.length === 0) return [];
    const slots = rows.map((row) => row.slot);
    const span = getSpan(slots);
    if (span.end.getTime() - span.start.getTime() > MAX_SPAN_MS) {
        throw createFieldError('proposals', `Apply at most ${MAX_PROPOSAL_DAY_COUNT} days of games at once.`);
    }
    const userIds = rows.map((row) => row.user_id);
    return findOfficialProblems(rows, await loadOfficialsWithSchedules(db, organization, slots, { userIds }));
}

function requireNoProblems(problems: RowProblem[], timezone: string): void {
    const [first] = problems;
    if (!first) return;
    const formatProblem = ({ row: { game }, message }: RowProblem): string =>
        `${game.league_event}, ${formatDateTime(game.starts_at, timezone)}: ${message}`;
    const remainder = problems.length > 1 ? ` ${formatCount(problems.length - 1, 'more row')} can’t be applied either.` : '';
    const fields = problems
        .slice(0, MAX_REPORTED_PROBLEM_COUNT)
        .map((problem) => ({ field: `proposals.${problem.row.index}`, message: formatProblem(problem) }));
    throw new ApiError(first.code, `Nothing was applied. ${formatProblem(first)}${remainder}`, {
        fields,
        assignment_ids: problems.map((problem) => problem.row.assignment_id),
    });
}

/** Offers every row or none. Rows that are already in effect are skipped, so the request can be repeated. */
export async function applyProposal(context: AppContext, caller: Member, rows: ProposalRow[]): Promise<AppliedProposal> {
    await writeAsMember(context, caller, async (write) => {
        const newRows = (await resolveRows(write, rows)).filter((row) => !isApplied(row));
        const slotProblems = newRows.flatMap((row) => findSlotProblem(row, write.now) ?? []);
        const openRows = newRows.filter((row) => !findSlotProblem(row, write.now));

        const plans = planGames(openRows, write.now);
        // The locks keep the officials' blocks and other organizations' games as the check finds them.
        await lockPlannedOfficials(write, plans);
        const officialProblems = await checkOfficials(write, openRows);
        requireNoProblems([...slotProblems, ...officialProblems], write.organization.timezone);
        await applyPlans(write, plans);
    });
    return { assigned_count: rows.length, official_count: new Set(rows.map((row) => row.user_id)).size };
}
