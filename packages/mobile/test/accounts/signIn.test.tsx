import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createEmail, createLeague } from '../support/league';
import { respondWithError, startMockServer } from '../support/mockServer';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { getMailedCodes, requestCode, signInWithCode } from '../support/signIn';

const CODE_LABEL = 'Six-digit code';

function createWrongCode(code: string, offset = 1) {
    return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

async function openCodeEntry(email = createEmail()) {
    const { services } = await renderApp();
    return { email, services, code: await requestCode(email) };
}

async function submitToFailingServer(status: number, errorCode: string) {
    const apiUrl = await startMockServer(respondWithError(status, errorCode));
    const { services } = await renderApp({ services: { apiUrl } });
    await typeText('E-mail', 'dana@example.com');
    await pressControl('Send me a code');
    await screen.findByText('Refused.');
    return services;
}

describe('sign-in', () => {
    it('opens Schedule for an official', async () => {
        const { official } = await createLeague();
        await renderApp();
        await signInWithCode(official.email);
        expect(await screen.findByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
    });

    it('accepts an address with a plus sign', async () => {
        await renderApp();
        await signInWithCode(`dana+${createEmail()}`);
        expect(await screen.findByText('Ask your league for access')).toBeOnTheScreen();
    });

    it('shows the error of a malformed address beneath the field', async () => {
        await renderApp();
        await typeText('E-mail', 'dana@');
        await pressControl('Send me a code');
        expect(await screen.findByText(/^Enter .*e-mail address/)).toBeOnTheScreen();
    });

    it('keeps the address when the server fails', async () => {
        await submitToFailingServer(500, 'internal_error');
        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
    });

    it('reports a server failure without the address', async () => {
        const { crashReporter } = await submitToFailingServer(500, 'internal_error');
        const reports = [...crashReporter.recordApiFailure.mock.calls, ...crashReporter.recordError.mock.calls];
        expect(reports).toEqual([['POST /auth/code']]);
    });

    it('opens the code entry for an earlier code when the rate limit is reached', async () => {
        await submitToFailingServer(429, 'rate_limited');
        expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
    });

    it('renders the SignInAccessory of the entry point', async () => {
        await renderApp({ services: { SignInAccessory: () => <Text>Demo league</Text> } });
        expect(await screen.findByText('Demo league')).toBeOnTheScreen();
    });
});

describe('code entry', () => {
    afterEach(() => jest.spyOn(Date, 'now').mockRestore());

    it('stores the session for a pasted code with spaces', async () => {
        const { code, services } = await openCodeEntry();
        await typeText(CODE_LABEL, ` ${code.slice(0, 3)} ${code.slice(3)} `);
        await waitFor(async () => expect(await services.tokenStore.load()).not.toBeNull());
    });

    it('shows the remaining attempts after a wrong code', async () => {
        const { code, services } = await openCodeEntry();
        await typeText(CODE_LABEL, createWrongCode(code));
        expect(await screen.findByText('That code doesn’t match. 4 tries left.')).toBeOnTheScreen();
        expect(await services.tokenStore.load()).toBeNull();
    });

    it('replaces a wrong code with one that is pasted after it', async () => {
        const { code } = await openCodeEntry();
        await typeText(CODE_LABEL, createWrongCode(code));
        await screen.findByText(/4 tries left/);
        await typeText(CODE_LABEL, createWrongCode(code) + code);
        expect(await screen.findByText('Ask your league for access')).toBeOnTheScreen();
    });

    it('disables the resend button during the countdown', async () => {
        await openCodeEntry();
        expect(screen.getByRole('button', { name: /^Send a new code in 0:\d\d$/ })).toBeDisabled();
    });

    it('mails a new code after the countdown', async () => {
        const { email } = await openCodeEntry();
        await act(async () => jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 30_000));
        await pressControl('Send a new code');
        await waitFor(async () => expect(await getMailedCodes(email)).toHaveLength(2));
    });

    it('enables the resend button after the fifth wrong code', async () => {
        const { code } = await openCodeEntry();
        for (let offset = 1; offset <= 5; offset += 1) {
            await typeText(CODE_LABEL, createWrongCode(code, offset));
            await screen.findByText(/^That code/);
        }
        expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
    });
});
