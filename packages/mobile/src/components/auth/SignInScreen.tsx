import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useRequestCodeMutation } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { requireText, showFieldErrors } from '../../utils/forms';
import { MAX_EMAIL_LENGTH } from '../../utils/limits';
import { AppText, Button, FormTextField, Screen } from '../common';
import { BrandHeader } from '../shell/BrandHeader';
import { AuthContent } from './AuthContent';
import { SignInHero } from './SignInHero';

export function SignInScreen(): ReactElement {
    const { SignInAccessory } = useServices();
    const isKeyboardVisible = useKeyboardHeight() > 0;
    const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
    const [requestCode] = useRequestCodeMutation();
    const { save, isSaving } = useSave();

    function sendCode(values: { email: string }): Promise<void> {
        const email = values.email.trim();
        const openCodeEntry = (): void => router.push({ pathname: '/verify', params: { email } });
        return save({
            request: () => requestCode({ requestCodeRequest: { email } }).unwrap(),
            isReadOnly: true,
            onSuccess: openCodeEntry,
            onRefusal: (failure) => {
                // A code that was sent earlier may still be valid.
                if (failure.code === 'rate_limited') openCodeEntry();
                return showFieldErrors(failure, setError, ['email']);
            },
            onRetry: submitForm,
        });
    }

    function submitForm(): void {
        void handleSubmit(sendCode)();
    }

    // On a small phone, the hero and the keyboard together would leave no space for the form.
    return (
        <Screen header={isKeyboardVisible ? <BrandHeader /> : <SignInHero />}>
            <AuthContent>
                <AppText variant="heading" role="heading">
                    Sign in
                </AppText>
                <FormTextField
                    control={control}
                    name="email"
                    rules={requireText('Enter your e-mail address.')}
                    label="E-mail"
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxLength={MAX_EMAIL_LENGTH}
                    returnKeyType="send"
                    onSubmitEditing={submitForm}
                />
                <Button label="Send me a code" loading={isSaving} onPress={submitForm} />
                <AppText variant="secondary" style={layout.centeredText}>
                    {'Use the address your league invited.\nFree for officials.'}
                </AppText>
                {SignInAccessory && <SignInAccessory />}
            </AuthContent>
        </Screen>
    );
}
