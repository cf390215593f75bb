import { type ReactElement, useState } from 'react';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { toApiFailure } from '../../services/apiFailure';
import { type CancelGamesResult, useCancelGamesMutation } from '../../state/api/endpoints.generated';
import { useCancellationPreviewQuery } from '../../state/rainout/rainoutEndpoints';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Button, ButtonRow, Notice, Sheet } from '../common';
import { CancellationFeeChoice, type FeePercent } from '../games/CancellationFeeChoice';

interface RainoutSheetProps {
    gameIds: string[];
    subtitle: string;
    onClose: () => void;
}

function formatImpact({ game_count, official_count, fee_total_cents }: CancelGamesResult, currency: string): string {
    const officialText =
        official_count === 0 ? 'No officials are affected' : `${formatCount(official_count, 'official')} will be notified`;
    const feeText = fee_total_cents > 0 ? ` Fees come to ${formatMoney(fee_total_cents, currency)}.` : '';
    return `${formatCount(game_count, 'game')} will be canceled. ${officialText}.${feeText}`;
}

export function RainoutSheet({ gameIds, subtitle, onClose }: RainoutSheetProps): ReactElement {
    const { id: orgId, currency } = useOrganization();
    const closeForm = useCloseForm(false);
    const { save, isSaving } = useSave();
    const [cancelGames] = useCancelGamesMutation();
    const [feePercent, setFeePercent] = useState<FeePercent>(0);
    const request = { org_id: orgId, game_ids: gameIds, fee_percent: feePercent };
    const { currentData: impact, error, refetch } = useCancellationPreviewQuery(request, { skip: isSaving });

    // Retry must send the fee chosen since the failure.
    const requestRef = useLatestRef(request);

    function sendCancellation(): Promise<CancelGamesResult> {
        return cancelGames({ cancelGamesRequest: requestRef.current }).unwrap();
    }

    function leaveScreen(): void {
        onClose();
        closeForm(`${formatCount(gameIds.length, 'game')} canceled.`);
    }

    function renderImpact(): ReactElement {
        if (isSaving) return <Notice icon="timer-sand" message="Canceling the games…" />;
        if (impact) return <Notice tone="warning" message={formatImpact(impact, currency)} />;
        if (error)
            return <Notice tone="error" message={toApiFailure(error).message} action={{ label: 'Retry', onPress: refetch }} />;
        return <Notice icon="timer-sand" message="Counting who is affected…" />;
    }

    return (
        <Sheet title={`Cancel ${formatCount(gameIds.length, 'game')}?`} subtitle={subtitle} onClose={onClose}>
            <CancellationFeeChoice value={feePercent} onChange={setFeePercent} />
            {renderImpact()}
            <ButtonRow>
                <Button variant="outlined" label="Keep games" onPress={onClose} />
                <Button
                    variant="danger"
                    label="Cancel and notify"
                    disabled={!impact && !isSaving}
                    loading={isSaving}
                    onPress={() => save({ request: sendCancellation, onSuccess: leaveScreen })}
                />
            </ButtonRow>
        </Sheet>
    );
}
