import { type ReactElement, useState } from 'react';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type GameDetail, useCancelGameMutation } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, Button, ButtonRow, Notice, Sheet } from '../common';
import { CancellationFeeChoice, type FeePercent } from '../games/CancellationFeeChoice';
import { isHeldStatus } from '../games/slotStatus';

export function CancelGameSheet({ game, onClose }: { game: GameDetail; onClose: () => void }): ReactElement {
    const { timezone } = useOrganization();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [cancelGame] = useCancelGameMutation();
    const [feePercent, setFeePercent] = useState<FeePercent>(0);
    // Retry must send the fee chosen since the failure.
    const feePercentRef = useLatestRef(feePercent);
    const crewCount = game.assignments.filter(({ status }) => isHeldStatus(status)).length;
    const hasAccepted = game.assignments.some(({ status }) => status === 'accepted');

    function confirmCancellation(): void {
        void save({
            request: () => cancelGame({ id: game.id, cancelGameRequest: { fee_percent: feePercentRef.current } }).unwrap(),
            onSuccess: () => {
                onClose();
                showToast('Game canceled.');
            },
        });
    }

    const subtitle = joinDetails(game.league_event, formatDateTime(game.starts_at, timezone));
    const crewText = crewCount > 0 ? `${formatCount(crewCount, 'official')} will be notified. ` : '';
    return (
        <Sheet title="Cancel this game?" subtitle={subtitle} onClose={onClose}>
            <AppText>{`${crewText}You can reschedule it later.`}</AppText>
            {game.status === 'completed' && (
                <Notice tone="warning" message="This game is marked complete. Canceling takes back the pay its crew expects." />
            )}
            {hasAccepted && <CancellationFeeChoice value={feePercent} onChange={setFeePercent} />}
            <ButtonRow>
                <Button variant="outlined" label="Keep game" onPress={onClose} />
                <Button variant="danger" label="Cancel game" loading={isSaving} onPress={confirmCancellation} />
            </ButtonRow>
        </Sheet>
    );
}
