import type { MailMessage } from '../../context.js';
import { createMail } from './layout.js';

export function createSignInCodeMail(to: string, code: string): MailMessage {
    return createMail(to, {
        subject: `${code} is your Whistlebook code`,
        heading: 'Your sign-in code',
        blocks: [
            { type: 'paragraph', text: 'Enter this code in the Whistlebook app:' },
            { type: 'code', code },
            { type: 'paragraph', text: 'It works once and expires in 10 minutes. Don’t share it with anyone.' },
        ],
        footer: 'If you didn’t ask for this code, you can ignore this message. Nobody can sign in without it.',
    });
}
