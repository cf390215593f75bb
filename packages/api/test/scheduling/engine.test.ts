import { beforeEach, describe, expect, it } from 'vitest';
import { findConflicts, reopenConflictingSlots } from '../../src/services/games/conflicts.js';
import { planGameUpdate } from '../../src/services/games/planGame.js';
import { lockPlannedOfficials, savePlans } from '../../src/services/games/savePlans.js';
import { loadGames } from '../../src/services/games/storedGame.js';
import { writeAsMember } from '../../src/services/write/organizationWrite.js';
import { createAcceptedGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createCanceledGame, revokeOfficial } from '../support/payFactories.js';
import { reloadGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function createGameIn(hourCount: number) {
    return createAcceptedGame(server, league, { starts_at: getTimeInHours(server, hourCount) });
}

/** Moves several games in one write and reopens the conflicting slots, as an import does. */
function moveGames(hourCountByGameId: Record<string, number>) {
    const author = { userId: league.assigner.id, organization: league.organization, role: 'assigner' as const };
    return writeAsMember(server.context, author, async (write) => {
        const games = await loadGames(write.db, league.orgId, Object.keys(hourCountByGameId));
        const plans = games.map((game) =>
            planGameUpdate(game, { starts_at: new Date(getTimeInHours(server, hourCountByGameId[game.id])) }, write.now)
        );
        await lockPlannedOfficials(write, plans);
        await savePlans(write, reopenConflictingSlots(plans, await findConflicts(write, plans)));
    });
}

async function getSlotStatuses(games: object[]) {
    const reloadedGames = await Promise.all(games.map((game) => reloadGame(league, game)));
    return reloadedGames.map((game) => game.assignments[0].status);
}

describe('a batch of game plans', () => {
    it('lets two games of one official swap times', async () => {
        const [first, second] = [await createGameIn(48), await createGameIn(72)];
        await moveGames({ [first.id]: 72, [second.id]: 48 });
        expect(await getSlotStatuses([first, second])).toEqual(['pending', 'pending']);
    });

    it('reopens the slot of the game that moved, not of the one that stayed', async () => {
        const [moved, unmoved] = [await createGameIn(48), await createGameIn(72)];
        await moveGames({ [moved.id]: 71, [unmoved.id]: 72 });
        expect(await getSlotStatuses([moved, unmoved])).toEqual(['unfilled', 'accepted']);
    });

    it('reopens only one slot when two games move to the same time', async () => {
        const [first, second] = [await createGameIn(48), await createGameIn(72)];
        await moveGames({ [first.id]: 96, [second.id]: 96 });
        expect(await getSlotStatuses([first, second])).toEqual(['pending', 'unfilled']);
    });

    it('tells the official of a reopened slot which game it was', async () => {
        const moved = await createGameIn(48);
        await createGameIn(72);
        await moveGames({ [moved.id]: 72 });
        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications.at(-1)?.events).toMatchObject([{ type: 'unassigned', previous: { starts_at: moved.starts_at } }]);
    });

    it('reopens the slot of a revoked official when a canceled game is rescheduled', async () => {
        const game = await createCanceledGame(server, league);
        await revokeOfficial(league);
        await moveGames({ [game.id]: 96 });
        expect(await getSlotStatuses([game])).toEqual(['unfilled']);
    });
});
