import axios from 'axios';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { Button, ButtonRow, Section } from '../src/components/common';
import { useSave } from '../src/hooks/useSave';
import { useAppDispatch } from '../src/state/hooks';
import { startSession } from '../src/state/session/sessionThunks';
import { signInToDevServer } from './apiClient';

interface DemoAccount {
    label: string;
    email: string;
}

/** One-tap sign-in to the dev server's demo accounts. */
export function createDemoSignIn(apiUrl: string): ComponentType {
    return function DemoSignIn(): ReactElement | null {
        const dispatch = useAppDispatch();
        const { save } = useSave();
        const [accounts, setAccounts] = useState<DemoAccount[]>([]);

        useEffect(() => {
            axios.get<DemoAccount[]>(`${apiUrl}/dev/accounts`).then(
                (response) => setAccounts(response.data),
                () => console.info(`The dev server at ${apiUrl} did not respond.`)
            );
        }, []);

        async function signInAs(email: string): Promise<void> {
            const { session } = await signInToDevServer(apiUrl, email);
            await dispatch(startSession(session));
        }

        if (accounts.length === 0) return null;
        return (
            <Section title="Demo league">
                <ButtonRow>
                    {accounts.map(({ label, email }) => (
                        <Button
                            key={email}
                            variant="tonal"
                            label={label}
                            onPress={() => save({ request: () => signInAs(email) })}
                        />
                    ))}
                </ButtonRow>
            </Section>
        );
    };
}
