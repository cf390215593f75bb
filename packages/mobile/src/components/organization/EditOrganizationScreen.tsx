import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import {
    type OrganizationDetail,
    useGetOrganizationQuery,
    useUpdateOrganizationMutation,
} from '../../state/api/endpoints.generated';
import { showFieldErrors } from '../../utils/forms';
import { Button, Notice, QueryScreen, RowCard, Screen, ScreenScroll, StackHeader, SwitchRow } from '../common';
import { ORGANIZATION_FIELD_NAMES, OrganizationFields, type OrganizationValues } from './OrganizationFields';

const TITLE = 'Edit organization';

function OrganizationForm({ organization }: { organization: OrganizationDetail }): ReactElement {
    const { id, name, currency, timezone, reminders_enabled } = organization;
    const { control, handleSubmit, setError, setValue, formState } = useForm<OrganizationValues>({
        defaultValues: { name, currency, timezone, reminders_enabled },
    });
    const { value: areRemindersOn = true, onChange: changeReminders } = useController({ control, name: 'reminders_enabled' }).field;
    const closeForm = useCloseForm(formState.isDirty);
    const [updateOrganization] = useUpdateOrganizationMutation();
    const { save, isSaving } = useSave();

    function submitForm(): void {
        void handleSubmit((values) =>
            save({
                request: () => updateOrganization({ id, updateOrganizationRequest: values }).unwrap(),
                onSuccess: () => closeForm('Organization saved.'),
                onRefusal: (failure) => {
                    // The currency was locked after the form opened, and its field can no longer be edited.
                    if (failure.code === 'currency_locked') setValue('currency', currency, { shouldDirty: true });
                    return showFieldErrors(failure, setError, ORGANIZATION_FIELD_NAMES);
                },
                onRetry: submitForm,
            })
        )();
    }

    return (
        <Screen
            header={<StackHeader title={TITLE} isForm />}
            footer={<Button label="Save" loading={isSaving} onPress={submitForm} />}
        >
            <ScreenScroll>
                <OrganizationFields control={control} isCurrencyLocked={organization.is_currency_locked} />
                {formState.dirtyFields.currency && (
                    <Notice tone="warning" message="Your rates aren’t converted to the new currency. Check them after you save." />
                )}
                {formState.dirtyFields.timezone && (
                    <Notice
                        tone="warning"
                        message="Existing games don’t move, so their times may read differently in the new zone."
                    />
                )}
                <RowCard>
                    <SwitchRow
                        icon="bell-ring-outline"
                        title="Reminders"
                        subtitle="Remind officials of unanswered and upcoming games, and assigners of red flags."
                        value={areRemindersOn}
                        onChange={changeReminders}
                    />
                </RowCard>
            </ScreenScroll>
        </Screen>
    );
}

export function EditOrganizationScreen(): ReactElement {
    const query = useGetOrganizationQuery({ id: useOrganization().id });
    if (query.data) return <OrganizationForm organization={query.data} />;
    return <QueryScreen title={TITLE} isForm query={query} />;
}
