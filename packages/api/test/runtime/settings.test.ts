import { describe, expect, it } from 'vitest';
import { parseServerSettings } from '../../src/config/settings.js';

const VALID_ENVIRONMENT = {
    DATABASE_URL: 'postgres://localhost/whistlebook',
    PUBLIC_URL: 'https://whistlebook.test/',
    AUTH_SECRET: 's'.repeat(32),
    TRUST_PROXY: '1',
    SMTP_URL: 'smtps://user:password@mail.whistlebook.test',
    MAIL_FROM: 'Whistlebook <games@whistlebook.test>',
};

function parseWith(overrides: NodeJS.ProcessEnv) {
    return parseServerSettings({ ...VALID_ENVIRONMENT, ...overrides });
}

describe('parseServerSettings', () => {
    it('defaults to port 4000 and no push gateway', () => {
        const { PORT, PUSH_GATEWAY_URL } = parseWith({ PORT: '', PUSH_GATEWAY_URL: '' });
        expect([PORT, PUSH_GATEWAY_URL]).toEqual([4000, undefined]);
    });

    it('removes the trailing slash of PUBLIC_URL', () => {
        expect(parseWith({}).PUBLIC_URL).toBe('https://whistlebook.test');
    });

    it.each(Object.keys(VALID_ENVIRONMENT))('names %s when it is missing', (name) => {
        expect(() => parseWith({ [name]: undefined })).toThrow(name);
    });

    it.each([
        ['DATABASE_URL', 'mysql://localhost/whistlebook'],
        ['PORT', '70000'],
        ['PUBLIC_URL', 'http://whistlebook.test'],
        ['AUTH_SECRET', 's'.repeat(31)],
        ['TRUST_PROXY', 'my-proxy'],
        ['TLS_CERT_FILE', 'missing.pem'],
        ['SMTP_URL', 'https://user:password@mail.whistlebook.test'],
        ['MAIL_FROM', 'Nobody'],
        ['PUSH_GATEWAY_URL', 'gateway:9'],
    ])('names %s, and not its value, when it is %s', (name, value) => {
        expect(() => parseWith({ [name]: value })).toThrow(new RegExp(`^${name} must `));
        expect(() => parseWith({ [name]: value })).not.toThrow(value);
    });

    it.each(['false', '0'])('does not count TRUST_PROXY=%s as a proxy', (value) => {
        expect(() => parseWith({ TRUST_PROXY: value })).toThrow('Set TLS_CERT_FILE and TLS_KEY_FILE');
    });

    it('refuses a certificate without a key', () => {
        expect(() => parseWith({ TLS_CERT_FILE: 'package.json' })).toThrow('must be set together');
    });

    it('refuses TLS files that are not PEM', () => {
        expect(() => parseWith({ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' })).toThrow('PEM certificate');
    });

    it('trusts only the nearest hop for TRUST_PROXY=true', () => {
        const isTrusted = parseWith({ TRUST_PROXY: 'true' }).TRUST_PROXY;
        expect([isTrusted('192.0.2.1', 0), isTrusted('192.0.2.1', 1)]).toEqual([true, false]);
    });

    it('trusts only the listed subnets', () => {
        const isTrusted = parseWith({ TRUST_PROXY: 'loopback, 192.0.2.0/24' }).TRUST_PROXY;
        expect([isTrusted('192.0.2.1', 0), isTrusted('198.51.100.1', 0)]).toEqual([true, false]);
    });
});
