import ical, { type ICalEventData, ICalEventStatus } from 'ical-generator';
import type { Selectable } from 'kysely';
import type { Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import type { AssignmentStatus, Games } from '../db/schema.generated.js';
import { createNotFoundError } from '../errors.js';
import { formatTeams, formatVenue } from '../utils/format.js';
import { addMilliseconds, DAY_MS } from '../utils/time.js';
import { generateToken, hashToken } from '../utils/tokens.js';
import { selectOfficialOrgIds } from './members/membershipQueries.js';

export const CALENDAR_FEED_PATH = '/calendar-feeds/:token/games.ics';

const HISTORY_MS = 365 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

// Many calendar apps ignore an event's status, so the title states it too.
const CANCELED = { status: ICalEventStatus.CANCELLED, titlePrefix: 'Canceled: ' };
const PENDING = { status: ICalEventStatus.TENTATIVE, titlePrefix: 'Pending: ' };
const ACCEPTED = { status: ICalEventStatus.CONFIRMED, titlePrefix: '' };

interface FeedGame extends Selectable<Games> {
    assignment_status: AssignmentStatus;
    responded_at: Date | null;
    role_name: string;
    organization_name: string;
}

async function setTokenHash(db: Database, userId: string, tokenHash: Buffer | null): Promise<void> {
    await db
        .updateTable('users')
        .set({ calendar_token_hash: tokenHash })
        .where('id', '=', userId)
        .where('deleted_at', 'is', null)
        .execute();
}

/** Returns a new address, which replaces any earlier one. Its token is stored only as a hash. */
export async function createCalendarFeed({ db, publicUrl }: AppContext, userId: string): Promise<string> {
    const token = generateToken();
    await setTokenHash(db, userId, hashToken(token));
    return publicUrl + CALENDAR_FEED_PATH.replace(':token', token);
}

export async function deleteCalendarFeed({ db }: AppContext, userId: string): Promise<void> {
    await setTokenHash(db, userId, null);
}

/** The games that the user holds, or held until they were canceled, in organizations where they are an active official. */
async function loadFeedGames(db: Database, userId: string, earliestStart: Date): Promise<FeedGame[]> {
    return db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .innerJoin('organizations', 'organizations.id', 'assignments.org_id')
        .selectAll('games')
        .select(['assignments.status as assignment_status', 'assignments.responded_at'])
        .select(['officiating_roles.name as role_name', 'organizations.name as organization_name'])
        .where('assignments.user_id', '=', userId)
        .where('assignments.starts_at', '>', earliestStart)
        .where('assignments.org_id', 'in', selectOfficialOrgIds(db, userId))
        .where('assignments.is_current', '=', true)
        .where((eb) =>
            eb('assignments.occupies_time', '=', true).or('assignments.status_before_removal', 'in', ['pending', 'accepted'])
        )
        .orderBy('assignments.starts_at')
        .execute();
}

function getEventState(game: FeedGame): { status: ICalEventStatus; titlePrefix: string } {
    if (game.status === 'canceled') return CANCELED;
    return game.assignment_status === 'pending' ? PENDING : ACCEPTED;
}

/** The assigner's notes are left out, since they may mention pay or the crew. */
function createEvent(game: FeedGame): ICalEventData {
    const { status, titlePrefix } = getEventState(game);
    const teams = formatTeams(game);
    return {
        id: `${game.id}@whistlebook`,
        sequence: game.version,
        stamp: game.responded_at && game.responded_at > game.updated_at ? game.responded_at : game.updated_at,
        start: game.starts_at,
        end: game.ends_at,
        status,
        summary: `${titlePrefix}${game.role_name} · ${game.league_event}`,
        location: [formatVenue(game), game.venue_address].filter(Boolean).join(', '),
        description: [teams, game.organization_name].filter(Boolean).join('\n'),
    };
}

export async function renderCalendarFeed({ db, clock }: AppContext, token: string): Promise<string> {
    const user = await db
        .selectFrom('users')
        .select('id')
        .where('calendar_token_hash', '=', hashToken(token))
        .executeTakeFirstOrThrow(createNotFoundError);
    const games = await loadFeedGames(db, user.id, addMilliseconds(clock.now(), -HISTORY_MS));
    return ical({
        name: 'Whistlebook',
        prodId: { company: 'Whistlebook', product: 'Schedule', language: 'EN' },
        ttl: REFRESH_INTERVAL_SECONDS,
        events: games.map(createEvent),
    }).toString();
}
