import { DANA } from './accounts.js';
import { DEMO_TIMEZONE, type DemoClient } from './demoClient.js';
import type { Person } from './types.js';

const BLOCKED_DAY_COUNT = 3;
const FIRST_BLOCKED_DAY = 10;

function blockDays(client: DemoClient, official: Person, firstDay: number): Promise<unknown> {
    return client.sendRequest(official, 'post', '/availability-blocks', {
        starts_at: client.clock.getInstant(firstDay, '00:00'),
        ends_at: client.clock.getInstant(firstDay + BLOCKED_DAY_COUNT, '00:00'),
    });
}

/** Blocks a few days for Dana and for each of `officials`, and one morning a week for Dana. */
export async function seedAvailability(client: DemoClient, officials: Person[]): Promise<void> {
    client.clock.setTime(-1, '20:00');
    for (const [index, official] of officials.entries()) await blockDays(client, official, FIRST_BLOCKED_DAY + index);
    await blockDays(client, DANA, 15);
    await client.sendRequest(DANA, 'post', '/availability-blocks', {
        starts_at: client.clock.getInstant(3, '08:00'),
        ends_at: client.clock.getInstant(3, '12:00'),
        weekly: { timezone: DEMO_TIMEZONE },
    });
}
