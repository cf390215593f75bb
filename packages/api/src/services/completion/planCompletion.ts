import { ApiError, type ErrorCode } from '../../errors.js';
import type { Completion, Substitute } from '../../schemas/completion.schema.js';
import { formatDateTime } from '../../utils/format.js';
import { findPreviousRow, type GamePlan, hasChanges, type PlannedEvent } from '../games/gamePlan.js';
import { planGameUpdate } from '../games/planGame.js';
import { toSlotInputs } from '../games/planSlots.js';
import type { ScheduleScope } from '../games/scope.js';
import { isHeld, requireUnpaid } from '../games/slotRows.js';
import type { SlotRow, StoredGame } from '../games/storedGame.js';

interface Refusal {
    code: ErrorCode;
    reason: string;
}

const GAME_CHANGED: Refusal = { code: 'game_changed', reason: 'has changed since you opened it. Review its crew again' };

/** The message names the game, since a request can hold many. */
function createRefusalError({ organization }: ScheduleScope, game: StoredGame, { code, reason }: Refusal): ApiError {
    const message = `${game.league_event} on ${formatDateTime(game.starts_at, organization.timezone)} ${reason}.`;
    return new ApiError(code, message, { game_id: game.id, version: game.version });
}

/** Returns -1 for an unknown slot. A repeated request names the row that its first attempt replaced. */
function findSubstituteIndex({ assignments }: StoredGame, substitute: Substitute): number {
    const index = assignments.findIndex((row) => row.id === substitute.assignment_id);
    return index >= 0 ? index : assignments.findIndex((row) => row.user_id === substitute.user_id && row.worked);
}

/** The substitute's user id by slot index. */
function getSubstitutesByIndex(game: StoredGame, { substitutes = [] }: Completion): Map<number, string> {
    return new Map(substitutes.map((substitute) => [findSubstituteIndex(game, substitute), substitute.user_id]));
}

function findRefusal(game: StoredGame, completion: Completion, now: Date): Refusal | null {
    if (game.status === 'canceled') return { code: 'game_closed', reason: 'was canceled' };
    if (game.starts_at > now) return { code: 'game_not_started', reason: 'hasn’t started yet' };
    if (getSubstitutesByIndex(game, completion).has(-1)) return GAME_CHANGED;

    const replacedIds = new Set(completion.substitutes?.map((substitute) => substitute.assignment_id));
    for (const assignmentId of completion.worked_assignment_ids.filter((id) => !replacedIds.has(id))) {
        const row = game.assignments.find(({ id }) => id === assignmentId);
        if (!row) return GAME_CHANGED;
        if (!isHeld(row)) return { code: 'assignment_closed', reason: 'has a ticked slot that is declined or unfilled' };
    }
    return null;
}

function planSubstitutes(game: StoredGame, substitutesByIndex: Map<number, string>, now: Date): GamePlan {
    const slots = toSlotInputs(game).map((slot, index) => {
        const userId = substitutesByIndex.get(index);
        return userId ? { ...slot, user_id: userId, ask_again: true } : slot;
    });
    return planGameUpdate(game, { slots }, now);
}

function setWorked(row: SlotRow, worked: boolean): SlotRow {
    if (row.worked && !worked) requireUnpaid(row);
    return { ...row, worked };
}

/** Only a row that becomes worked has an event, so a repeated request notifies nobody. */
function createWorkedEvents(plan: GamePlan, row: SlotRow): PlannedEvent[] {
    if (!row.user_id || !row.worked || findPreviousRow(plan, row.id)?.worked) return [];
    const type = row.status === 'accepted' ? 'game_payable' : 'confirmation_requested';
    return [{ userId: row.user_id, event: { type, assignment_id: row.id } }];
}

/** Plans the completion of `game`, or a correction of it. Rows that `completion` does not name become not worked. */
export function planCompletion(scope: ScheduleScope, game: StoredGame, completion: Completion): GamePlan {
    const refusal = findRefusal(game, completion, scope.now);
    if (refusal) throw createRefusalError(scope, game, refusal);

    const substitutesByIndex = getSubstitutesByIndex(game, completion);
    const crewPlan = planSubstitutes(game, substitutesByIndex, scope.now);
    const assignments = crewPlan.game.assignments.map((row, index) =>
        setWorked(row, substitutesByIndex.has(index) || completion.worked_assignment_ids.includes(row.id))
    );
    // A substitute is asked to confirm, in place of being offered the game.
    const removalEvents = crewPlan.events.filter(({ event }) => event.type === 'unassigned');
    const plan: GamePlan = {
        ...crewPlan,
        game: { ...crewPlan.game, status: 'completed', assignments },
        events: [...removalEvents, ...assignments.flatMap((row) => createWorkedEvents(crewPlan, row))],
    };

    const isStale = completion.version !== undefined && completion.version !== game.version;
    if (isStale && hasChanges(plan)) throw createRefusalError(scope, game, GAME_CHANGED);
    return plan;
}
