import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { useDeleteAvailabilityBlockMutation } from '../../state/api/endpoints.generated';
import { spacing } from '../../styles/theme';
import { IconButton } from '../common';

interface RemoveBlockButtonProps {
    blockId: string;
    /** Names the whole block, such as "Every Monday, 8:00 AM – 12:00 PM". */
    description: string;
}

export function RemoveBlockButton({ blockId, description }: RemoveBlockButtonProps): ReactElement {
    const confirm = useConfirm();
    const showToast = useToast();
    const { save } = useSave();
    const [deleteBlock] = useDeleteAvailabilityBlockMutation();

    async function removeBlock(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Remove this blocked time?',
            message: `${description}. Your assigners will see you as free then.`,
            confirmLabel: 'Remove',
            cancelLabel: 'Keep it',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await save({ request: () => deleteBlock({ id: blockId }).unwrap(), onSuccess: () => showToast('Blocked time removed') });
    }

    return (
        <View style={styles.button}>
            <IconButton icon="trash-can-outline" label={`Remove ${description}`} onPress={removeBlock} />
        </View>
    );
}

const styles = StyleSheet.create({
    button: { marginRight: -spacing.sm },
});
