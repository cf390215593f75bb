import type { GameChange, GameImportResult, GameImportRow } from '../../schemas/gameImport.schema.js';
import { groupBy } from '../../utils/collections.js';
import type { Conflict } from '../games/conflicts.js';
import { findPreviousRow, type GamePlan } from '../games/gamePlan.js';
import { loadOfficials, type Official } from '../games/officials.js';
import { getChangedFieldNames } from '../games/planGame.js';
import type { ScheduleScope } from '../games/scope.js';
import type { StoredGame } from '../games/storedGame.js';
import { countOutcomes } from '../tables/outcomes.js';
import { type GameDefaults, getLeagueKey } from './gameDefaults.js';
import type { RowPlan } from './rowPlans.js';

// Every row is listed, but only this many describe their game, which keeps the response small enough for a phone.
const MAX_DESCRIBED_NEW_GAME_COUNT = 100;
const MAX_DESCRIBED_CHANGED_GAME_COUNT = 3000;
const MAX_LISTED_LEAGUE_COUNT = 500;

type ReopenedSlot = NonNullable<GameImportRow['reopened_slots']>[number];

function formatValue(value: Date | number | string | null): string | null {
    if (value === null || value === '') return null;
    return value instanceof Date ? value.toISOString() : String(value);
}

function listChanges(previous: StoredGame, game: StoredGame): GameChange[] {
    const statusFields = previous.status === game.status ? [] : ['status' as const];
    return [...statusFields, ...getChangedFieldNames(previous, game)].map((field) => ({
        field,
        old_value: formatValue(previous[field]),
        new_value: formatValue(game[field]),
    }));
}

interface ReportLookups {
    conflictsByGameId: Map<string, Conflict[]>;
    officials: Map<string, Official>;
    roleNameById: Map<string, string>;
}

function describeReopenedSlot(game: StoredGame, conflict: Conflict, { officials, roleNameById }: ReportLookups): ReopenedSlot {
    const roleId = game.assignments[conflict.slot_index]?.officiating_role_id ?? '';
    return {
        role_name: roleNameById.get(roleId) ?? '',
        display_name: officials.get(conflict.user_id)?.name ?? 'Former official',
        reason: conflict.message,
    };
}

function describePlan(plan: GamePlan, lookups: ReportLookups): Partial<GameImportRow> {
    const { previous, game } = plan;
    if (!previous) return { game };
    const conflicts = lookups.conflictsByGameId.get(game.id) ?? [];
    const keptRows = game.assignments.filter((row) => !conflicts.some((conflict) => conflict.assignment_id === row.id));
    return {
        game,
        changes: listChanges(previous, game),
        is_crew_asked_again: keptRows.some(
            (row) => row.status === 'pending' && findPreviousRow(plan, row.id)?.status !== 'pending'
        ),
        reopened_slots: conflicts.map((conflict) => describeReopenedSlot(game, conflict, lookups)),
    };
}

/** Changes that reopen a slot come first, so that the limit does not hide them. */
function selectDescribedPlans(plans: GamePlan[], { conflictsByGameId }: ReportLookups): Set<GamePlan> {
    const creations = plans.filter((plan) => !plan.previous);
    const updates = plans.filter((plan) => plan.previous);
    updates.sort((first, second) => Number(conflictsByGameId.has(second.game.id)) - Number(conflictsByGameId.has(first.game.id)));
    return new Set([...creations.slice(0, MAX_DESCRIBED_NEW_GAME_COUNT), ...updates.slice(0, MAX_DESCRIBED_CHANGED_GAME_COUNT)]);
}

function listLeaguesWithoutTemplate(rowPlans: RowPlan[], defaults: GameDefaults): GameImportResult['leagues_without_template'] {
    const names = rowPlans.flatMap(({ outcome, plan }) => (plan && outcome === 'created' ? plan.game.league_event : []));
    return [...groupBy(names, getLeagueKey)]
        .filter(([key]) => !defaults.savedLeagueKeys.has(key))
        .map(([key, spellings]) => ({ name: spellings[0] ?? key, game_count: spellings.length }))
        .slice(0, MAX_LISTED_LEAGUE_COUNT)
        .sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true }));
}

function describeDefaults({ fallback, roleNameById }: GameDefaults): GameImportResult['defaults'] {
    return {
        duration_min: fallback.duration_min,
        league_event: fallback.name,
        crew: fallback.crew_role_ids.map((id) => ({ officiating_role_id: id, role_name: roleNameById.get(id) ?? '' })),
    };
}

export async function createImportReport(
    { db, organization }: ScheduleScope,
    rowPlans: RowPlan[],
    conflicts: Conflict[],
    defaults: GameDefaults
): Promise<Omit<GameImportResult, 'reading'>> {
    const userIds = conflicts.map((conflict) => conflict.user_id);
    const lookups = {
        conflictsByGameId: groupBy(conflicts, (conflict) => conflict.game_id),
        officials: await loadOfficials(db, organization.id, userIds),
        roleNameById: defaults.roleNameById,
    };
    const plans = rowPlans.flatMap(({ plan }) => plan ?? []);
    const describedPlans = selectDescribedPlans(plans, lookups);
    return {
        counts: countOutcomes(rowPlans),
        rows: rowPlans.map(({ plan, ...row }) =>
            plan && describedPlans.has(plan) ? { ...row, ...describePlan(plan, lookups) } : row
        ),
        reopened_slot_count: conflicts.length,
        defaults: describeDefaults(defaults),
        leagues_without_template: listLeaguesWithoutTemplate(rowPlans, defaults),
    };
}
