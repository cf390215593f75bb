import type { ReactElement } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { useToast } from '../../hooks/useToast';
import { useRemoveOfficiatingRoleMutation } from '../../state/api/endpoints.generated';
import { requireText } from '../../utils/forms';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { Button, FormMoneyField, FormTextField, Sheet } from '../common';
import { type RoleDraft, useRoleForm } from './useRoleForm';

function RemoveRoleButton({ id, name, onRemoved }: { id: string; name: string; onRemoved: () => void }): ReactElement {
    const confirm = useConfirm();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [removeRole] = useRemoveOfficiatingRoleMutation();

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Remove ${name}?`,
            message:
                'It comes off your league templates and can’t be added to games. Games that already have it keep it and its pay.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await save({
            request: () => removeRole({ id }).unwrap(),
            onSuccess: () => {
                onRemoved();
                showToast(`${name} removed.`);
            },
        });
    }

    return <Button variant="dangerText" label="Remove role" loading={isSaving} onPress={confirmRemoval} />;
}

export function RoleSheet({ role, onClose }: { role: RoleDraft; onClose: () => void }): ReactElement {
    const { currency } = useOrganization();
    const { form, submitForm, isSaving } = useRoleForm(role, onClose);
    const { sheetKey, requestClose } = useSheetGuard(form.formState.isDirty, onClose);
    return (
        <Sheet
            key={sheetKey}
            title={role.id ? 'Edit role' : 'New role'}
            subtitle={role.id ? 'Games already accepted keep their rate.' : 'What one game pays in this role.'}
            onClose={requestClose}
        >
            <FormTextField
                control={form.control}
                name="name"
                label="Role name"
                rules={requireText('Enter a name, such as Referee.')}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('base_rate_cents')}
            />
            <FormMoneyField
                control={form.control}
                name="base_rate_cents"
                label="Base rate"
                hint="Type digits only. Zero is fine for volunteers."
                currency={currency}
                onSubmitEditing={submitForm}
            />
            <Button label="Save" loading={isSaving} onPress={submitForm} />
            {role.id && <RemoveRoleButton id={role.id} name={role.name} onRemoved={onClose} />}
        </Sheet>
    );
}
