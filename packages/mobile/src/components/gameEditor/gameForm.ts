import { randomUUID } from 'expo-crypto';
import type { UseFormReturn } from 'react-hook-form';
import type {
    Assignment,
    AssignmentStatus,
    CreateGameRequest,
    GameDetail,
    LeagueTemplate,
    SyncRole,
} from '../../state/api/endpoints.generated';
import { toInstant, toWallClock, type WallClock } from '../../utils/time';

const DEFAULT_START_TIME = '10:00';
const DEFAULT_DURATION_MIN = 90;

export const TEXT_FIELD_NAMES = [
    'league_event',
    'venue_name',
    'venue_address',
    'playing_field_name',
    'home_team',
    'away_team',
    'game_number',
    'notes',
] as const;

export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

export interface FormSlot {
    key: string;
    /** Null for a slot that is not stored yet. */
    assignment_id: string | null;
    officiating_role_id: string;
    role_name: string;
    user_id: string | null;
    display_name: string | null;
    ask_again: boolean;
}

export interface GameFormValues extends Record<TextFieldName, string>, WallClock {
    duration_min: number;
    slots: FormSlot[];
    reconfirm: boolean;
}

export type GameForm = UseFormReturn<GameFormValues>;
type GameContent = Omit<CreateGameRequest, 'id' | 'org_id'>;

export function createUnfilledSlot(role: Pick<SyncRole, 'id' | 'name'>): FormSlot {
    return {
        key: randomUUID(),
        assignment_id: null,
        officiating_role_id: role.id,
        role_name: role.name,
        user_id: null,
        display_name: null,
        ask_again: false,
    };
}

/** Skips the ids that are not in `activeRoles`, since a retired role cannot be added to a game. */
export function createUnfilledSlots(roleIds: string[], activeRoles: SyncRole[]): FormSlot[] {
    return roleIds.flatMap((roleId) => activeRoles.filter((role) => role.id === roleId).map(createUnfilledSlot));
}

function toFormSlot({ id, officiating_role_id, role_name, user_id, display_name }: Assignment): FormSlot {
    return { key: id, assignment_id: id, officiating_role_id, role_name, user_id, display_name, ask_again: false };
}

export function createEmptyValues(date: string): GameFormValues {
    return {
        league_event: '',
        date,
        time: DEFAULT_START_TIME,
        duration_min: DEFAULT_DURATION_MIN,
        venue_name: '',
        venue_address: '',
        playing_field_name: '',
        home_team: '',
        away_team: '',
        game_number: '',
        notes: '',
        slots: [],
        reconfirm: true,
    };
}

export function toFormValues(game: GameDetail, timezone: string): GameFormValues {
    return {
        league_event: game.league_event,
        ...toWallClock(game.starts_at, timezone),
        duration_min: game.duration_min,
        venue_name: game.venue_name,
        venue_address: game.venue_address,
        playing_field_name: game.playing_field_name ?? '',
        home_team: game.home_team ?? '',
        away_team: game.away_team ?? '',
        game_number: game.game_number ?? '',
        notes: game.notes ?? '',
        slots: game.assignments.map(toFormSlot),
        reconfirm: true,
    };
}

/** The copy has no game number and no officials, who would be double-booked. */
export function createDuplicateValues(game: GameDetail, activeRoles: SyncRole[], timezone: string): GameFormValues {
    const roleIds = game.assignments.map((assignment) => assignment.officiating_role_id);
    return { ...toFormValues(game, timezone), game_number: '', slots: createUnfilledSlots(roleIds, activeRoles) };
}

/** An untouched start keeps `storedStart`: its seconds, and its offset in the repeated hour of a daylight-saving change. */
export function getStartInstant({ date, time }: WallClock, storedStart: string | undefined, timezone: string): string {
    if (storedStart) {
        const stored = toWallClock(storedStart, timezone);
        if (stored.date === date && stored.time === time) return storedStart;
    }
    return toInstant({ date, time }, timezone);
}

export function toGameContent(values: GameFormValues, storedStart: string | undefined, timezone: string): GameContent {
    const { date, time, slots, reconfirm: _reconfirm, ...fields } = values;
    return {
        ...fields,
        starts_at: getStartInstant({ date, time }, storedStart, timezone),
        slots: slots.map(({ assignment_id, officiating_role_id, user_id, ask_again }) => ({
            assignment_id,
            officiating_role_id,
            user_id,
            ask_again,
        })),
    };
}

/** The stored row of `slot`, as long as the form keeps its official. */
export function findKeptAssignment(slot: FormSlot, game: GameDetail | undefined): Assignment | undefined {
    return game?.assignments.find(({ id, user_id }) => id === slot.assignment_id && user_id === slot.user_id);
}

/** The status that `slot` will have once saved, unless the crew is asked again. */
export function getSlotStatus(slot: FormSlot, game: GameDetail | undefined): AssignmentStatus {
    if (!slot.user_id) return 'unfilled';
    const assignment = findKeptAssignment(slot, game);
    const isDeclined = assignment?.status === 'declined' || assignment?.status_before_removal === 'declined';
    if (isDeclined && !slot.ask_again) return 'declined';
    return assignment?.status === 'accepted' ? 'accepted' : 'pending';
}

/** The officials whose time the game will occupy. */
export function getCrewUserIds(slots: FormSlot[], game: GameDetail | undefined): string[] {
    return slots.filter((slot) => getSlotStatus(slot, game) !== 'declined').flatMap((slot) => slot.user_id ?? []);
}

export function isSameName(first: string, second: string): boolean {
    return first.trim().toLowerCase() === second.trim().toLowerCase();
}

export function findTemplate(templates: LeagueTemplate[] | undefined, leagueEvent: string): LeagueTemplate | undefined {
    return templates?.find((template) => isSameName(template.name, leagueEvent));
}
