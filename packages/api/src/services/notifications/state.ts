import type { Selectable } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import type { Assignments, Games, PayStubs } from '../../db/schema.generated.js';
import type { PayLine } from '../../schemas/stub.schema.js';
import { groupBy, indexBy } from '../../utils/collections.js';
import type { Organization } from '../access.service.js';
import { nameForAssigner } from '../games/officials.js';
import { type Assigner, loadActiveAssigners } from '../members/membershipQueries.js';
import { attachLines } from '../pay/stubStore.js';
import type { NotificationPayload } from './events.js';

export type Game = Selectable<Games>;

export interface Assignment extends Selectable<Assignments> {
    role_name: string;
    official_name: string;
}

export interface Stub extends Selectable<PayStubs> {
    lines: PayLine[];
}

/** The current rows to which the events of one job refer. */
export interface NotificationState {
    now: Date;
    recipientId: string;
    organization: Organization;
    assigners: Assigner[];
    gameById: Map<string, Game>;
    assignmentById: Map<string, Assignment>;
    assignmentsByGameId: Map<string, Assignment[]>;
    stubById: Map<string, Stub>;
}

async function loadGames(db: Database, { events }: NotificationPayload): Promise<Game[]> {
    const assignmentIds = events.flatMap((event) => ('assignment_id' in event ? event.assignment_id : []));
    const rows = await db.selectFrom('assignments').select('game_id').where('id', '=', anyOf(assignmentIds)).execute();
    const gameIds = [...rows, ...events].flatMap((item) => ('game_id' in item ? item.game_id : []));
    return db.selectFrom('games').selectAll().where('id', '=', anyOf(gameIds)).execute();
}

function loadAssignments(db: Database, gameIds: Iterable<string>): Promise<Assignment[]> {
    return db
        .selectFrom('assignments')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .leftJoin('users', 'users.id', 'assignments.user_id')
        .selectAll('assignments')
        .select(['officiating_roles.name as role_name', nameForAssigner.as('official_name')])
        .where('assignments.game_id', '=', anyOf(gameIds))
        .orderBy('assignments.slot_index')
        .execute();
}

async function loadStubs(db: Database, { events }: NotificationPayload): Promise<Stub[]> {
    const stubIds = events.flatMap((event) => ('stub_id' in event ? event.stub_id : []));
    if (stubIds.length === 0) return [];
    const stubs = await db.selectFrom('pay_stubs').selectAll().where('id', '=', anyOf(stubIds)).execute();
    return attachLines(db, stubs);
}

export async function loadNotificationState(db: Database, payload: NotificationPayload, now: Date): Promise<NotificationState> {
    const gameById = indexBy(await loadGames(db, payload), (game) => game.id);
    const assignments = await loadAssignments(db, gameById.keys());
    return {
        now,
        recipientId: payload.user_id,
        organization: await db.selectFrom('organizations').selectAll().where('id', '=', payload.org_id).executeTakeFirstOrThrow(),
        assigners: await loadActiveAssigners(db, payload.org_id),
        gameById,
        assignmentById: indexBy(assignments, (assignment) => assignment.id),
        assignmentsByGameId: groupBy(assignments, (assignment) => assignment.game_id),
        stubById: indexBy(await loadStubs(db, payload), (stub) => stub.id),
    };
}
