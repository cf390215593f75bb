import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useNow } from '../../hooks/useNow';
import type { GameDetail } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { toEpochMs } from '../../utils/time';
import { Notice, RowCard, SwitchRow } from '../common';
import { type GameForm, getSlotStatus } from './gameForm';

interface ReconfirmNoticeProps {
    form: GameForm;
    /** The version that the form edits. */
    baseGame: GameDetail;
    /** The version with the crew's latest answers. */
    latestGame: GameDetail;
    startsAt: string;
}

/** Says, before saving, that a new start or venue returns accepted slots to pending, and lets the assigner turn that off. */
export function ReconfirmNotice({ form: { control }, baseGame, latestGame, startsAt }: ReconfirmNoticeProps): ReactElement | null {
    const now = useNow();
    const [venueName, slots] = useWatch({ control, name: ['venue_name', 'slots'] });
    const { field } = useController({ control, name: 'reconfirm' });
    const { value: isAskedAgain, onChange } = field;

    const isMoved = startsAt !== baseGame.starts_at || venueName.trim() !== baseGame.venue_name;
    const acceptedCount = slots.filter((slot) => getSlotStatus(slot, latestGame) === 'accepted').length;
    if (!isMoved || acceptedCount === 0 || toEpochMs(startsAt) <= now) return null;

    const outcome = isAskedAgain ? 'will be asked to accept again' : 'will be told, and will stay accepted';
    return (
        <>
            <Notice
                tone={isAskedAgain ? 'warning' : 'info'}
                message={`The start or venue changed. ${formatCount(acceptedCount, 'official')} who accepted ${outcome}.`}
            />
            <RowCard>
                <SwitchRow
                    title="Ask the crew again"
                    subtitle="Turn off for a small correction."
                    value={isAskedAgain}
                    onChange={onChange}
                />
            </RowCard>
        </>
    );
}
