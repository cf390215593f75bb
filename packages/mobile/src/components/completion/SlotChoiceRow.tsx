import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AppText, CheckRow, ListRow, Tag, Touchable } from '../common';
import { isHeldStatus } from '../games/slotStatus';
import { isSubstitute, type SlotChoice } from './crewChoices';

interface SlotChoiceRowProps {
    slot: Assignment;
    choice: SlotChoice;
    currency: string;
    /** Undefined restores the default. */
    onChange: (choice: SlotChoice | undefined) => void;
    onSwap: () => void;
}

function describeOwnOfficial(slot: Assignment, isWorked: boolean, currency: string): string {
    if (slot.status === 'accepted') return formatMoney(slot.rate_cents, currency);
    return isWorked ? 'paid once confirmed' : 'never answered';
}

export function SlotChoiceRow({ slot, choice, currency, onChange, onSwap }: SlotChoiceRowProps): ReactElement {
    const name = slot.display_name ?? 'Unfilled';
    if (slot.pay_status === 'paid') {
        const subtitle = joinDetails(slot.role_name, formatMoney(slot.rate_cents, currency));
        return <ListRow icon="lock-outline" title={name} subtitle={subtitle} trailing={<Tag label="Paid" tone="success" />} />;
    }
    if (!isHeldStatus(slot.status) && !isSubstitute(choice)) {
        const subtitle = joinDetails(slot.role_name, slot.status === 'declined' && `${name} declined`);
        return (
            <ListRow
                icon="account-plus-outline"
                color="primary"
                title="Add who worked"
                subtitle={subtitle}
                hasChevron={false}
                onPress={onSwap}
            />
        );
    }

    const checkRow = isSubstitute(choice) ? (
        <CheckRow
            value
            title={choice.display_name}
            subtitle={joinDetails(slot.role_name, isHeldStatus(slot.status) ? `substitute for ${name}` : 'paid once confirmed')}
            onChange={() => onChange(undefined)}
        />
    ) : (
        <CheckRow
            value={choice}
            title={name}
            subtitle={joinDetails(slot.role_name, describeOwnOfficial(slot, choice, currency))}
            onChange={onChange}
        />
    );
    return (
        <View style={layout.row}>
            <View style={layout.fill}>{checkRow}</View>
            <Touchable
                aria-label={`Swap in a substitute for ${slot.display_name ?? slot.role_name}`}
                onPress={onSwap}
                style={styles.swapButton}
            >
                <AppText variant="secondaryStrong" color="primary" maxFontSizeMultiplier={1.4}>
                    Swap
                </AppText>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    swapButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
