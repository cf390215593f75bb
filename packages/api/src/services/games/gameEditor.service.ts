import type { AppContext } from '../../context.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import type { CreateResult } from '../../routes/defineRoute.js';
import type { AssignSlotRequest } from '../../schemas/assignment.schema.js';
import type { CreateGameRequest, GameDetail, SlotInput, UpdateGameRequest } from '../../schemas/game.schema.js';
import { indexBy } from '../../utils/collections.js';
import type { Member } from '../access.service.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { getGameDetail } from './gameDetail.js';
import type { GamePlan } from './gamePlan.js';
import { getChangedFieldNames, planGameUpdate, planNewGame } from './planGame.js';
import { toSlotInputs } from './planSlots.js';
import { applyPlans } from './savePlans.js';
import { loadGame, loadGames, type SlotRow, type StoredGame } from './storedGame.js';

function createGameChangedError(game: StoredGame): ApiError {
    return new ApiError('game_changed', 'Someone else changed this game since you opened it. Review their changes first.', {
        version: game.version,
    });
}

/** A retired role stays valid in a game that already uses it. */
async function requireUsableRoles({ db, organization }: OrganizationWrite, { previous, game }: GamePlan): Promise<void> {
    const usedRoleIds = new Set(previous?.assignments.map((row) => row.officiating_role_id));
    const rowsWithNewRole = game.assignments.filter((row) => !usedRoleIds.has(row.officiating_role_id));
    if (rowsWithNewRole.length === 0) return;

    const roles = await db.selectFrom('officiating_roles').selectAll().where('org_id', '=', organization.id).execute();
    const rolesById = indexBy(roles, (role) => role.id);
    for (const { officiating_role_id, slot_index } of rowsWithNewRole) {
        const role = rolesById.get(officiating_role_id);
        if (!role) throw createNotFoundError();
        if (role.retired_at) {
            throw createFieldError(`slots.${slot_index}.officiating_role_id`, `${role.name} is retired. Pick another role.`);
        }
    }
}

async function saveGame(write: OrganizationWrite, plan: GamePlan): Promise<GameDetail> {
    await requireUsableRoles(write, plan);
    await applyPlans(write, [plan]);
    return getGameDetail(write, plan.game.id);
}

function isSlotSatisfied(row: SlotRow | undefined, slot: SlotInput): boolean {
    if (!row || row.status === 'removed' || (slot.ask_again && row.status === 'declined')) return false;
    return row.officiating_role_id === slot.officiating_role_id && row.user_id === (slot.user_id ?? null);
}

/** Recognizes a repeated request. It compares slots by position, since the first attempt may have replaced their rows. */
function isAlreadyApplied(game: StoredGame, request: UpdateGameRequest): boolean {
    return (
        game.status !== 'canceled' &&
        getChangedFieldNames(game, request).length === 0 &&
        game.assignments.length === request.slots.length &&
        request.slots.every((slot, index) => isSlotSatisfied(game.assignments[index], slot))
    );
}

export function createGame(context: AppContext, member: Member, request: CreateGameRequest): Promise<CreateResult<GameDetail>> {
    return writeAsMember(context, member, async (write) => {
        const [stored] = request.id ? await loadGames(write.db, write.organization.id, [request.id]) : [];
        if (stored) return { record: await getGameDetail(write, stored.id), isNew: false };
        return { record: await saveGame(write, planNewGame(request, write.now)), isNew: true };
    });
}

export function updateGame(context: AppContext, member: Member, gameId: string, request: UpdateGameRequest): Promise<GameDetail> {
    return writeAsMember(context, member, async (write) => {
        const stored = await loadGame(write.db, write.organization.id, gameId);
        if (stored.version === request.version) return saveGame(write, planGameUpdate(stored, request, write.now));
        if (isAlreadyApplied(stored, request)) return getGameDetail(write, gameId);
        throw createGameChangedError(stored);
    });
}

/** Changes the official of one slot. The row's id takes the place of a version: a replaced row is refused. */
export function assignSlot(
    context: AppContext,
    member: Member,
    assignmentId: string,
    request: AssignSlotRequest
): Promise<GameDetail> {
    return writeAsMember(context, member, async (write) => {
        const row = await write.db.selectFrom('assignments').selectAll().where('id', '=', assignmentId).executeTakeFirstOrThrow();
        const stored = await loadGame(write.db, write.organization.id, row.game_id);
        if (stored.status === 'canceled') throw new ApiError('assignment_closed', 'This game is canceled. Reschedule it first.');

        const slot = { assignment_id: row.id, officiating_role_id: row.officiating_role_id, ...request };
        if (isSlotSatisfied(stored.assignments[row.slot_index], slot)) return getGameDetail(write, stored.id);
        if (!row.is_current) throw createGameChangedError(stored);

        const slots = toSlotInputs(stored).with(row.slot_index, slot);
        return saveGame(write, planGameUpdate(stored, { slots }, write.now));
    });
}
