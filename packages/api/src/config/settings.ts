import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { type ProxyTrust, trustNoProxy } from '../middleware/transport.js';

const DEFAULT_PORT = 4000;
const MIN_SECRET_LENGTH = 32;
const PORT_MESSAGE = 'must be an integer from 0 to 65535';

class SettingsError extends Error {}

/** Wraps `parse` as a zod transform that reports `message` when it throws. */
function createTransform<Output>(parse: (value: string) => Output, message: string) {
    return (value: string, context: z.RefinementCtx): Output => {
        try {
            return parse(value);
        } catch {
            context.addIssue({ code: 'custom', message });
            return z.NEVER;
        }
    };
}

/** `true` means one hop: trusting every hop would let a client choose its own address. */
function parseProxyTrust(value: string): ProxyTrust {
    if (value === 'false' || value === '0') return trustNoProxy;
    const hopCount = value === 'true' ? 1 : Number(value);
    if (Number.isInteger(hopCount) && hopCount > 0) return (_address, hopIndex) => hopIndex < hopCount;
    return proxyAddress.compile(value.split(',').map((subnet) => subnet.trim()));
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
    return z.url({ protocol, error: `must be set to an address such as ${example}` });
}

function removeTrailingSlashes(url: string): string {
    return url.replace(/\/+$/, '');
}

const fileSchema = z.string().transform(createTransform((path) => readFileSync(path), 'must name a readable file'));

const databaseSettingsSchema = z.object({
    DATABASE_URL: z
        .string({ error: 'must be set to an address such as postgres://user:password@host:5432/whistlebook' })
        .regex(/^postgres(ql)?:\/\//),
});

const serverSettingsSchema = databaseSettingsSchema.extend({
    HOST: z.string().optional(),
    PORT: z.coerce.number({ error: PORT_MESSAGE }).int().min(0).max(65_535).default(DEFAULT_PORT),
    PUBLIC_URL: createUrlSchema(/^https$/, 'https://api.example.org').transform(removeTrailingSlashes),
    AUTH_SECRET: z.string({ error: `must be set to at least ${MIN_SECRET_LENGTH} random characters` }).min(MIN_SECRET_LENGTH),
    TLS_CERT_FILE: fileSchema.optional(),
    TLS_KEY_FILE: fileSchema.optional(),
    TRUST_PROXY: z
        .string()
        .transform(
            createTransform(parseProxyTrust, 'must be the number of proxies, or their addresses or subnets separated by commas')
        )
        .default(() => trustNoProxy),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.org'),
    MAIL_FROM: z.string({ error: 'must be set to a sender such as Whistlebook <games@example.org>' }).regex(/^[^\r\n]+@[^\r\n]+$/),
    PUSH_GATEWAY_URL: createUrlSchema(/^https?$/, 'http://localhost:8088')
        .transform(removeTrailingSlashes)
        .optional(),
});

type ServerSettings = z.output<typeof serverSettingsSchema>;

function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
    const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
    const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
    if (result.success) return result.data;
    throw new SettingsError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
}

function checkTransportSettings({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUST_PROXY }: ServerSettings): void {
    if (!cert && !key) {
        if (TRUST_PROXY !== trustNoProxy) return;
        throw new SettingsError('Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUST_PROXY to run behind a TLS proxy');
    }
    if (!cert || !key) throw new SettingsError('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
    try {
        createSecureContext({ cert, key });
    } catch (error) {
        throw new SettingsError('TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key', { cause: error });
    }
}

/** Throws a SettingsError that names each invalid variable and never its value. */
export function parseServerSettings(environment: NodeJS.ProcessEnv): ServerSettings {
    const settings = parseEnvironment(serverSettingsSchema, environment);
    checkTransportSettings(settings);
    return settings;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
    return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}

/** Returns what `parse` reads from the process's environment, or prints the invalid settings and ends the process. */
export function readSettingsOrExit<Settings>(parse: (environment: NodeJS.ProcessEnv) => Settings): Settings {
    try {
        return parse(process.env);
    } catch (error) {
        if (!(error instanceof SettingsError)) throw error;
        console.error(error.message);
        process.exit(1);
    }
}
