import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { asPrepared } from '../../db/preparedStatements.js';
import { enqueueJobs } from '../../jobs/queue.js';
import { publishChange } from '../../websocket/channel.js';
import type { NotificationEvent } from '../notifications/events.js';

/** Collects the recipients of one write to one organization. Its assigners always get the socket event. */
export class ChangeSet {
    private readonly eventsByUserId = new Map<string, NotificationEvent[]>();
    private readonly userIds = new Set<string>();
    private readonly gameIds = new Set<string>();
    private includesAllMembers = false;

    constructor(
        private readonly orgId: string,
        private readonly actorId: string | null
    ) {}

    /** Adds `event` to the single notification that the user gets for this write. */
    notifyUser(userId: string, event: NotificationEvent): void {
        const events = this.eventsByUserId.get(userId) ?? [];
        events.push(event);
        this.eventsByUserId.set(userId, events);
        this.markUserChanged(userId);
    }

    /** Sends the socket event to the user. */
    markUserChanged(userId: string): void {
        this.userIds.add(userId);
    }

    /** Sends the socket event to the game's current crew. */
    markGameChanged(gameId: string): void {
        this.gameIds.add(gameId);
    }

    /** Sends the socket event to every active member. */
    markAllMembersChanged(): void {
        this.includesAllMembers = true;
    }

    async publish(db: Database): Promise<void> {
        const notifications = [...this.eventsByUserId].map(([userId, events]) => ({
            org_id: this.orgId,
            user_id: userId,
            actor_id: this.actorId,
            events,
        }));
        await enqueueJobs(db, 'send_notification', notifications);
        await publishChange(db, this.orgId, await this.findRecipientIds(db));
    }

    private async findRecipientIds(db: Database): Promise<string[]> {
        const crews = db
            .selectFrom('assignments')
            .select('user_id')
            .where('game_id', '=', anyOf(this.gameIds))
            .where('is_current', '=', true);
        const rows = await db
            .selectFrom('memberships')
            .select('user_id')
            .where('org_id', '=', this.orgId)
            .where('status', '=', 'active')
            .$if(!this.includesAllMembers, (query) => query.where('role', '=', 'assigner'))
            .union(crews)
            .modifyEnd(asPrepared)
            .execute();
        return [...new Set([...this.userIds, ...rows.flatMap((row) => row.user_id ?? [])])];
    }
}
