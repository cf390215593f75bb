import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { RemovalReason } from '../../db/schema.generated.js';
import { createFieldError } from '../../errors.js';
import type { SlotInput } from '../../schemas/game.schema.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { createChangeEvents, createRowEvents, findPreviousRow, type GamePlan, type PlannedEvent } from './gamePlan.js';
import { planCrew, type PlannedCrew, toSlotInputs } from './planSlots.js';
import { createUnfilledRow, isHeld, offerRow, removeRow, retireRow } from './slotRows.js';
import { GAME_FIELD_NAMES, type GameFields, type SlotRow, type StoredGame } from './storedGame.js';

type RequiredFieldName = 'starts_at' | 'duration_min' | 'venue_name' | 'venue_address' | 'league_event';

interface NewGame extends Pick<GameFields, RequiredFieldName>, Partial<Omit<GameFields, RequiredFieldName>> {
    id?: string;
    org_id: string;
    slots: SlotInput[];
}

/** Whatever is undefined stays as it is. */
interface GameUpdate extends Partial<GameFields> {
    slots?: SlotInput[];
    /** Whether a new start or venue returns accepted slots to pending. The default is true. */
    reconfirm?: boolean;
}

export function getGameEnd(game: Pick<GameFields, 'starts_at' | 'duration_min'>): Date {
    return addMilliseconds(game.starts_at, game.duration_min * MINUTE_MS);
}

export function getChangedFieldNames(game: GameFields, update: Partial<GameFields>): (keyof GameFields)[] {
    return GAME_FIELD_NAMES.filter((name) => update[name] !== undefined && !isDeepStrictEqual(update[name], game[name]));
}

function createOfferEvents(game: StoredGame, row: SlotRow): PlannedEvent[] {
    if (game.status !== 'completed') return createRowEvents(row, 'assigned');
    return row.worked ? createRowEvents(row, 'confirmation_requested') : [];
}

/** An official who only moves to another slot is notified of the new slot only. */
function createCrewEvents(stored: StoredGame, { rows, retiredRows, offeredIds }: PlannedCrew): PlannedEvent[] {
    const offeredRows = rows.filter((row) => offeredIds.has(row.id));
    const unassignedRows = retiredRows
        .filter((retired) => retired.removal_reason !== 'game_canceled')
        .filter((retired) => !rows.some((row) => isHeld(row) && row.user_id === retired.user_id));
    return [
        ...unassignedRows.flatMap((row) => createChangeEvents(row, 'unassigned', stored)),
        ...offeredRows.flatMap((row) => createOfferEvents(stored, row)),
    ];
}

function revokeAcceptance(row: SlotRow, now: Date): SlotRow {
    return row.status === 'accepted' && row.user_id ? offerRow(row, row.user_id, now) : row;
}

export function planNewGame(input: NewGame, now: Date): GamePlan {
    const game: StoredGame = {
        id: input.id ?? randomUUID(),
        org_id: input.org_id,
        starts_at: input.starts_at,
        duration_min: input.duration_min,
        ends_at: getGameEnd(input),
        venue_name: input.venue_name,
        venue_address: input.venue_address,
        playing_field_name: input.playing_field_name ?? null,
        league_event: input.league_event,
        home_team: input.home_team ?? null,
        away_team: input.away_team ?? null,
        game_number: input.game_number ?? null,
        notes: input.notes ?? null,
        status: 'scheduled',
        version: 1,
        created_at: now,
        updated_at: now,
        assignments: [],
    };
    const newSlots = input.slots.map(({ officiating_role_id, user_id }) => ({ officiating_role_id, user_id }));
    const crew = planCrew(game, newSlots, now);
    return { previous: null, game: { ...game, assignments: crew.rows }, retiredRows: [], events: createCrewEvents(game, crew) };
}

/** Any update of a canceled game reschedules it. */
export function planGameUpdate(stored: StoredGame, update: GameUpdate, now: Date): GamePlan {
    const changedNames = getChangedFieldNames(stored, update);
    const game: StoredGame = { ...stored, ...Object.fromEntries(changedNames.map((name) => [name, update[name]])) };
    game.ends_at = getGameEnd(game);
    if (stored.status === 'canceled') game.status = 'scheduled';

    const isInFuture = game.starts_at > now;
    if (game.status === 'completed' && isInFuture && changedNames.includes('starts_at')) {
        throw createFieldError('starts_at', 'A completed game can’t be moved into the future.');
    }

    const crew = planCrew(stored, update.slots ?? toSlotInputs(stored), now);
    const isMoved = changedNames.includes('starts_at') || changedNames.includes('venue_name');
    const needsReconfirmation = isMoved && isInFuture && update.reconfirm !== false;
    game.assignments = needsReconfirmation ? crew.rows.map((row) => revokeAcceptance(row, now)) : crew.rows;

    const keptRows = crew.rows.filter((row) => isHeld(row) && !crew.offeredIds.has(row.id));
    const changeEvents = changedNames.length > 0 ? keptRows.flatMap((row) => createChangeEvents(row, 'game_changed', stored)) : [];
    return { previous: stored, game, retiredRows: crew.retiredRows, events: [...createCrewEvents(stored, crew), ...changeEvents] };
}

function cancelRow(row: SlotRow, startsAt: Date, feePercent: number): SlotRow {
    const feeBaseCents = row.status === 'accepted' ? (row.rate_cents_snapshot ?? 0) : 0;
    return {
        ...removeRow(row, 'game_canceled'),
        cancellation_fee_cents: Math.round((feeBaseCents * feePercent) / 100),
        canceled_starts_at: startsAt,
    };
}

export function planNoChange(stored: StoredGame): GamePlan {
    return { previous: stored, game: stored, retiredRows: [], events: [] };
}

export function planCancellation(stored: StoredGame, feePercent = 0): GamePlan {
    if (stored.status === 'canceled') return planNoChange(stored);
    const assignments = stored.assignments.map((row) => cancelRow(row, stored.starts_at, feePercent));
    return {
        previous: stored,
        game: { ...stored, status: 'canceled', assignments },
        retiredRows: [],
        events: stored.assignments.filter(isHeld).flatMap((row) => createChangeEvents(row, 'game_canceled', stored)),
    };
}

/** Revises `plan` so that the slot of its row `assignmentId` ends up unfilled. */
export function reopenSlot(plan: GamePlan, assignmentId: string, reason: RemovalReason): GamePlan {
    const assignments = plan.game.assignments.map((row) => (row.id === assignmentId ? createUnfilledRow(row) : row));
    const otherEvents = plan.events.filter(({ event }) => event.assignment_id !== assignmentId);
    const storedRow = findPreviousRow(plan, assignmentId);
    const retiredRows = storedRow ? [retireRow(storedRow, reason)] : [];
    return {
        previous: plan.previous,
        game: { ...plan.game, assignments },
        retiredRows: [...plan.retiredRows, ...retiredRows],
        events: [
            ...otherEvents,
            ...retiredRows.flatMap((row) => createChangeEvents(row, 'unassigned', plan.previous ?? plan.game)),
        ],
    };
}
