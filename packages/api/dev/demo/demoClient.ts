import type { Server } from 'node:http';
import { DateTime } from 'luxon';
import supertest from 'supertest';
import type { AppContext, Clock } from '../../src/context.js';
import { addDays, getLocalDate } from '../../src/utils/time.js';
import { signInWithoutCode } from '../signIn.js';
import type { Person } from './types.js';

export const DEMO_TIMEZONE = 'America/Los_Angeles';

/** A clock that can be moved to the days around `realNow`, so that past events get past timestamps. */
export class DemoClock implements Clock {
    private instant: Date;

    constructor(private readonly realNow: Date) {
        this.instant = realNow;
    }

    now(): Date {
        return this.instant;
    }

    /** The date `day` days from today. */
    getDate(day: number): string {
        return addDays(getLocalDate(this.realNow, DEMO_TIMEZONE), day);
    }

    getInstant(day: number, time: string): Date {
        return DateTime.fromISO(`${this.getDate(day)}T${time}`, { zone: DEMO_TIMEZONE }).toJSDate();
    }

    setTime(day: number, time: string): void {
        this.instant = this.getInstant(day, time);
    }
}

/** Calls the real routes as any person, creating the account on first use. */
export class DemoClient {
    private readonly accountByEmail = new Map<string, { token: string; userId: string }>();

    constructor(
        private readonly context: AppContext,
        private readonly httpServer: Server,
        readonly clock: DemoClock
    ) {}

    async getUserId(person: Person): Promise<string> {
        return (await this.getAccount(person)).userId;
    }

    async sendRequest<Result>(person: Person, method: 'get' | 'post' | 'patch', path: string, input: object = {}): Promise<Result> {
        const { token } = await this.getAccount(person);
        const request = supertest(this.httpServer)[method](path).auth(token, { type: 'bearer' });
        const response = await (method === 'get' ? request.query(input) : request.send(input));
        if (!response.ok) throw new Error(`Demo request ${method} ${path} returned ${response.status}: ${response.text}`);
        return response.body;
    }

    private async getAccount({ email, display_name }: Person): Promise<{ token: string; userId: string }> {
        const knownAccount = this.accountByEmail.get(email);
        if (knownAccount) return knownAccount;
        const { token, user } = await signInWithoutCode(this.context, email, display_name);
        const account = { token, userId: user.id };
        this.accountByEmail.set(email, account);
        return account;
    }
}
