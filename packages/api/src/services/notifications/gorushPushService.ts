import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushMessage, PushRecipient, PushResult, PushService } from '../../context.js';

const IOS_BUNDLE_ID = 'com.whistlebook.app';
const ANDROID_CHANNEL_ID = 'default';
const DEFAULT_TIMEOUT_MS = 10_000;
// BadDeviceToken is left out: it also results from a gateway that uses the wrong APNs environment.
const INVALID_TOKEN_ERROR =
    /Unregistered|ExpiredToken|NotRegistered|registration-token-not-registered|Requested entity was not found/i;

const gatewayResponseSchema = z.object({
    counts: z.number(),
    logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

function createGatewayNotification({ token, platform }: PushRecipient, { title, body, target }: PushMessage): object {
    // expo-notifications exposes only the `body` key of the payload to the app.
    const common = { tokens: [token], title, message: body, sound: 'default', priority: 'high', data: { body: target } };
    if (platform === 'ios') return { ...common, platform: 1, topic: IOS_BUNDLE_ID };
    // On Android, `topic` would mean a broadcast.
    return { ...common, platform: 2, android: { notification: { channel_id: ANDROID_CHANNEL_ID } } };
}

/** The gateway answers 200 even when delivery fails, and leaves a disabled platform out of `counts`. */
function getPushResult({ counts, logs }: z.output<typeof gatewayResponseSchema>): PushResult {
    const failure = logs?.find((entry) => entry.type === 'failed-push');
    if (failure) return INVALID_TOKEN_ERROR.test(failure.error) ? 'token_invalid' : 'failed';
    return counts > 0 ? 'delivered' : 'failed';
}

/** Sends through a gateway with Gorush's HTTP format. It must run with `core.sync: true` to report failures. */
export function createGorushPushService(gatewayUrl: string, logger: Logger, timeoutMs = DEFAULT_TIMEOUT_MS): PushService {
    return {
        send: async (recipient, message) => {
            try {
                const response = await fetch(`${gatewayUrl}/api/push`, {
                    method: 'POST',
                    headers: { 'Content-Type': 'application/json' },
                    body: JSON.stringify({ notifications: [createGatewayNotification(recipient, message)] }),
                    redirect: 'error',
                    signal: AbortSignal.timeout(timeoutMs),
                });
                const responseText = await response.text();
                const result = response.ok ? getPushResult(gatewayResponseSchema.parse(JSON.parse(responseText))) : 'failed';
                if (result === 'failed') logger.warn({ status: response.status, platform: recipient.platform }, 'Push was refused');
                return result;
            } catch (error) {
                logger.warn({ err: error }, 'Push gateway request failed');
                return 'failed';
            }
        },
    };
}
