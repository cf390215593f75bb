import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useUpdateMeMutation } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectUser } from '../../state/session/memberSelectors';
import type { NameValues } from './NameField';

interface OptionalName {
    /** True if the user had no name when the screen opened. */
    isRequested: boolean;
    isEdited: boolean;
    control: Control<NameValues>;
    /** Does nothing if the field is hidden or empty. */
    saveName: () => Promise<void>;
}

/** The "Your name" field of the invite screen and of Create organization. */
export function useOptionalName(invitedName: string | null | undefined): OptionalName {
    const user = useAppSelector(selectUser);
    const [isRequested] = useState(!user?.display_name);
    const { control, getValues, formState } = useForm<NameValues>({ defaultValues: { display_name: invitedName ?? '' } });
    const [updateMe] = useUpdateMeMutation();

    async function saveName(): Promise<void> {
        const name = getValues('display_name').trim();
        if (isRequested && name) await updateMe({ updateMeRequest: { display_name: name } }).unwrap();
    }

    return { isRequested, isEdited: formState.isDirty, control, saveName };
}
