import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecordId } from '../../hooks/useRecordId';
import { useSave } from '../../hooks/useSave';
import { useCreateOrganizationMutation, useUpdateOrganizationMutation } from '../../state/api/endpoints.generated';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openInView } from '../../state/navigation/navigationSlice';
import { selectOpenInvites } from '../../state/session/memberSelectors';
import { showFieldErrors } from '../../utils/forms';
import { getDeviceTimezone } from '../../utils/time';
import { AppText, Button, Screen, ScreenScroll, StackHeader } from '../common';
import { NameField } from '../onboarding/NameField';
import { useOptionalName } from '../onboarding/useOptionalName';
import { ORGANIZATION_FIELD_NAMES, OrganizationFields, type OrganizationValues } from './OrganizationFields';

function getDeviceDefaults(): OrganizationValues {
    return { name: '', currency: getLocales()[0].currencyCode ?? 'USD', timezone: getDeviceTimezone() };
}

export function NewOrganizationScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const id = useRecordId();
    const [invite] = useAppSelector(selectOpenInvites);
    const ownName = useOptionalName(invite?.membership.invited_name);
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: getDeviceDefaults() });
    const allowLeaving = useLeaveGuard(formState.isDirty || ownName.isEdited);
    const [createOrganization] = useCreateOrganizationMutation();
    const [updateOrganization] = useUpdateOrganizationMutation();
    const { save, isSaving } = useSave();

    async function storeOrganization({ name, currency, timezone }: OrganizationValues): Promise<void> {
        const values = { name: name.trim(), currency, timezone };
        await ownName.saveName();
        const stored = await createOrganization({ createOrganizationRequest: { id, ...values } }).unwrap();
        // After a lost response, the create returns what the first attempt stored.
        const isCurrent = stored.name === values.name && stored.currency === currency && stored.timezone === timezone;
        if (!isCurrent) await updateOrganization({ id, updateOrganizationRequest: values }).unwrap();
    }

    function submitForm(): void {
        void handleSubmit((values) =>
            save({
                request: () => storeOrganization(values),
                onSuccess: () => {
                    allowLeaving();
                    dispatch(openInView({ role: 'assigner', orgId: id }, '/rates'));
                },
                onRefusal: (failure) => showFieldErrors(failure, setError, ORGANIZATION_FIELD_NAMES),
                onRetry: submitForm,
            })
        )();
    }

    return (
        <Screen
            header={<StackHeader title="New organization" isForm />}
            footer={<Button label="Create organization" loading={isSaving} onPress={submitForm} />}
        >
            <ScreenScroll>
                <AppText color="secondaryText">
                    You’ll be its assigner: you set the rates, invite officials and assign the games.
                </AppText>
                {ownName.isRequested && <NameField control={ownName.control} hint="Optional. Your officials see it." />}
                <OrganizationFields control={control} />
            </ScreenScroll>
        </Screen>
    );
}
