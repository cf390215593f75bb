import { useForm, type UseFormReturn } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { useRecordId } from '../../hooks/useRecordId';
import { useSave } from '../../hooks/useSave';
import {
    type OfficiatingRole,
    type UpdateOfficiatingRoleRequest,
    useCreateOfficiatingRoleMutation,
    useUpdateOfficiatingRoleMutation,
} from '../../state/api/endpoints.generated';
import { showFieldErrors } from '../../utils/forms';
import { useRateCheck } from './useRateCheck';

type RoleValues = UpdateOfficiatingRoleRequest;

/** A stored role, or the initial values of a new one. */
export type RoleDraft = RoleValues & { id?: string };

interface RoleForm {
    form: UseFormReturn<RoleValues>;
    submitForm: () => Promise<void>;
    isSaving: boolean;
}

export function useRoleForm(role: RoleDraft, onSaved: () => void): RoleForm {
    const organization = useOrganization();
    const newRoleId = useRecordId();
    const checkRate = useRateCheck();
    const { save, isSaving } = useSave();
    const [createRole] = useCreateOfficiatingRoleMutation();
    const [updateRole] = useUpdateOfficiatingRoleMutation();
    const form = useForm<RoleValues>({ defaultValues: { name: role.name, base_rate_cents: role.base_rate_cents } });

    async function storeRole(values: RoleValues): Promise<OfficiatingRole> {
        if (!role.id) {
            const createOfficiatingRoleRequest = { id: newRoleId, org_id: organization.id, ...values };
            const stored = await createRole({ createOfficiatingRoleRequest }).unwrap();
            // A retried create returns what the first attempt stored.
            if (stored.name === values.name && stored.base_rate_cents === values.base_rate_cents) return stored;
        }
        return updateRole({ id: role.id ?? newRoleId, updateOfficiatingRoleRequest: values }).unwrap();
    }

    async function saveValues(values: RoleValues): Promise<void> {
        const name = values.name.trim();
        const isRateUnchanged = values.base_rate_cents === role.base_rate_cents;
        const rateCents = isRateUnchanged ? role.base_rate_cents : await checkRate(name, values.base_rate_cents);
        if (rateCents === null) return;

        form.setValue('base_rate_cents', rateCents, { shouldDirty: true });
        await save({
            request: () => storeRole({ name, base_rate_cents: rateCents }),
            onSuccess: onSaved,
            onRefusal: (failure) => showFieldErrors(failure, form.setError, ['name', 'base_rate_cents']),
            onRetry: submitForm,
        });
    }

    function submitForm(): Promise<void> {
        return form.handleSubmit(saveValues)();
    }

    return { form, submitForm, isSaving };
}
