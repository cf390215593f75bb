import { screen, waitFor } from '@testing-library/react-native';
import { createLeague, type TestLeague } from '../support/league';
import { createDraft, createIssuedStub, createLine, createWorkedGame, getPastDate, getPastStart, listStubs } from '../support/pay';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

function openScreen(path: string) {
    return renderApp({ user: league.assigner, path });
}

describe('Payroll', () => {
    it('makes a game payable when the assigner confirms for the official', async () => {
        await createWorkedGame(league, { isAccepted: false });
        await openScreen('/payroll');

        await pressControl('See who');
        await pressControl('Confirm');

        expect(await screen.findByLabelText('Owed to 1 official: $45.00')).toBeOnTheScreen();
    });

    it('excludes games after the end of the period', async () => {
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

        await pressControl('Start pay run');
        await pressControl('Issue 2 stubs');
        await pressControl('Issue');

        expect(await screen.findByLabelText('2 stubs issued: $90.00')).toBeOnTheScreen();
        expect(await listStubs(league, 'issued')).toHaveLength(2);
    });

    it('lists the stub that the pay run did not issue, with the reason', async () => {
        await createDraft(league, [createLine('deduction', 'Uniform', 9000)]);
        await openScreen('/payroll');

        await pressControl('Start pay run');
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
