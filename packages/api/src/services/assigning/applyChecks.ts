import type { ErrorCode } from '../../errors.js';
import type { ConflictCode } from '../../schemas/candidate.schema.js';
import type { ProposalRow } from '../../schemas/proposal.schema.js';
import { indexBy } from '../../utils/collections.js';
import { isHeld } from '../games/slotRows.js';
import type { StoredGame } from '../games/storedGame.js';
import { findConflict, isForbidden, type Official, type Slot } from './eligibility.js';

/** Completes a sentence that starts with the official's name. */
const PREDICATE_BY_CONFLICT_CODE: Record<ConflictCode, string> = {
    in_crew: 'is already on this crew',
    overlap: 'has another game at that time',
    booked_elsewhere: 'is booked elsewhere at that time',
    declined: 'has declined this game',
    blocked: 'has blocked that time',
    not_qualified: 'isn’t qualified for this game',
    daily_limit: 'is at the daily limit',
    travel_time: 'has too little time to travel from another game',
};

/** A row of the request, with the slot as it is stored now. */
export interface ResolvedRow extends ProposalRow {
    index: number;
    officialName: string;
    game: StoredGame;
    slot: Slot;
}

export interface RowProblem {
    row: ResolvedRow;
    code: ErrorCode;
    message: string;
}

/** True if the official already holds the slot. Filling a declined slot replaces its row, so the id may be gone. */
export function isApplied({ game, slot, assignment_id, user_id }: ResolvedRow): boolean {
    const storedRow = game.assignments.find((row) => row.id === assignment_id);
    const possibleRows = storedRow ? [storedRow] : game.assignments;
    return possibleRows.some((row) => isHeld(row) && row.user_id === user_id && row.officiating_role_id === slot.roleId);
}

function describeSlotChange({ game, assignment_id, game_version }: ResolvedRow, now: Date): string | undefined {
    const storedRow = game.assignments.find((row) => row.id === assignment_id);
    if (game.status === 'canceled') return 'The game was canceled.';
    if (game.starts_at <= now) return 'The game has started.';
    if (!storedRow) return 'The slot was changed.';
    if (isHeld(storedRow)) return 'The slot has been filled.';
    if (game_version !== undefined && game_version !== game.version) return 'The game’s time, details or crew changed.';
    return undefined;
}

export function findSlotProblem(row: ResolvedRow, now: Date): RowProblem | undefined {
    const message = describeSlotChange(row, now);
    return message ? { row, code: 'game_changed', message } : undefined;
}

function findOfficialProblem(row: ResolvedRow, official: Official | undefined): RowProblem | undefined {
    if (!official) return { row, code: 'game_changed', message: `${row.officialName} is no longer an official here.` };
    const conflict = findConflict(official, row.slot);
    if (!conflict || (row.override_warnings && !isForbidden(conflict))) return undefined;
    return {
        row,
        code: isForbidden(conflict) ? 'assignment_overlap' : 'game_changed',
        message: `${row.officialName} ${PREDICATE_BY_CONFLICT_CODE[conflict.code]}.`,
    };
}

/** Checks each row against its official's stored schedule and against the other rows. */
export function findOfficialProblems(rows: ResolvedRow[], officials: Official[]): RowProblem[] {
    const copies = officials.map((official) => ({ ...official, bookings: [...official.bookings] }));
    const officialsById = indexBy(copies, (official) => official.userId);
    // Overriding rows go last, so that a warning between two rows is attributed to the one that overrides it.
    const orderedRows = [...rows.filter((row) => !row.override_warnings), ...rows.filter((row) => row.override_warnings)];

    const problems: RowProblem[] = [];
    for (const row of orderedRows) {
        const official = officialsById.get(row.user_id);
        const problem = findOfficialProblem(row, official);
        if (problem) problems.push(problem);
        else official?.bookings.push(row.slot);
    }
    return problems;
}
