import { useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { useCreateCalendarFeedMutation, useDeleteCalendarFeedMutation } from '../../state/api/endpoints.generated';

export interface CalendarLink {
    /** The server stores only a hash, so the address is known only after this screen created it. */
    url: string | null;
    isCreating: boolean;
    isDeleting: boolean;
    createLink: () => Promise<void>;
    replaceLink: () => Promise<void>;
    deleteLink: () => Promise<void>;
}

export function useCalendarLink(): CalendarLink {
    const confirm = useConfirm();
    const showToast = useToast();
    const [url, setUrl] = useState<string | null>(null);
    const [createFeed] = useCreateCalendarFeedMutation();
    const [deleteFeed] = useDeleteCalendarFeedMutation();
    const creation = useSave();
    const deletion = useSave();

    function createLink(): Promise<void> {
        return creation.save({ request: async () => setUrl((await createFeed().unwrap()).url) });
    }

    async function replaceLink(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Replace the link?',
            message: 'Calendars that use the old link stop updating.',
            confirmLabel: 'Replace',
        });
        if (isConfirmed) await createLink();
    }

    async function deleteLink(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Turn off the link?',
            message: 'Calendars that use it stop updating.',
            confirmLabel: 'Turn off',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await deletion.save({
            request: () => deleteFeed().unwrap(),
            onSuccess: () => {
                setUrl(null);
                showToast('Calendar link turned off.');
            },
        });
    }

    return { url, isCreating: creation.isSaving, isDeleting: deletion.isSaving, createLink, replaceLink, deleteLink };
}
