import pg from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { openAuthenticatedSocket } from './eventSocket.js';
import { buildGameBody, getTimeInHours, type TestLeague, type TestUser } from './factories.js';
import { GatewayMock, respondWithSuccess } from './gatewayMock.js';
import { discardQueuedJobs } from './jobs.js';
import { type Certificate, createCertificate, LOOPBACK } from './loopback.js';
import { ProductionProcess } from './serverProcess.js';
import { SmtpSink } from './smtpSink.js';
import { TcpProxy } from './tcpProxy.js';
import { setUpTestServer, type TestServer } from './testServer.js';

/** Processes of the production entry, with TLS, SMTP, a push gateway and a proxy in front of PostgreSQL, all on loopback. */
class Deployment {
    certificate!: Certificate;
    smtp!: SmtpSink;
    gateway!: GatewayMock;
    databaseProxy!: TcpProxy;
    readonly processes: ProductionProcess[] = [];
    private readonly spawnedProcesses: ProductionProcess[] = [];

    /** `fixtures` shares the database and runs no jobs. It serves the factories and direct queries. */
    constructor(readonly fixtures: TestServer) {}

    async start() {
        this.certificate = await createCertificate();
        this.smtp = await new SmtpSink({ cert: this.certificate.cert, key: this.certificate.key }).start();
        this.gateway = await new GatewayMock().start();
        const { host, port } = new pg.Client(this.fixtures.database.url);
        this.databaseProxy = await new TcpProxy(
            host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
        ).start();
    }

    async stop() {
        await Promise.all(this.spawnedProcesses.map((serverProcess) => serverProcess.sendSignal('SIGKILL')));
        this.databaseProxy.stop();
        this.gateway.stop();
        await this.smtp.stop();
        await this.certificate.remove();
    }

    /** Undoes the faults of the previous test and replaces the processes that it ended. */
    async reset(processCount: number) {
        this.fixtures.clock.setTime(new Date());
        await discardQueuedJobs(this.fixtures);
        this.databaseProxy.reconnect();
        this.smtp.isRefusing = false;
        this.smtp.releaseMails();
        this.gateway.respond = respondWithSuccess;
        for (let index = 0; index < processCount; index++) {
            if (!this.processes[index]?.isRunning) this.processes[index] = this.spawnProcess();
        }
        await Promise.all(this.processes.map((serverProcess) => serverProcess.waitUntilListening()));
    }

    spawnProcess(overrides: NodeJS.ProcessEnv = {}) {
        const databaseUrl = new URL(this.fixtures.database.url);
        databaseUrl.searchParams.set('host', LOOPBACK);
        databaseUrl.searchParams.set('port', String(this.databaseProxy.port));
        const settings = {
            DATABASE_URL: databaseUrl.toString(),
            PUBLIC_URL: 'https://whistlebook.test',
            AUTH_SECRET: this.fixtures.context.authSecret,
            TLS_CERT_FILE: this.certificate.certFile,
            TLS_KEY_FILE: this.certificate.keyFile,
            TRUST_PROXY: '',
            SMTP_URL: this.smtp.url,
            MAIL_FROM: 'Whistlebook <games@whistlebook.test>',
            PUSH_GATEWAY_URL: this.gateway.url,
            NODE_EXTRA_CA_CERTS: this.certificate.certFile,
            ...overrides,
        };
        const serverProcess = new ProductionProcess(settings, this.certificate.cert);
        this.spawnedProcesses.push(serverProcess);
        return serverProcess;
    }

    /** Saves a game for `league.official`. Games with different indexes do not overlap. */
    saveGame(serverProcess: ProductionProcess, league: TestLeague, gameIndex = 0, values = {}) {
        const startsAt = getTimeInHours(this.fixtures, 72 + 2 * gameIndex);
        const body = buildGameBody(this.fixtures, league, { starts_at: startsAt, ...values });
        return serverProcess.createClient(league.assigner).post('/games').send(body);
    }

    openSocket(serverProcess: ProductionProcess, user: TestUser) {
        return openAuthenticatedSocket(serverProcess.url, user.token, { ca: this.certificate.cert });
    }
}

export function setUpDeployment(processCount: number) {
    const deployment = new Deployment(setUpTestServer());
    beforeAll(() => deployment.start());
    beforeEach(() => deployment.reset(processCount));
    afterAll(() => deployment.stop());
    return deployment;
}
