import type { ReactElement } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSave } from '../../hooks/useSave';
import { useDeclineAssignmentMutation } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import type { ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { selectIsOffline } from '../../state/sync/syncSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { showFieldErrors } from '../../utils/forms';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, Button, ButtonRow, ChoiceChip, FormTextField, Notice, Sheet } from '../common';
import { useReturnToSchedule } from './useReturnToSchedule';

const MAX_REASON_LENGTH = 200;
const SUGGESTED_REASONS = ['Work', 'Injured', 'Out of town', 'Too far'];

interface DeclineValues {
    reason: string;
}

function ReasonLength({ control }: { control: Control<DeclineValues> }): ReactElement {
    const reason = useWatch({ control, name: 'reason' });
    return <AppText variant="secondary" style={styles.length}>{`${reason.length} / ${MAX_REASON_LENGTH}`}</AppText>;
}

interface DeclineSheetProps {
    entry: ScheduleEntry;
    isOpen: boolean;
    onClose: () => void;
}

/** Stays mounted while closed, so that a reason survives a swipe that closes the sheet by accident. */
export function DeclineSheet({ entry, isOpen, onClose }: DeclineSheetProps): ReactElement | null {
    const { assignment, game, organization } = entry;
    const isOffline = useAppSelector(selectIsOffline);
    const returnToSchedule = useReturnToSchedule();
    const [declineAssignment] = useDeclineAssignmentMutation();
    const { save, isSaving } = useSave();
    const { control, getValues, setValue, setError } = useForm<DeclineValues>({ defaultValues: { reason: '' } });

    function declineGame(): void {
        void save({
            request: () => declineAssignment({ id: assignment.id, declineAssignmentRequest: getValues() }).unwrap(),
            onSuccess: () => {
                onClose();
                returnToSchedule('Game declined');
            },
            onRefusal: (failure) => {
                // The game can no longer be declined, and the screen beneath shows what to do instead.
                if (failure.status === 409) onClose();
                return showFieldErrors(failure, setError, ['reason']);
            },
        });
    }

    if (!isOpen) return null;
    return (
        <Sheet
            title="Decline this game?"
            subtitle={`${formatDateTime(game.starts_at, organization.timezone)}. Your assigner will be told right away.`}
            onClose={onClose}
        >
            <View style={layout.wrappingRow}>
                {SUGGESTED_REASONS.map((reason) => (
                    <ChoiceChip key={reason} label={reason} onPress={() => setValue('reason', reason)} />
                ))}
            </View>
            <View>
                <FormTextField control={control} name="reason" label="Reason (optional)" multiline maxLength={MAX_REASON_LENGTH} />
                <ReasonLength control={control} />
            </View>
            {isOffline && <Notice icon="cloud-off-outline" message="You can decline once you’re back online." />}
            <ButtonRow>
                <Button variant="outlined" label="Keep it" onPress={onClose} />
                <Button variant="danger" label="Decline game" disabled={isOffline} loading={isSaving} onPress={declineGame} />
            </ButtonRow>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    length: { textAlign: 'right', paddingTop: spacing.xs },
});
