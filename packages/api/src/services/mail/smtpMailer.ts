import { createTransport } from 'nodemailer';
import type { Mailer } from '../../context.js';

// A sign-in request waits for its mail, and the app times out after 15 s.
const CONNECT_TIMEOUT_MS = 5000;
const RESPONSE_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
    const transport = createTransport(
        {
            url: smtpUrl,
            requireTLS: true,
            // Each message has its own connection, so a sign-in code never queues behind notifications.
            pool: false,
            dnsTimeout: CONNECT_TIMEOUT_MS,
            connectionTimeout: CONNECT_TIMEOUT_MS,
            greetingTimeout: RESPONSE_TIMEOUT_MS,
            socketTimeout: RESPONSE_TIMEOUT_MS,
        },
        { from, headers: { 'Auto-Submitted': 'auto-generated' } }
    );
    return {
        send: async (message) => {
            await transport.sendMail(message);
        },
    };
}
