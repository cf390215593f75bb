import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createFieldError } from '../../errors.js';
import type { GameLabel } from '../../schemas/availability.schema.js';
import {
    MAX_PROPOSAL_SLOT_COUNT,
    type OfficialLoad,
    type Proposal,
    type ProposalRequest,
    type UnfilledSlot,
} from '../../schemas/proposal.schema.js';
import { groupBy, indexBy } from '../../utils/collections.js';
import { formatCount } from '../../utils/format.js';
import { getDateRange, type TimeRange } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { GAME_LABEL_COLUMNS } from '../availability/gameLabel.js';
import type { Official, Slot } from './eligibility.js';
import { countGamesByUser, type GameCounts, loadOfficialsWithSchedules } from './officials.js';
import { runSteps } from './runSteps.js';
import { createDayLookup, createSlot, loadDeclinedUserIds } from './slots.js';
import type { Steps } from './solver/plan.js';
import { solveAssignments } from './solver/solve.js';
import { explainUnfilledSlot } from './unfilledReasons.js';

type SlotsByOfficial = Map<Official | undefined, Slot[]>;

interface OpenSlot {
    slot: Slot;
    game: GameLabel;
    /** The fields that the response gives for every slot. */
    row: Omit<UnfilledSlot, 'reason' | 'conflict_counts'>;
}

/** The unfilled and declined slots of the games in `range` that have not started, in time order. */
async function loadOpenSlots(db: Database, organization: Organization, range: TimeRange, now: Date): Promise<OpenSlot[]> {
    const rows = await db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .select(GAME_LABEL_COLUMNS)
        .select(['games.version', 'assignments.id as assignment_id', 'slot_index'])
        .select(['officiating_role_id', 'officiating_roles.name as role_name'])
        .where('assignments.org_id', '=', organization.id)
        .where('assignments.is_current', '=', true)
        .where('assignments.status', 'in', ['unfilled', 'declined'])
        .where('assignments.game_status', '=', 'scheduled')
        .where('assignments.starts_at', '>', now)
        .where('assignments.starts_at', '>=', range.start)
        .where('assignments.starts_at', '<', range.end)
        .orderBy('games.starts_at')
        .orderBy('games.id')
        .orderBy('assignments.slot_index')
        .limit(MAX_PROPOSAL_SLOT_COUNT + 1)
        .execute();
    if (rows.length > MAX_PROPOSAL_SLOT_COUNT) {
        const limit = formatCount(MAX_PROPOSAL_SLOT_COUNT, 'open slot');
        throw createFieldError('end_date', `Auto-assign takes up to ${limit} at once. Choose fewer days.`);
    }

    const getDeclinedUserIds = await loadDeclinedUserIds(
        db,
        organization.id,
        rows.map((row) => row.id)
    );
    const getDay = createDayLookup(organization.timezone);
    return rows.map(({ assignment_id, officiating_role_id, slot_index, role_name, version, ...game }) => ({
        slot: createSlot(game, { officiating_role_id, slot_index }, getDeclinedUserIds(game.id), getDay),
        game,
        row: { assignment_id, officiating_role_id, slot_index, role_name, game_id: game.id, game_version: version },
    }));
}

function listLoads(officials: Official[], slotsByOfficial: SlotsByOfficial, assignedCounts: GameCounts): OfficialLoad[] {
    const loads = officials.map((official) => ({
        user_id: official.userId,
        display_name: official.displayName,
        assigned_count: assignedCounts.get(official.userId) ?? 0,
        proposed_count: slotsByOfficial.get(official)?.length ?? 0,
    }));
    return loads.sort(
        (first, second) => second.proposed_count - first.proposed_count || first.display_name.localeCompare(second.display_name)
    );
}

function* buildProposal(openSlots: OpenSlot[], officials: Official[], assignedCounts: GameCounts): Steps<Proposal> {
    const slots = openSlots.map(({ slot }) => slot);
    const solution = yield* solveAssignments(slots, officials);
    const slotsByOfficial = groupBy(slots, (slot) => solution.get(slot));
    const schedules = officials.map((official) => ({
        official,
        bookings: [...official.bookings, ...(slotsByOfficial.get(official) ?? [])],
    }));

    const proposals: Proposal['proposals'] = [];
    const unfilled: UnfilledSlot[] = [];
    for (const { slot, row } of openSlots) {
        const official = solution.get(slot);
        if (official) proposals.push({ ...row, user_id: official.userId, display_name: official.displayName });
        else unfilled.push({ ...row, ...explainUnfilledSlot(slot, schedules) });
        yield;
    }

    const games = [...indexBy(openSlots, ({ game }) => game.id).values()].map(({ game }) => game);
    return { proposals, unfilled, games, loads: listLoads(officials, slotsByOfficial, assignedCounts) };
}

/** Stores nothing and takes no lock: applying the proposal checks every row again. */
export async function createProposal(
    { db, clock }: AppContext,
    organization: Organization,
    request: ProposalRequest
): Promise<Proposal> {
    const range = getDateRange(request.start_date, request.end_date, organization.timezone);
    const openSlots = await loadOpenSlots(db, organization, range, clock.now());
    if (openSlots.length === 0) return { proposals: [], unfilled: [], games: [], loads: [] };

    const slots = openSlots.map(({ slot }) => slot);
    const officials = await loadOfficialsWithSchedules(db, organization, slots);
    const assignedCounts = await countGamesByUser(db, organization.id, range);
    return runSteps(buildProposal(openSlots, officials, assignedCounts));
}
