import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type GameDetail, useCancelGameMutation } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, Button, ButtonRow, Sheet } from '../common';
import { CancellationFeeChoice, type FeePercent } from '../games/CancellationFeeChoice';
import { isHeldStatus } from '../games/slotStatus';

export function CancelGameSheet({ game, onClose }: { game: GameDetail; onClose: () => void }): ReactElement {
    const { timezone } = useOrganization();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [cancelGame] = useCancelGameMutation();
    const [feePercent, setFeePercent] = useState<FeePercent>(0);
    const crewCount = game.assignments.filter(({ status }) => isHeldStatus(status)).length;
    const hasAccepted = game.assignments.some(({ status }) => status === 'accepted');

    function confirmCancellation(): void {
        void save({
            request: () => cancelGame({ id: game.id, cancelGameRequest: { fee_percent: feePercent } }).unwrap(),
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
            {hasAccepted && <CancellationFeeChoice value={feePercent} onChange={setFeePercent} />}
            <ButtonRow>
                <Button variant="outlined" label="Keep game" onPress={onClose} />
                <Button variant="danger" label="Cancel game" loading={isSaving} onPress={confirmCancellation} />
            </ButtonRow>
        </Sheet>
    );
}
