import type { Logger } from 'pino';
import type { Database } from './config/database.js';

export interface Clock {
    now(): Date;
}

export interface MailMessage {
    to: string;
    replyTo?: string[];
    subject: string;
    text: string;
    html: string;
}

export interface Mailer {
    /** Rejects if the message was not accepted for delivery. */
    send(message: MailMessage): Promise<void>;
}

export interface PushRecipient {
    userId: string;
    token: string;
    platform: 'ios' | 'android';
}

/** What a tap on a notification opens. */
export interface PushTarget {
    screen: 'assignment' | 'game' | 'stub' | 'schedule' | 'review' | 'pay' | 'dashboard';
    org_id: string;
    /** The assignment, game or stub. */
    id?: string;
}

export interface PushMessage {
    title: string;
    body: string;
    target: PushTarget;
}

export type PushResult = 'delivered' | 'token_invalid' | 'failed';

export interface PushService {
    send(recipient: PushRecipient, message: PushMessage): Promise<PushResult>;
}

/** The services that an entry point passes to the routes and jobs. */
export interface AppContext {
    db: Database;
    clock: Clock;
    logger: Logger;
    mailer: Mailer;
    /** Null if no gateway is configured; notifications then go by e-mail. */
    pushService: PushService | null;
    authSecret: string;
    publicUrl: string;
}
