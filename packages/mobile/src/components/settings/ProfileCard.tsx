import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSave } from '../../hooks/useSave';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { type User, useUpdateMeMutation } from '../../state/api/endpoints.generated';
import { showFieldErrors } from '../../utils/forms';
import { Avatar, Button, Icon, ListRow, RowCard, Sheet } from '../common';
import { NameField, type NameValues } from '../onboarding/NameField';

function NameSheet({ name, onClose }: { name: string | null; onClose: () => void }): ReactElement {
    const { control, handleSubmit, setError, formState } = useForm<NameValues>({ defaultValues: { display_name: name ?? '' } });
    const { sheetKey, requestClose } = useSheetGuard(formState.isDirty, onClose);
    const [updateMe] = useUpdateMeMutation();
    const { save, isSaving } = useSave();

    function submitForm(): void {
        void handleSubmit((values) =>
            save({
                request: () => updateMe({ updateMeRequest: values }).unwrap(),
                onSuccess: onClose,
                onRefusal: (failure) => showFieldErrors(failure, setError, ['display_name']),
                onRetry: submitForm,
            })
        )();
    }

    return (
        <Sheet key={sheetKey} title="Profile name" onClose={requestClose}>
            <NameField control={control} hint="Shown to assigners and crew partners, and on new pay stubs." onSubmit={submitForm} />
            <Button label="Save" loading={isSaving} onPress={submitForm} />
        </Sheet>
    );
}

export function ProfileCard({ user }: { user: User }): ReactElement {
    const [isEditing, setIsEditing] = useState(false);
    const title = user.display_name ?? 'Add your name';
    return (
        <>
            <RowCard>
                <ListRow
                    aria-label={`${title}, ${user.email}. Edit your name`}
                    leading={<Avatar name={user.display_name} />}
                    title={title}
                    subtitle={user.email}
                    trailing={<Icon name="pencil-outline" />}
                    onPress={() => setIsEditing(true)}
                />
            </RowCard>
            {isEditing && <NameSheet name={user.display_name} onClose={() => setIsEditing(false)} />}
        </>
    );
}
