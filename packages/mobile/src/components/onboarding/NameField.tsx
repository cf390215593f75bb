import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { FormTextField } from '../common';

export interface NameValues {
    display_name: string;
}

interface NameFieldProps {
    control: Control<NameValues>;
    hint: string;
    onSubmit?: () => void;
}

export function NameField({ control, hint, onSubmit }: NameFieldProps): ReactElement {
    return (
        <FormTextField
            control={control}
            name="display_name"
            label="Your name"
            hint={hint}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            onSubmitEditing={onSubmit}
        />
    );
}
