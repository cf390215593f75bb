import { screen } from '@testing-library/react-native';
import type { GamePage } from '../../src/state/api/endpoints.generated';
import { addToDate, getLocalDate, toInstant } from '../../src/utils/time';
import { type TestLeague, TIMEZONE } from './league';
import { pressControl, renderApp } from './renderApp';

export function getFutureDate(dayCount: number) {
    return addToDate(getLocalDate(Date.now(), TIMEZONE), dayCount, 'day');
}

export function getFutureStart(dayCount: number, time = '10:00') {
    return toInstant({ date: getFutureDate(dayCount), time }, TIMEZONE);
}

export function createRefereeSlot(league: TestLeague, userId: string | null = null) {
    return { officiating_role_id: league.referee.id, user_id: userId };
}

export async function listGames(league: TestLeague) {
    const page = await league.assigner.send<GamePage>('GET', `/games?org_id=${league.orgId}`);
    return page.items;
}

export async function renderEditor(league: TestLeague, game: { id: string }) {
    await renderApp({ user: league.assigner, path: `/game/${game.id}/edit` });
    await screen.findByLabelText('League or event');
}

export async function addSlot(roleName: string, officialName: string) {
    await pressControl('Add slot');
    await pressControl(roleName);
    await pressControl(officialName);
}

export async function saveGame() {
    await pressControl(/^Save (game|and notify)$/);
    await screen.findByText('Game saved.');
}
