import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SyncRole } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { AppText, EmptyState, ListRow, Sheet } from '../common';

interface AddSlotSheetProps {
    formatRate: (roleId: string) => string | null;
    onAdd: (role: SyncRole) => void;
    onClose: () => void;
}

export function AddSlotSheet({ formatRate, onAdd, onClose }: AddSlotSheetProps): ReactElement {
    const activeRoles = useAppSelector(selectActiveRoles);

    function pickRole(role: SyncRole): void {
        onClose();
        onAdd(role);
    }

    function openRates(): void {
        onClose();
        router.push('/rates');
    }

    return (
        <Sheet title="Pick a role" onClose={onClose}>
            {activeRoles.length === 0 && (
                <EmptyState
                    icon="whistle-outline"
                    title="No roles yet"
                    message="Add your roles and their rates first. This game stays as you left it."
                    action={{ label: 'Set rates', onPress: openRates }}
                />
            )}
            <View>
                {activeRoles.map((role) => (
                    <ListRow
                        key={role.id}
                        icon="plus"
                        title={role.name}
                        trailing={<AppText variant="figure">{formatRate(role.id)}</AppText>}
                        onPress={() => pickRole(role)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
