import type { GameDetail } from '../../src/schemas/game.schema.js';
import type { DemoClient } from './demoClient.js';
import type { SeededOrganization } from './seedOrganization.js';
import { ACCEPTED } from './slots.js';
import type { DemoGame, DemoSlot } from './types.js';

const FIRST_GAME_NUMBER = 101;
const OFFER_LEAD_DAY_COUNT = 7;

interface CrewSlot extends DemoSlot {
    roleId: string | undefined;
}

function getRotatingItem<Item>(items: Item[], index: number): Item | undefined {
    return items[index % items.length];
}

/** Gives the slots to the rotating officials in turn, so that nobody has two games on one day. */
function createCrewBuilder({ rotatingOfficials, roleIdByName }: SeededOrganization): (game: DemoGame) => CrewSlot[] {
    let rotationIndex = 0;
    return (game) =>
        game.league.crew.map((roleName, slotIndex) => {
            const slot = { ...(game.slots?.[slotIndex] ?? ACCEPTED), roleId: roleIdByName.get(roleName) };
            if (slot.official || slot.state === 'unfilled') return slot;
            return { ...slot, official: getRotatingItem(rotatingOfficials, rotationIndex++) };
        });
}

async function createGame(
    client: DemoClient,
    organization: SeededOrganization,
    { day, time, league, venue, notes }: DemoGame,
    gameIndex: number,
    crew: CrewSlot[]
): Promise<GameDetail> {
    const slots = [];
    for (const { roleId, official } of crew) {
        slots.push({ officiating_role_id: roleId, user_id: official ? await client.getUserId(official) : null });
    }
    return client.sendRequest(organization.owner, 'post', '/games', {
        org_id: organization.id,
        starts_at: client.clock.getInstant(day, time),
        duration_min: league.durationMin,
        league_event: league.name,
        home_team: getRotatingItem(league.teams, gameIndex),
        away_team: getRotatingItem(league.teams, gameIndex + 1),
        game_number: String(FIRST_GAME_NUMBER + gameIndex),
        venue_name: venue.name,
        venue_address: venue.address,
        playing_field_name: getRotatingItem(venue.fields, gameIndex),
        notes,
        slots,
    });
}

async function answerAssignments(client: DemoClient, game: GameDetail, crew: CrewSlot[]): Promise<void> {
    for (const assignment of game.assignments) {
        const slot = crew[assignment.slot_index];
        if (!slot?.official) continue;
        const path = `/assignments/${assignment.id}`;
        if (slot.state === 'accepted') await client.sendRequest(slot.official, 'post', `${path}/accept`);
        if (slot.state === 'declined')
            await client.sendRequest(slot.official, 'post', `${path}/decline`, { reason: slot.declineReason });
    }
}

async function closeGame(
    client: DemoClient,
    { owner }: SeededOrganization,
    description: DemoGame,
    game: GameDetail
): Promise<void> {
    const { day, cancellationFeePercent, needsCompletion } = description;
    if (cancellationFeePercent !== undefined) {
        await client.sendRequest(owner, 'post', `/games/${game.id}/cancel`, { fee_percent: cancellationFeePercent });
    } else if (day < 0 && !needsCompletion) {
        client.clock.setTime(day, '22:00');
        const workedIds = game.assignments.map((assignment) => assignment.id);
        await client.sendRequest(owner, 'post', `/games/${game.id}/complete`, { worked_assignment_ids: workedIds });
    }
}

export async function seedGames(client: DemoClient, organization: SeededOrganization): Promise<void> {
    const buildCrew = createCrewBuilder(organization);
    for (const [gameIndex, description] of organization.games.entries()) {
        const crew = buildCrew(description);
        const offerDay = Math.min(description.day - OFFER_LEAD_DAY_COUNT, -1);
        client.clock.setTime(offerDay, '09:00');
        const game = await createGame(client, organization, description, gameIndex, crew);
        client.clock.setTime(offerDay, '12:30');
        await answerAssignments(client, game, crew);
        await closeGame(client, organization, description, game);
    }
}
