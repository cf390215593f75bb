import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listenOnLoopback, LOOPBACK } from './loopback.js';

const USERNAME = 'whistlebook';
export const SMTP_PASSWORD = 'smtp-password-value';

interface ReceivedMail extends Email {
    recipients: string[];
    isEncrypted: boolean;
}

/** A real SMTP server on loopback that records what it accepts. */
export class SmtpSink {
    readonly mails: ReceivedMail[] = [];
    /** Refuses every recipient, quoting the address as real servers do. */
    isRefusing = false;
    url = '';
    private heldAcknowledgements: (() => void)[] = [];
    private shouldHold: (mail: ReceivedMail) => boolean = () => false;
    private readonly server: SMTPServer;

    constructor(private readonly options: SMTPServerOptions) {
        this.server = new SMTPServer({
            disableReverseLookup: true,
            closeTimeout: 1,
            ...options,
            onAuth: ({ username, password }, _session, callback) => {
                callback(password === SMTP_PASSWORD ? null : new Error('Wrong password'), { user: username });
            },
            onRcptTo: ({ address }, _session, callback) => {
                callback(this.isRefusing ? Object.assign(new Error(`<${address}> try later`), { responseCode: 451 }) : null);
            },
            onData: async (stream, session, callback) => {
                const recipients = session.envelope.rcptTo.map(({ address }) => address);
                // The stream fails if the client is killed in the middle of the message.
                const content = await buffer(stream).catch(() => null);
                if (!content) return;
                const mail = { ...(await PostalMime.parse(content)), recipients, isEncrypted: session.secure };
                if (this.shouldHold(mail)) this.heldAcknowledgements.push(callback);
                else {
                    this.mails.push(mail);
                    callback();
                }
            },
        });
        // The tests kill clients in the middle of a session.
        this.server.on('error', () => undefined);
    }

    get heldCount() {
        return this.heldAcknowledgements.length;
    }

    async start() {
        const port = await listenOnLoopback(this.server.server);
        this.url = `${this.options.secure ? 'smtps' : 'smtp'}://${USERNAME}:${SMTP_PASSWORD}@${LOOPBACK}:${port}`;
        return this;
    }

    stop() {
        return new Promise<void>((resolve) => this.server.close(resolve));
    }

    /** Keeps the senders of matching mails waiting until releaseMails(). Such mails are not recorded. */
    holdMails(shouldHold: (mail: ReceivedMail) => boolean = () => true) {
        this.shouldHold = shouldHold;
    }

    releaseMails() {
        this.shouldHold = () => false;
        for (const acknowledge of this.heldAcknowledgements.splice(0)) acknowledge();
    }

    getMails(address: string) {
        return this.mails.filter((mail) => mail.recipients.includes(address));
    }
}
