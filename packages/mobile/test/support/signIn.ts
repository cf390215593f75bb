import { screen } from '@testing-library/react-native';
import { getMailTo } from './league';
import { pressControl, typeText } from './renderApp';

export async function getMailedCodes(email: string): Promise<string[]> {
    const messages = await getMailTo(email);
    return messages.flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []);
}

/** Goes from the sign-in screen to the code entry, and returns the mailed code. */
export async function requestCode(email: string) {
    await typeText('E-mail', email);
    await pressControl('Send me a code');
    await screen.findByRole('heading', { name: 'Check your e-mail' });
    return (await getMailedCodes(email)).at(-1);
}

/** Signs in through the real screens. Call it after renderApp() without a user. */
export async function signInWithCode(email: string) {
    await typeText('Six-digit code', await requestCode(email));
}
