import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { MemberRole } from '../../state/api/endpoints.generated';
import { requireText } from '../../utils/forms';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../../utils/limits';
import { MEMBER_ROLE_LABELS } from '../../utils/memberText';
import { Button, FormTextField, ListRow, OptionRow, RowCard, Screen, ScreenScroll, Section, StackHeader } from '../common';
import { useInviteForm } from './useInviteForm';

const ROLE_OPTIONS: { role: MemberRole; description: string }[] = [
    { role: 'official', description: 'Answers assignments and sees their own pay.' },
    { role: 'assigner', description: 'Manages games, officials, rates and payroll, like you.' },
];

export function InviteMemberScreen(): ReactElement {
    const params = useLocalSearchParams<{ role?: string }>();
    const { form, submitForm, addSelfAsOfficial, isSaving } = useInviteForm(params.role === 'assigner' ? 'assigner' : 'official');
    const { value: selectedRole, onChange: selectRole } = useController({ control: form.control, name: 'role' }).field;
    return (
        <Screen
            header={<StackHeader isForm title="Invite a member" />}
            footer={<Button label="Send invite" loading={isSaving} onPress={submitForm} />}
        >
            <ScreenScroll>
                <FormTextField
                    control={form.control}
                    name="email"
                    label="E-mail"
                    hint="They sign in with this address."
                    rules={requireText('Enter their e-mail address.')}
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoComplete="off"
                    maxLength={MAX_EMAIL_LENGTH}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('name')}
                />
                <FormTextField
                    control={form.control}
                    name="name"
                    label="Name (optional)"
                    autoCapitalize="words"
                    autoCorrect={false}
                    autoComplete="off"
                    maxLength={MAX_NAME_LENGTH}
                />
                <Section title="Invite as">
                    <RowCard>
                        {ROLE_OPTIONS.map(({ role, description }) => (
                            <OptionRow
                                key={role}
                                label={MEMBER_ROLE_LABELS[role]}
                                description={description}
                                isSelected={role === selectedRole}
                                onPress={() => selectRole(role)}
                            />
                        ))}
                    </RowCard>
                </Section>
                <Section title="Other ways to add officials">
                    <RowCard>
                        <ListRow
                            icon="account-multiple-plus-outline"
                            title="Invite many"
                            subtitle="Paste a list or pick a spreadsheet."
                            onPress={() => router.replace('/import-roster')}
                        />
                        {addSelfAsOfficial && (
                            <ListRow
                                icon="whistle-outline"
                                title="Add myself as an official"
                                subtitle="For assigners who also work games."
                                disabled={isSaving}
                                onPress={addSelfAsOfficial}
                            />
                        )}
                    </RowCard>
                </Section>
            </ScreenScroll>
        </Screen>
    );
}
