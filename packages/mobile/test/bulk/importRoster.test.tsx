import { screen } from '@testing-library/react-native';
import type { Membership } from '../../src/state/api/endpoints.generated';
import { createLeague, type TestLeague } from '../support/league';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { createCsvFile, pickFile } from '../support/spreadsheets';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

async function previewText(text: string) {
    await renderApp({ user: league.assigner, path: '/import-roster' });
    await typeText('E-mail addresses', text);
    await pressControl('Preview invites');
}

async function confirmInvites(label: string) {
    await pressControl(label);
    await screen.findByText(/^\d+ officials? invited$/);
}

async function listInvitedEmails() {
    const { items } = await league.assigner.send<{ items: Membership[] }>('GET', `/memberships?org_id=${league.orgId}`);
    return items
        .filter(({ status }) => status === 'invited')
        .map(({ invited_email }) => invited_email)
        .sort();
}

function createAddressList(addressCount: number) {
    return Array.from({ length: addressCount }, (_, index) => `official${index}@example.com`).join('\n');
}

it('invites the pasted addresses', async () => {
    await previewText('ana@example.com, Ben Cho <ben@example.com>');

    await confirmInvites('Invite 2 officials');

    expect(await listInvitedEmails()).toEqual(['ana@example.com', 'ben@example.com']);
});

it('invites the officials of a roster file', async () => {
    const { services } = await renderApp({ user: league.assigner, path: '/import-roster' });
    await pickFile(services, createCsvFile(['Name,Email', 'Ana Peña,ana@example.com']));

    await confirmInvites('Invite 1 official');

    expect(await listInvitedEmails()).toEqual(['ana@example.com']);
});

it('does not invite an unticked official', async () => {
    await previewText('ana@example.com\nben@example.com');

    await pressControl(/ben@example.com/, 'checkbox');
    await confirmInvites('Invite 1 official, skip 1');

    expect(await listInvitedEmails()).toEqual(['ana@example.com']);
});

it('flags a second name at one address', async () => {
    await previewText('Ana Peña <pena@example.com>\nLuis Peña <pena@example.com>');

    expect(await screen.findByText('Ana Peña has this address too. Each official needs their own.')).toBeOnTheScreen();
});

it('names a pasted address with a problem without a row number', async () => {
    await previewText('ana@example.com, ben@example');

    expect(await screen.findByText('ben@example')).toBeOnTheScreen();
});

it('keeps the pasted text when the assigner goes back to edit it', async () => {
    await previewText('ana@example');

    await pressControl('Edit the list');

    expect(await screen.findByDisplayValue('ana@example')).toBeOnTheScreen();
});

it('warns and disables the confirmation when the list exceeds the daily limit', async () => {
    await previewText(createAddressList(1001));

    // Setting up the league used two of the day's 1,000 invites.
    expect(await screen.findByText(/You can send 998 more invites today, and this list has 3 too many/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite 1,001 officials' })).toBeDisabled();
});

it('unticks the addresses over the daily limit in one tap', async () => {
    await previewText(createAddressList(1001));

    await pressControl('Untick them');

    expect(await screen.findByRole('button', { name: 'Invite 998 officials, skip 3' })).toBeEnabled();
});
