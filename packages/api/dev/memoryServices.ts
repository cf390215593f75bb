import type { Mailer, MailMessage, PushMessage, PushRecipient, PushResult, PushService } from '../src/context.js';

export class MemoryMailer implements Mailer {
    readonly messages: MailMessage[] = [];

    async send(message: MailMessage): Promise<void> {
        this.messages.push(message);
    }
}

interface RecordedPush extends PushRecipient, PushMessage {}

export class MemoryPushService implements PushService {
    readonly pushes: RecordedPush[] = [];

    async send(recipient: PushRecipient, message: PushMessage): Promise<PushResult> {
        this.pushes.push({ ...recipient, ...message });
        return 'delivered';
    }
}
