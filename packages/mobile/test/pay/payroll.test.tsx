import { screen, waitFor } from '@testing-library/react-native';
import { createGame, createLeague, type TestLeague } from '../support/league';
import {
    createDraft,
    createIssuedStub,
    createLine,
    createPastGame,
    createWorkedGame,
    getGame,
    getPastDate,
    getPastStart,
    listStubs,
} from '../support/pay';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

function openScreen(path: string) {
    return renderApp({ user: league.assigner, path });
}

describe('completion', () => {
    it('stores an unticked official as not worked when the day is completed', async () => {
        const workedGame = await createPastGame(league);
        const missedGame = await createPastGame(league, { official: league.otherOfficial });
        await openScreen('/completion');

        await pressControl(/Marcus Bell/, 'checkbox');
        await pressControl('Complete all 2 games');
        await pressControl('Complete all');

        await screen.findByText('All games are complete');
        expect((await getGame(league, workedGame.id)).assignments).toMatchObject([{ worked: true }]);
        expect((await getGame(league, missedGame.id)).assignments).toMatchObject([{ worked: false }]);
    });

    it('records a substitute as worked and pending', async () => {
        const game = await createPastGame(league);
        await openScreen('/completion');

        await pressControl('Swap in a substitute for Dana Ortiz');
        await pressControl(/Marcus Bell/);
        await pressControl('Mark complete');

        await screen.findByText('1 game marked complete. 1 official is asked to confirm.');
        const { assignments } = await getGame(league, game.id);
        expect(assignments).toMatchObject([{ user_id: league.otherOfficial.id, status: 'pending', worked: true }]);
    });

    it('corrects a completion', async () => {
        const game = await createWorkedGame(league);
        await openScreen(`/game/${game.id}/complete`);

        await pressControl(/Dana Ortiz/, 'checkbox');
        await pressControl('Save correction');

        await screen.findByText('Correction saved');
        expect((await getGame(league, game.id)).assignments).toMatchObject([{ worked: false }]);
    });

    it('completes all 269 games of a day and leaves other days alone', async () => {
        const values = { starts_at: getPastStart(3), slots: [] };
        await Promise.all(Array.from({ length: 269 }, () => createGame(league, values)));
        const laterGame = await createPastGame(league);
        await openScreen('/completion');

        await pressControl('Complete all 269 games');
        await pressControl('Complete all');

        expect(await screen.findByText('269 games marked complete')).toBeOnTheScreen();
        expect(await getGame(league, laterGame.id)).toMatchObject({ status: 'scheduled' });
    });

    it('leads to Payroll when no game needs completion', async () => {
        await openScreen('/completion');

        await pressControl('Go to Payroll');

        expect(await screen.findByText('Nobody is owed pay')).toBeOnTheScreen();
    });

    it('offers no checkbox for a slot on an issued stub', async () => {
        const game = await createWorkedGame(league);
        await createIssuedStub(league);

        await openScreen(`/game/${game.id}/complete`);

        expect(await screen.findByText('Paid')).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox')).toBeNull();
    });
});

describe('Payroll', () => {
    it('makes a game payable when the assigner confirms for the official', async () => {
        await createWorkedGame(league, { isAccepted: false });
        await openScreen('/payroll');

        await pressControl('See who');
        await pressControl('Confirm');

        expect(await screen.findByLabelText('Owed to 1 official: $45.00')).toBeOnTheScreen();
    });

    it('leaves out games after the end of the period', async () => {
        await createWorkedGame(league);
        await createWorkedGame(league, { starts_at: getPastStart(9) });
        await openScreen('/payroll');
        await screen.findByLabelText('Owed to 1 official: $90.00');

        await pressControl(/^Period/);
        await pickDateTime(/^Or pick the last day/, getPastDate(5));

        expect(await screen.findByLabelText('Owed to 1 official: $45.00')).toBeOnTheScreen();
    });
});

describe('with two officials who are owed pay', () => {
    beforeEach(async () => {
        await createWorkedGame(league);
        await createWorkedGame(league, { official: league.otherOfficial });
    });

    it('issues every stub in one pay run', async () => {
        await openScreen('/payroll');

        await pressControl('Review all 2');
        await pressControl('Issue 2 stubs');
        await pressControl('Issue');

        expect(await screen.findByLabelText('2 stubs issued: $90.00')).toBeOnTheScreen();
        expect(await listStubs(league, 'issued')).toHaveLength(2);
    });

    it('lists the stub that the pay run did not issue, with the reason', async () => {
        await createDraft(league, [createLine('deduction', 'Uniform', 9000)]);
        await openScreen('/payroll');

        await pressControl('Review all 2');
        await pressControl('Issue 1 stub');
        await pressControl('Issue');

        await screen.findByRole('heading', { name: 'Not issued' });
        expect(screen.getByRole('button', { name: /Deductions are more than the pay/ })).toHaveTextContent(/Dana Ortiz/);
        expect(await listStubs(league, 'issued')).toMatchObject([{ official_name: 'Marcus Bell' }]);
    });

    it('does not issue a draft that changed after the review', async () => {
        const draft = await createDraft(league);
        await openScreen('/pay-run');
        await pressControl('Issue 1 stub');
        await league.assigner.send('PUT', `/stubs/${draft.id}`, { ...draft, lines: [createLine('fee', 'Clinic', 700)] });

        await pressControl('Issue');

        expect(await screen.findByText(/^This draft has changed/)).toBeOnTheScreen();
        expect(await listStubs(league, 'issued')).toEqual([]);
    });

    it('searches the issued stubs by official', async () => {
        await createIssuedStub(league);
        await createIssuedStub(league, [], league.otherOfficial);
        await openScreen('/issued-stubs');
        await screen.findByText('Dana Ortiz');

        await typeText('Search by official', 'marcus');

        await waitFor(() => expect(screen.queryByText('Dana Ortiz')).toBeNull());
        expect(screen.getByText('Marcus Bell')).toBeOnTheScreen();
    });

    it.each([
        ['Share stubs CSV', /^pay-stubs-.+-to-.+\.csv$/],
        ['Share totals CSV', /^pay-totals-\d{4}\.csv$/],
    ])('passes the file to the share sheet on %s', async (buttonLabel, fileNamePattern) => {
        await createIssuedStub(league);
        const { services } = await openScreen('/payroll-export');

        await pressControl(buttonLabel);

        await waitFor(() => expect(services.files.shareCsv).toHaveBeenCalled());
        const [fileName, content] = services.files.shareCsv.mock.calls[0];
        expect(fileName).toMatch(fileNamePattern);
        expect(Buffer.from(content).toString()).toMatch(/Dana Ortiz.*45\.00/);
    });
});
