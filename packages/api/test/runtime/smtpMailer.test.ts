import type { SMTPServerOptions } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createMail } from '../../src/services/mail/layout.js';
import { createSignInCodeMail } from '../../src/services/mail/signInCodeMail.js';
import { createSmtpMailer } from '../../src/services/mail/smtpMailer.js';
import { type Certificate, createCertificate } from '../support/loopback.js';
import { SmtpSink } from '../support/smtpSink.js';

const SENDER = 'Whistlebook <games@whistlebook.test>';
const CODE_MAIL = createSignInCodeMail('dana@example.com', '123456');

let certificate: Certificate;

beforeAll(async () => {
    certificate = await createCertificate();
});

afterAll(() => certificate.remove());

async function startSink(options: SMTPServerOptions = {}) {
    const sink = await new SmtpSink({ cert: certificate.cert, key: certificate.key, ...options }).start();
    onTestFinished(() => sink.stop());
    return sink;
}

function createTrustingMailer(sink: SmtpSink, extraQuery = '') {
    return createSmtpMailer(`${sink.url}?tls.ca=${encodeURIComponent(certificate.cert)}${extraQuery}`, SENDER);
}

describe('the SMTP mailer', () => {
    it.each([
        ['smtp://, with STARTTLS', false],
        ['smtps://', true],
    ])('delivers the text and HTML parts over %s', async (_description, secure) => {
        const sink = await startSink({ secure });
        await createTrustingMailer(sink).send(CODE_MAIL);
        expect(sink.mails).toMatchObject([
            {
                isEncrypted: true,
                recipients: ['dana@example.com'],
                from: { name: 'Whistlebook', address: 'games@whistlebook.test' },
                subject: '123456 is your Whistlebook code',
                text: expect.stringContaining('\n123456\n'),
                html: expect.stringContaining('>123456<'),
            },
        ]);
    });

    it('sets Reply-To', async () => {
        const sink = await startSink();
        await createTrustingMailer(sink).send({ ...CODE_MAIL, replyTo: ['alex@example.com', 'sam@example.com'] });
        expect(sink.mails[0].replyTo).toMatchObject([{ address: 'alex@example.com' }, { address: 'sam@example.com' }]);
    });

    it('keeps a line break in a name out of the headers', async () => {
        const sink = await startSink();
        const content = { subject: 'Atlético\r\nBcc: other@example.com', heading: 'Heading', blocks: [], footer: 'Footer' };
        await createTrustingMailer(sink).send(createMail('dana@example.com', content));
        expect(sink.mails).toMatchObject([{ recipients: ['dana@example.com'], subject: 'Atlético Bcc: other@example.com' }]);
    });

    it.each(['', '&ignoreTLS=true&requireTLS=false'])('sends nothing to a server without STARTTLS (query "%s")', async (query) => {
        const sink = await startSink({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
        await expect(createTrustingMailer(sink, query).send(CODE_MAIL)).rejects.toMatchObject({ code: 'ETLS' });
        expect(sink.mails).toEqual([]);
    });

    it('sends nothing to a server whose certificate is not trusted', async () => {
        const sink = await startSink();
        await expect(createSmtpMailer(sink.url, SENDER).send(CODE_MAIL)).rejects.toThrow(/self.signed/);
        expect(sink.mails).toEqual([]);
    });

    it('rejects when the server is down', async () => {
        const sink = await startSink();
        await sink.stop();
        await expect(createTrustingMailer(sink).send(CODE_MAIL)).rejects.toThrow('ECONNREFUSED');
    });
});
