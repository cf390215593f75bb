import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { anyOf } from '../../db/operators.js';
import { ApiError } from '../../errors.js';
import type { SignIn, VerifyCodeInput } from '../../schemas/auth.schema.js';
import { formatCount } from '../../utils/format.js';
import { getRetryAfterSeconds } from '../../utils/rateLimit.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { createSignInCodeMail } from '../mail/signInCodeMail.js';
import { createSession } from '../session.service.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const HOURLY_LIMIT_PER_IP = { maxCount: 5, windowMs: HOUR_MS };
const DAILY_LIMIT_PER_IP = { maxCount: 15, windowMs: DAY_MS };
const DAILY_LIMIT = { maxCount: 40, windowMs: DAY_MS };

function computeKeyedHash({ authSecret }: AppContext, ...values: string[]): Buffer {
    return createHmac('sha256', authSecret).update(JSON.stringify(values)).digest();
}

function generateCode(): string {
    return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

/** Runs `operation` in a transaction that excludes every other sign-in request for the address. */
function withAddressLock<Result>(
    context: AppContext,
    emailHash: Buffer,
    operation: (db: Database, now: Date) => Promise<Result>
): Promise<Result> {
    return context.db.transaction().execute(async (db) => {
        await acquireAdvisoryLock(db, `sign_in:${emailHash.toString('hex')}`);
        return operation(db, context.clock.now());
    });
}

async function enforceCodeLimits(db: Database, emailHash: Buffer, ipHash: Buffer, now: Date): Promise<void> {
    const codes = await db
        .selectFrom('sign_in_codes')
        .select(['created_at', 'ip_hash'])
        .where('email_hash', '=', emailHash)
        .where('created_at', '>', addMilliseconds(now, -DAY_MS))
        .orderBy('created_at', 'desc')
        .execute();
    const allTimes = codes.map((code) => code.created_at);
    const sameIpTimes = codes.filter((code) => code.ip_hash.equals(ipHash)).map((code) => code.created_at);
    const retryAfterSeconds = Math.max(
        getRetryAfterSeconds(HOURLY_LIMIT_PER_IP, sameIpTimes, now),
        getRetryAfterSeconds(DAILY_LIMIT_PER_IP, sameIpTimes, now),
        getRetryAfterSeconds(DAILY_LIMIT, allTimes, now)
    );
    if (retryAfterSeconds === 0) return;
    throw new ApiError('rate_limited', 'Too many codes were sent to this address. Use the latest one, or try again later.', {
        retry_after_seconds: retryAfterSeconds,
    });
}

/** An unsent code does not count toward the limits, unless it was attempted: deleting it then would allow unlimited guesses. */
async function discardUnsentCode(db: Database, codeId: string, now: Date): Promise<void> {
    await db.deleteFrom('sign_in_codes').where('id', '=', codeId).where('attempt_count', '=', 0).execute();
    await db.updateTable('sign_in_codes').set({ voided_at: now }).where('id', '=', codeId).execute();
}

/** Mails a code. It never reads `users`, so neither the result nor the duration reveals whether `email` has an account. */
export async function sendSignInCode(context: AppContext, email: string, ipAddress: string): Promise<void> {
    const code = generateCode();
    const hashes = {
        email_hash: computeKeyedHash(context, 'email', email),
        ip_hash: computeKeyedHash(context, 'ip', ipAddress),
        code_hash: computeKeyedHash(context, 'code', email, code),
    };
    const storedCode = await withAddressLock(context, hashes.email_hash, async (db, now) => {
        await enforceCodeLimits(db, hashes.email_hash, hashes.ip_hash, now);
        return db
            .insertInto('sign_in_codes')
            .values({ ...hashes, created_at: now, expires_at: addMilliseconds(now, CODE_LIFETIME_MS) })
            .returning('id')
            .executeTakeFirstOrThrow();
    });

    try {
        await context.mailer.send(createSignInCodeMail(email, code));
    } catch (error) {
        context.logger.warn({ err: error }, 'Sign-in code was not accepted for delivery');
        await withAddressLock(context, hashes.email_hash, (db, now) => discardUnsentCode(db, storedCode.id, now));
        throw new ApiError('service_unavailable', 'We couldn’t send the e-mail with your code. Try again in a few minutes.');
    }
}

function createCodeInvalidError(attemptsLeft: number): ApiError {
    const message =
        attemptsLeft > 0
            ? `That code doesn’t match. ${formatCount(attemptsLeft, 'try', 'tries')} left.`
            : 'That code no longer works. Ask for a new one.';
    return new ApiError('code_invalid', message, { attempts_left: attemptsLeft, fields: [{ field: 'code', message }] });
}

export async function signInUser(db: Database, email: string, now: Date): Promise<SignIn> {
    const user = await db
        .insertInto('users')
        .values({ email, created_at: now })
        // DO NOTHING would return no row for an existing account.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ deleted_at: null }))
        .returningAll()
        .executeTakeFirstOrThrow();
    return { token: await createSession(db, user.id, now), user };
}

export async function verifySignInCode(context: AppContext, { email, code }: VerifyCodeInput): Promise<SignIn> {
    const emailHash = computeKeyedHash(context, 'email', email);
    const codeHash = computeKeyedHash(context, 'code', email, code);

    // A refusal is returned and thrown after the commit, so that the attempt stays counted.
    const result = await withAddressLock(context, emailHash, async (db, now) => {
        const openCodes = await db
            .updateTable('sign_in_codes')
            .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
            .where('email_hash', '=', emailHash)
            .where('voided_at', 'is', null)
            .where('expires_at', '>', now)
            .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
            .returning(['id', 'code_hash', 'attempt_count'])
            .execute();
        if (!openCodes.some((openCode) => timingSafeEqual(openCode.code_hash, codeHash))) {
            const attemptsLeft = Math.max(0, ...openCodes.map((openCode) => MAX_ATTEMPT_COUNT - openCode.attempt_count));
            return createCodeInvalidError(attemptsLeft);
        }
        const openCodeIds = openCodes.map((openCode) => openCode.id);
        await db.updateTable('sign_in_codes').set({ voided_at: now }).where('id', '=', anyOf(openCodeIds)).execute();
        return signInUser(db, email, now);
    });
    if (result instanceof ApiError) throw result;
    return result;
}
