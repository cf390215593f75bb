import type { WebSocket } from 'ws';
import type { AppContext } from '../context.js';
import { anyOf } from '../db/operators.js';
import { type Session, SESSION_IDLE_TIMEOUT_MS } from '../services/session.service.js';
import { addMilliseconds } from '../utils/time.js';
import type { ChannelMessage } from './channel.js';
import { CLOSE_CODES } from './closeCodes.js';
import type { ChannelSubscriber } from './listener.js';

interface Subscription extends Session {
    socket: WebSocket;
}

function closeSubscriptions(subscriptions: Subscription[]): void {
    for (const { socket } of subscriptions) socket.close(CLOSE_CODES.unauthenticated, 'Session ended');
}

/** The authenticated sockets of this process. */
export class Subscriptions implements ChannelSubscriber {
    private readonly subscriptionsByUserId = new Map<string, Set<Subscription>>();

    constructor(private readonly context: AppContext) {}

    addSocket(socket: WebSocket, session: Session): void {
        const subscription = { ...session, socket };
        const subscriptions = this.subscriptionsByUserId.get(session.userId) ?? new Set();
        this.subscriptionsByUserId.set(session.userId, subscriptions.add(subscription));
        socket.once('close', () => {
            subscriptions.delete(subscription);
            if (subscriptions.size === 0) this.subscriptionsByUserId.delete(session.userId);
        });
    }

    handleMessage(message: ChannelMessage): void {
        if (message.type === 'changed') {
            for (const userId of message.user_ids) this.sendChange(userId, message.org_id);
        } else {
            const endedIds = new Set(message.session_ids);
            closeSubscriptions(this.getAll().filter(({ sessionId }) => endedIds.has(sessionId)));
        }
    }

    /** Makes every client refetch each of its organizations, including those that only invited it. */
    async handleConnect(): Promise<void> {
        if (this.subscriptionsByUserId.size === 0) return;
        await this.closeEndedSessions();
        const rows = await this.context.db
            .selectFrom('users')
            .innerJoin('memberships', (join) =>
                join.on((eb) => eb('user_id', '=', eb.ref('users.id')).or('invited_email', '=', eb.ref('users.email')))
            )
            .select(['users.id', 'memberships.org_id'])
            .distinct()
            .where('users.id', '=', anyOf(this.subscriptionsByUserId.keys()))
            .execute();
        for (const row of rows) this.sendChange(row.id, row.org_id);
    }

    /** Closes the sockets whose session has expired, or whose `sessions_ended` message was missed. */
    async closeEndedSessions(): Promise<void> {
        const subscriptions = this.getAll();
        if (subscriptions.length === 0) return;
        const sessions = await this.context.db
            .selectFrom('sessions')
            .select('id')
            .where('id', '=', anyOf(subscriptions.map(({ sessionId }) => sessionId)))
            .where('last_used_at', '>', addMilliseconds(this.context.clock.now(), -SESSION_IDLE_TIMEOUT_MS))
            .execute();
        const validIds = new Set(sessions.map((session) => session.id));
        closeSubscriptions(subscriptions.filter(({ sessionId }) => !validIds.has(sessionId)));
    }

    private getAll(): Subscription[] {
        return [...this.subscriptionsByUserId.values()].flatMap((subscriptions) => [...subscriptions]);
    }

    private sendChange(userId: string, orgId: string): void {
        for (const { socket } of this.subscriptionsByUserId.get(userId) ?? []) {
            socket.send(JSON.stringify({ type: 'changed', org_id: orgId }));
        }
    }
}
