import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import type { ApiFailure } from '../services/apiFailure';

/** A react-hook-form rule that also rejects text made of spaces. */
export function requireText(message: string): { validate: (value: string) => true | string } {
    return { validate: (value) => value.trim() !== '' || message };
}

/** Shows the server's field errors beneath the form fields of the same name. Returns true if there was one. */
export function showFieldErrors<Values extends FieldValues>(
    failure: ApiFailure,
    setError: UseFormSetError<Values>,
    fieldNames: FieldPath<Values>[]
): boolean {
    let hasShownError = false;
    for (const name of fieldNames) {
        const fieldError = failure.details?.fields?.find(({ field }) => field === name);
        if (!fieldError) continue;
        setError(name, { message: fieldError.message });
        hasShownError = true;
    }
    return hasShownError;
}
