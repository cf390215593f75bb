import { screen } from '@testing-library/react-native';
import { createEmail } from '../support/league';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { signInWithCode } from '../support/signIn';

it('check 1: a new address without an invite sees "Ask your league for access" and Create organization', async () => {
    await renderApp();

    await signInWithCode(createEmail());

    expect(await screen.findByRole('heading', { name: 'Ask your league for access' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create organization' })).toBeOnTheScreen();
});

it('check 2: a new user creates "Valley Youth Soccer" in USD, and a Referee rate of 4500 shows $45.00', async () => {
    await renderApp();
    await signInWithCode(createEmail());
    await pressControl('Create organization');
    await typeText('Organization name', 'Valley Youth Soccer');
    await pressControl('Create organization');
    await screen.findByRole('heading', { name: 'Rates' });

    await pressControl('Add Referee');
    await typeText('Base rate', '4500');
    await pressControl('Save');

    expect(await screen.findByText('$45.00')).toBeOnTheScreen();
    expect(screen.getByText('Valley Youth Soccer · USD')).toBeOnTheScreen();
});
