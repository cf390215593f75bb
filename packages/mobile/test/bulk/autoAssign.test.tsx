import { screen } from '@testing-library/react-native';
import type { GameDetail } from '../../src/state/api/endpoints.generated';
import { createGame, createLeague, type TestLeague } from '../support/league';
import { getGame } from '../support/pay';
import { pickDateTime, pressControl, renderApp } from '../support/renderApp';

const YEAR = new Date().getFullYear() + 1;
const DATE = `${YEAR}-06-17`;

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
    // Each official is qualified for one role, which makes the proposal predictable.
    await setQualifiedRole(league.official.membershipId, league.referee.id);
    await setQualifiedRole(league.otherOfficial.membershipId, league.scorekeeper.id);
});

function setQualifiedRole(membershipId: string, roleId: string) {
    return league.assigner.send('PATCH', `/memberships/${membershipId}`, { qualified_role_ids: [roleId] });
}

function createOpenGame(roles = [league.referee, league.scorekeeper], date = DATE) {
    return createGame(league, { starts_at: `${date}T16:00:00Z`, slots: roles.map((role) => ({ officiating_role_id: role.id })) });
}

function openAutoAssign() {
    return renderApp({ user: league.assigner, path: `/auto-assign?date=${DATE}` });
}

async function offerSlots(label: string) {
    await pressControl(label);
    await screen.findByText(/^Offered /);
}

async function getCrewUserIds({ id }: GameDetail) {
    const game = await getGame(league, id);
    return game.assignments.map((assignment) => assignment.user_id);
}

async function pickUnqualifiedReferee() {
    await pressControl('Referee: Dana Ortiz. Change');
    await screen.findByText(/Not qualified for this role/);
    await pressControl(/^Marcus Bell/);
    await pressControl('Assign anyway');
}

describe('the proposal', () => {
    it('assigns nobody until it is offered', async () => {
        const game = await createOpenGame();

        await openAutoAssign();

        expect(await screen.findByLabelText('Proposed: 2')).toBeOnTheScreen();
        expect(await getCrewUserIds(game)).toEqual([null, null]);
    });

    it('gives the reason for a slot left open', async () => {
        await createOpenGame([league.referee]);
        await createOpenGame([league.referee]);

        await openAutoAssign();

        expect(await screen.findByText('Nobody is free: 1 on another game')).toBeOnTheScreen();
    });

    it('lists an open slot in crew order', async () => {
        await setQualifiedRole(league.official.membershipId, league.scorekeeper.id);
        await createOpenGame();

        await openAutoAssign();

        const roleTexts = await screen.findAllByText(/^(Referee|Scorekeeper)$/);
        expect(roleTexts.map((text) => text.props.children)).toEqual(['Referee', 'Scorekeeper']);
    });

    it('shows the load of each official', async () => {
        await createOpenGame([league.referee]);
        await createGame(league, { starts_at: `${DATE}T20:00:00Z` });
        await openAutoAssign();

        await pressControl('By official');

        expect(await screen.findByText('1 proposed · 1 already assigned')).toBeOnTheScreen();
    });

    it('covers the chosen date range', async () => {
        await createOpenGame();
        await createOpenGame([league.referee], `${YEAR}-06-18`);
        await openAutoAssign();

        await pressControl(/^Days:/);
        await pickDateTime(/^Through/, `${YEAR}-06-18`);
        await pressControl('Propose crews');

        expect(await screen.findByLabelText('Proposed: 3')).toBeOnTheScreen();
    });
});

describe('offering', () => {
    it('leaves a dropped slot open', async () => {
        const game = await createOpenGame();
        await openAutoAssign();

        await pressControl('Drop Marcus Bell');
        await offerSlots('Offer 1 slot');

        expect(await getCrewUserIds(game)).toEqual([league.official.id, null]);
    });

    it('offers a changed slot to the official picked despite a warning', async () => {
        const game = await createOpenGame([league.referee]);
        await openAutoAssign();

        await pickUnqualifiedReferee();
        await offerSlots('Offer 1 slot');

        expect(await getCrewUserIds(game)).toEqual([league.otherOfficial.id]);
    });

    it('opens the other slot when the picked official is proposed at the same time', async () => {
        const game = await createOpenGame();
        await openAutoAssign();

        await pickUnqualifiedReferee();
        await pressControl('Move here');
        await offerSlots('Offer 1 slot');

        expect(await getCrewUserIds(game)).toEqual([league.otherOfficial.id, null]);
    });
});

describe('after an official blocks the time in between', () => {
    let game: GameDetail;

    beforeEach(async () => {
        game = await createOpenGame();
        await openAutoAssign();
        await screen.findByLabelText('Proposed: 2');
        await league.official.send('POST', '/availability-blocks', { starts_at: game.starts_at, ends_at: game.ends_at });
        await pressControl('Offer 2 slots');
    });

    it('says what changed and assigns nobody', async () => {
        expect(await screen.findByText(/Dana Ortiz has blocked that time/)).toBeOnTheScreen();
        expect(await getCrewUserIds(game)).toEqual([null, null]);
    });

    it('excludes the blocked official from a new proposal', async () => {
        await pressControl('Propose again');

        expect(await screen.findByText('Nobody is free: 1 unavailable')).toBeOnTheScreen();
    });

    it('offers the other slots once the affected one is dropped', async () => {
        await pressControl('Drop 1 slot, keep the rest');
        await offerSlots('Offer 1 slot');

        expect(await getCrewUserIds(game)).toEqual([null, league.otherOfficial.id]);
    });
});
