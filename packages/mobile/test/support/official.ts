import type { GameDetail } from '../../src/state/api/endpoints.generated';
import type { TestLeague } from './league';
import { renderApp } from './renderApp';

/** Opens the detail of the game's first slot as `league.official`. */
export function renderAssignment(league: TestLeague, game: GameDetail) {
    return renderApp({ user: league.official, path: `/assignment/${game.assignments[0].id}` });
}

/** The game's first slot as the server has it now. */
export async function getFirstSlot(league: TestLeague, game: GameDetail) {
    const { assignments } = await league.assigner.send<GameDetail>('GET', `/games/${game.id}`);
    return assignments[0];
}

export function updateGame(league: TestLeague, game: GameDetail, values) {
    const slots = game.assignments.map(({ id, officiating_role_id, user_id }) => ({
        assignment_id: id,
        officiating_role_id,
        user_id,
    }));
    return league.assigner.send<GameDetail>('PUT', `/games/${game.id}`, { ...game, slots, ...values });
}

export function setRefereeRate(league: TestLeague, rateCents: number) {
    return league.assigner.send('PUT', `/officiating-roles/${league.referee.id}`, { name: 'Referee', base_rate_cents: rateCents });
}
