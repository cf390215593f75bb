import { once } from 'node:events';
import { createServer } from 'node:http';
import { sql } from 'kysely';
import { createApp } from '../../src/app.js';
import type { AppContext } from '../../src/context.js';
import { toZonedTime } from '../../src/utils/time.js';
import { plainHttpPolicy } from '../plainHttp.js';
import { SAM } from './accounts.js';
import { DEMO_TIMEZONE, DemoClient, DemoClock } from './demoClient.js';
import { METRO_BASKETBALL } from './metroBasketball.js';
import { seedAvailability } from './seedAvailability.js';
import { seedGames } from './seedGames.js';
import { seedOrganization } from './seedOrganization.js';
import { createDraftStub, seedStubs } from './seedStubs.js';
import { describeValleySoccer } from './valleySoccer.js';

async function seedOrganizations(client: DemoClient, currentHour: number): Promise<void> {
    const valleySoccer = await seedOrganization(client, describeValleySoccer(currentHour));
    const metroBasketball = await seedOrganization(client, METRO_BASKETBALL);
    for (const organization of [valleySoccer, metroBasketball]) {
        await seedGames(client, organization);
        await seedStubs(client, organization);
    }
    await seedAvailability(client, valleySoccer.rotatingOfficials.slice(0, 4));
    await createDraftStub(client, valleySoccer, SAM, {
        startDay: -6,
        endDay: -1,
        extraLines: [{ kind: 'fee', label: 'Travel', amount_cents: 1200 }],
    });
}

/** Adds the demo organizations through the real routes, unless the database has an organization. Call it before jobs run. */
export async function seedDemoData(baseContext: AppContext): Promise<void> {
    const { db } = baseContext;
    const organization = await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst();
    if (organization) return;

    const realNow = baseContext.clock.now();
    const clock = new DemoClock(realNow);
    const context = { ...baseContext, clock };
    const httpServer = createServer(createApp(context, plainHttpPolicy));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    try {
        await seedOrganizations(new DemoClient(context, httpServer, clock), toZonedTime(realNow, DEMO_TIMEZONE).hour);
    } finally {
        httpServer.close();
    }
    // Discards the notifications and invites that the requests queued.
    await sql`SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`.execute(db);
}
