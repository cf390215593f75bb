import { screen } from '@testing-library/react-native';
import { createLeague, type TestLeague } from '../support/league';
import { startLossyProxy } from '../support/lossyProxy';
import { createDraft, createIssuedStub, createLine, createWorkedGame, getPastDate, getPastStart, listStubs } from '../support/pay';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
    await createWorkedGame(league);
});

async function openEditor(services = {}) {
    await renderApp({ user: league.assigner, path: `/stub-editor?userId=${league.official.id}`, services });
    await screen.findByRole('button', { name: 'Add fee' });
}

async function addLine(kind: 'Fee' | 'Deduction', label: string, digits: string) {
    await pressControl(`Add ${kind.toLowerCase()}`);
    await typeText(kind, label);
    await typeText('Amount', digits);
}

describe('the stub editor', () => {
    it('pre-fills the games of the official picked from the list', async () => {
        await renderApp({ user: league.assigner, path: '/payroll' });

        await pressControl('Generate stub');
        await pressControl(new RegExp(league.official.email));

        expect(await screen.findByLabelText('Net pay: $45.00')).toBeOnTheScreen();
    });

    it('updates the totals while a line is typed', async () => {
        await openEditor();

        await addLine('Deduction', 'Dues', '500');

        expect(await screen.findByLabelText('Net pay: $40.00')).toBeOnTheScreen();
        expect(screen.getByLabelText('Deductions: −$5.00')).toBeOnTheScreen();
    });

    it('saves a draft without issuing it', async () => {
        await openEditor();
        await addLine('Fee', 'Travel', '1000');

        await pressControl('Save draft');

        await screen.findByText('Draft saved.');
        expect(await listStubs(league, 'draft')).toMatchObject([{ net_cents: 5500 }]);
    });

    it('refuses a line without a label and an amount', async () => {
        await openEditor();
        await pressControl('Add fee');

        await pressControl('Save draft');

        expect(await screen.findByText('Say what it is for.')).toBeOnTheScreen();
        expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
        expect(await listStubs(league, 'draft')).toEqual([]);
    });

    it('refuses to issue a negative net and keeps the form', async () => {
        await openEditor();
        await addLine('Deduction', 'Uniform', '9000');

        await pressControl('Issue');

        expect(await screen.findByText(/^Deductions are more than the pay/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Uniform')).toBeOnTheScreen();
        expect(await listStubs(league, 'issued')).toEqual([]);
    });

    async function startPeriodAfterEarlierGame() {
        await createWorkedGame(league, { starts_at: getPastStart(9) });
        await openEditor();
        await pickDateTime(/^From/, getPastDate(5));
        await screen.findByText('1 unpaid game before this period: $45.00');
    }

    it('omits an unpaid game before the period, with a warning', async () => {
        await startPeriodAfterEarlierGame();

        expect(screen.getByLabelText('Net pay: $45.00')).toBeOnTheScreen();
    });

    it('includes an unpaid game before the period on request', async () => {
        await startPeriodAfterEarlierGame();

        await pressControl('Include');

        expect(await screen.findByLabelText('Net pay: $90.00')).toBeOnTheScreen();
    });

    it('keeps a game left off when the period changes', async () => {
        await startPeriodAfterEarlierGame();
        await pressControl(/^Leave off/);

        await pressControl('Include');

        expect(await screen.findByLabelText('Net pay: $45.00')).toBeOnTheScreen();
    });

    it('warns of a game that was left off', async () => {
        await openEditor();

        await pressControl(/^Leave off/);

        expect(await screen.findByText('1 unpaid game not on this stub: $45.00')).toBeOnTheScreen();
    });

    it('restores a game that was left off on request', async () => {
        await openEditor();
        await pressControl(/^Leave off/);

        await pressControl(/^Add$/);

        expect(await screen.findByLabelText('Net pay: $45.00')).toBeOnTheScreen();
    });

    it('deletes a draft after confirmation', async () => {
        await createDraft(league);
        await openEditor();

        await pressControl('Delete draft');
        await pressControl('Delete');

        await screen.findByText('Draft deleted.');
        expect(await listStubs(league, 'draft')).toEqual([]);
    });

    async function saveAfterOtherAssigner() {
        const draft = await createDraft(league);
        await openEditor();
        await addLine('Fee', 'Travel', '1000');
        await league.assigner.send('PUT', `/stubs/${draft.id}`, { ...draft, lines: [createLine('fee', 'Clinic', 700)] });
        await pressControl('Save draft');
        await screen.findByText(/^This draft has changed/);
    }

    it('refuses to overwrite a draft that changed elsewhere', async () => {
        await saveAfterOtherAssigner();

        expect(screen.getByDisplayValue('Travel')).toBeOnTheScreen();
        expect(await listStubs(league, 'draft')).toMatchObject([{ net_cents: 700 }]);
    });

    it('reloads a draft that changed elsewhere on request', async () => {
        await saveAfterOtherAssigner();

        await pressControl('Reload');

        expect(await screen.findByDisplayValue('Clinic')).toBeOnTheScreen();
    });

    it('stores a draft again that was deleted elsewhere', async () => {
        const draft = await createDraft(league);
        await openEditor();
        await league.assigner.send('DELETE', `/stubs/${draft.id}`);

        await pressControl('Save draft');
        await screen.findByText(/^This draft was deleted elsewhere/);
        await pressControl('Save draft');

        await screen.findByText('Draft saved.');
        expect(await listStubs(league, 'draft')).toMatchObject([{ net_cents: 4500 }]);
    });

    it('refuses a game that another stub has paid since the editor opened', async () => {
        await openEditor();
        await createIssuedStub(league);

        await pressControl('Issue');
        await pressControl('Issue stub');

        expect(await screen.findByText('“U16 Boys” is already on an issued stub.')).toBeOnTheScreen();
        expect(await listStubs(league, 'issued')).toHaveLength(1);
    });

    it('puts the correction of an issued stub on a new stub', async () => {
        const stub = await createIssuedStub(league);
        await renderApp({ user: league.assigner, path: `/stub/${stub.id}` });

        await pressControl('New stub');
        await addLine('Fee', 'Missed travel', '1200');
        await pressControl('Issue');
        await pressControl('Issue stub');

        await screen.findByText('Stub issued to Dana Ortiz.');
        expect(await listStubs(league, 'issued')).toMatchObject([{ net_cents: 1200 }, { net_cents: 4500 }]);
    });

    it('stores one draft with the current lines when Retry follows a lost response', async () => {
        await openEditor({ apiUrl: await startLossyProxy('/stubs') });
        await addLine('Fee', 'Travel', '1000');
        await pressControl('Save draft');
        await screen.findByRole('button', { name: 'Retry' });
        await typeText('Amount', '2000');

        await pressControl('Retry');

        await screen.findByText('Draft saved.');
        expect(await listStubs(league, 'draft')).toMatchObject([{ net_cents: 6500 }]);
    });

    it('issues one stub when Retry follows a lost response', async () => {
        await openEditor({ apiUrl: await startLossyProxy('/issue') });
        await pressControl('Issue');
        await pressControl('Issue stub');

        await pressControl('Retry');
        await pressControl('Issue stub');

        expect(await screen.findByText('This stub has already been issued.')).toBeOnTheScreen();
        expect(await listStubs(league, 'issued')).toHaveLength(1);
    });

    it('asks before discarding a typed line', async () => {
        await openEditor();
        await addLine('Fee', 'Travel', '1000');

        await pressControl('Close');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});
