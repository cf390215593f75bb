import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import type { GameImportTemplate } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { requireText } from '../../utils/forms';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { Button, FormTextField, Section, Sheet } from '../common';
import { DurationField } from '../gameEditor/DurationField';
import { CrewCountEditor } from '../rates/CrewCountEditor';

interface CrewSheetProps {
    initialValue: GameImportTemplate;
    /** Edits the import's defaults, whose `name` is the league of rows that have none. Otherwise, one league's template. */
    isDefault?: boolean;
    onSubmit: (value: GameImportTemplate) => void;
    onClose: () => void;
}

export function CrewSheet({ initialValue, isDefault, onSubmit, onClose }: CrewSheetProps): ReactElement {
    const roles = useAppSelector(selectActiveRoles);
    const { control, handleSubmit, formState } = useForm({ defaultValues: initialValue });
    const { sheetKey, requestClose } = useSheetGuard(formState.isDirty, onClose);
    const submitForm = handleSubmit((values) => {
        onClose();
        onSubmit({ ...values, name: values.name.trim() });
    });

    return (
        <Sheet
            key={sheetKey}
            title={isDefault ? 'Crew for new games' : initialValue.name}
            subtitle={isDefault ? 'For leagues that have no template.' : 'Saved as this league’s template when you import.'}
            onClose={requestClose}
        >
            <Controller
                control={control}
                name="duration_min"
                render={({ field }) => <DurationField value={field.value} onChange={field.onChange} />}
            />
            {isDefault && (
                <FormTextField
                    control={control}
                    name="name"
                    label="League for rows that have none"
                    rules={requireText('Enter a league or event.')}
                    autoCapitalize="words"
                    maxLength={MAX_NAME_LENGTH}
                />
            )}
            {roles.length > 0 && (
                <Section title="Crew">
                    <Controller
                        control={control}
                        name="crew_role_ids"
                        render={({ field }) => <CrewCountEditor roles={roles} value={field.value} onChange={field.onChange} />}
                    />
                </Section>
            )}
            <Button label="Done" onPress={submitForm} />
        </Sheet>
    );
}
