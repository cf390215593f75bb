import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import type { Assignment, GameStatus } from '../../state/api/endpoints.generated';
import { spacing } from '../../styles/theme';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Avatar, Button, ButtonRow, ListRow, Notice, StatusChip, Tag } from '../common';
import { isHeldStatus } from '../games/slotStatus';

interface CrewStatusRowProps {
    slot: Assignment;
    gameStatus: GameStatus;
    isEditable: boolean;
    isDisabled: boolean;
    onOpenPicker: () => void;
    onAskAgain: () => void;
}

function SlotTag({ slot, gameStatus }: Pick<CrewStatusRowProps, 'slot' | 'gameStatus'>): ReactElement | null {
    if (slot.status === 'removed') return null;
    if (gameStatus !== 'completed' || !isHeldStatus(slot.status)) return <StatusChip status={slot.status} />;
    if (!slot.worked) return <Tag label="Didn’t work" tone="neutral" />;
    if (slot.status === 'pending') return <Tag label="To confirm" tone="warning" icon="clock-outline" />;
    return <Tag label={slot.pay_status === 'paid' ? 'Paid' : 'Worked'} tone="success" icon="check" />;
}

function formatPay(slot: Assignment, currency: string): string | null {
    if (slot.status !== 'removed') return formatMoney(slot.rate_cents, currency);
    return slot.cancellation_fee_cents > 0 ? `${formatMoney(slot.cancellation_fee_cents, currency)} cancellation fee` : null;
}

export function CrewStatusRow(props: CrewStatusRowProps): ReactElement {
    const { slot, gameStatus, isEditable, isDisabled, onOpenPicker, onAskAgain } = props;
    const { currency } = useOrganization();
    return (
        <View>
            <ListRow
                title={slot.display_name ?? slot.role_name}
                subtitle={joinDetails(slot.display_name && slot.role_name, formatPay(slot, currency))}
                leading={<Avatar name={slot.display_name} />}
                trailing={<SlotTag slot={slot} gameStatus={gameStatus} />}
                onPress={isEditable ? onOpenPicker : undefined}
                disabled={isDisabled}
            />
            {slot.status === 'declined' && (
                <View style={styles.decline}>
                    {slot.decline_reason && <Notice icon="message-text-outline" message={`“${slot.decline_reason}”`} />}
                    {isEditable && (
                        <ButtonRow>
                            <Button variant="outlined" label="Ask again" disabled={isDisabled} onPress={onAskAgain} />
                            <Button label="Replace" disabled={isDisabled} onPress={onOpenPicker} />
                        </ButtonRow>
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    decline: { gap: spacing.md, paddingBottom: spacing.md },
});
