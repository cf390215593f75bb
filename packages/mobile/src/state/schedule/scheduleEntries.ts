import { getLocalDate, toEpochMs } from '../../utils/time';
import type { AcceptAssignmentRequest, Game, OwnAssignment } from '../api/endpoints.generated';
import type { SyncedOrganization } from '../session/memberSelectors';

/** One of the user's assignments with its game. */
export interface ScheduleEntry {
    assignment: OwnAssignment;
    game: Game;
    organization: SyncedOrganization;
    /** The day of the start, in the organization's time zone. */
    date: string;
    endMs: number;
}

export type EntryStatus = 'pending' | 'accepted' | 'declined' | 'canceled' | 'completed';

/** The values that the server compares with the game's before it accepts. */
export type DisplayedValues = Required<AcceptAssignmentRequest>;

export function createScheduleEntry(assignment: OwnAssignment, game: Game, organization: SyncedOrganization): ScheduleEntry {
    const date = getLocalDate(game.starts_at, organization.timezone);
    return { assignment, game, organization, date, endMs: toEpochMs(game.ends_at) };
}

export function getEntryStatus({ assignment, game }: ScheduleEntry): EntryStatus {
    if (game.status === 'canceled') return 'canceled';
    if (assignment.can_answer) return 'pending';
    if (assignment.status === 'declined') return 'declined';
    return game.status === 'completed' ? 'completed' : 'accepted';
}

/** False if the game was canceled, declined, or completed without the user. */
export function isOfficiating(entry: ScheduleEntry): boolean {
    const status = getEntryStatus(entry);
    return status === 'completed' ? entry.assignment.worked : status === 'pending' || status === 'accepted';
}

/** The assigner recorded that the user worked the game, and the user has yet to accept it. */
export function needsWorkConfirmation({ assignment }: ScheduleEntry): boolean {
    return assignment.can_answer && assignment.worked;
}

export function getDisplayedValues({ assignment, game }: ScheduleEntry): DisplayedValues {
    return { starts_at: game.starts_at, venue_name: game.venue_name, rate_cents: assignment.rate_cents };
}
