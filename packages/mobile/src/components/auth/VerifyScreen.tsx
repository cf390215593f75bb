import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useSave } from '../../hooks/useSave';
import type { ApiFailure } from '../../services/apiFailure';
import { useVerifyCodeMutation } from '../../state/api/endpoints.generated';
import { useAppDispatch } from '../../state/hooks';
import { startSession } from '../../state/session/sessionThunks';
import { AppText, Button, Notice, Screen, StackHeader } from '../common';
import { AuthContent } from './AuthContent';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH } from './signInCode';

function CodeForm({ email }: { email: string }): ReactElement {
    const dispatch = useAppDispatch();
    const inputRef = useRef<TextInput>(null);
    const [code, setCode] = useState('');
    const [refusal, setRefusal] = useState<ApiFailure | null>(null);
    const [verifyCode] = useVerifyCodeMutation();
    const { save, isSaving } = useSave();

    function submitCode(completeCode: string): void {
        void save({
            request: async () => {
                const { token, user } = await verifyCode({ verifyCodeRequest: { email, code: completeCode } }).unwrap();
                await dispatch(startSession({ token, userId: user.id }));
            },
            onRefusal: (failure) => {
                setRefusal(failure);
                inputRef.current?.focus();
                return true;
            },
        });
    }

    function changeCode(newCode: string): void {
        if (newCode === code) return;
        setCode(newCode);
        setRefusal(null);
        if (newCode.length === CODE_LENGTH) submitCode(newCode);
    }

    function resetCode(): void {
        changeCode('');
        inputRef.current?.focus();
    }

    // A complete code without a refusal is being checked, or did not reach the server.
    const isSubmittable = code.length === CODE_LENGTH && !refusal;
    return (
        <AuthContent>
            <AppText variant="title" role="heading">
                Check your e-mail
            </AppText>
            <AppText color="secondaryText">
                We sent a six-digit code to{' '}
                <AppText variant="bodyStrong" color="secondaryText">
                    {email}
                </AppText>
                . It works for 10 minutes.
            </AppText>
            <CodeInput ref={inputRef} code={code} hasError={refusal !== null} onChange={changeCode} />
            {refusal && <Notice tone="error" message={refusal.message} />}
            {isSubmittable && <Button label="Sign in" loading={isSaving} onPress={() => submitCode(code)} />}
            <ResendButton email={email} isCodeExpired={refusal?.details?.attempts_left === 0} onSent={resetCode} />
        </AuthContent>
    );
}

export function VerifyScreen(): ReactElement {
    const { email } = useLocalSearchParams<{ email?: string }>();
    if (!email) return <Redirect href="/sign-in" />;
    return (
        <Screen header={<StackHeader title="Sign in" />}>
            <CodeForm email={email} />
        </Screen>
    );
}
