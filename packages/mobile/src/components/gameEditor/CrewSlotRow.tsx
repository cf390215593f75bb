import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssignmentStatus } from '../../state/api/endpoints.generated';
import { spacing } from '../../styles/theme';
import { joinDetails } from '../../utils/text';
import { Avatar, ListRow, Notice, StatusChip } from '../common';
import { isOpenStatus } from '../games/slotStatus';
import type { FormSlot } from './gameForm';

interface CrewSlotRowProps {
    slot: FormSlot;
    status: AssignmentStatus;
    rateText: string | null;
    overlapMessage: string | undefined;
    /** Unset for a slot that is on an issued stub. */
    onPress: (() => void) | undefined;
}

export function CrewSlotRow({ slot, status, rateText, overlapMessage, onPress }: CrewSlotRowProps): ReactElement {
    return (
        <View>
            <ListRow
                title={slot.display_name ?? slot.role_name}
                subtitle={joinDetails(slot.display_name && slot.role_name, rateText, !onPress && 'Paid')}
                leading={<Avatar name={slot.display_name} />}
                trailing={isOpenStatus(status) && <StatusChip status={status} />}
                onPress={onPress}
            />
            {overlapMessage && (
                <View style={styles.warning}>
                    <Notice tone="error" message={`${overlapMessage} Pick someone else or change the time.`} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    warning: { paddingBottom: spacing.md },
});
