import type { ReactElement } from 'react';
import type { ApiFailure } from '../../services/apiFailure';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText, Button, Notice, Sheet } from '../common';

const MAX_LISTED_CHANGE_COUNT = 4;

interface StaleProposalSheetProps {
    failure: ApiFailure;
    onProposeAgain: () => void;
    onDropSlots: (assignmentIds: string[]) => void;
    onClose: () => void;
}

/** Says what changed between proposing and applying. */
export function StaleProposalSheet({ failure, onProposeAgain, onDropSlots, onClose }: StaleProposalSheetProps): ReactElement {
    const assignmentIds: string[] = failure.details?.assignment_ids ?? [];
    const messages = failure.details?.fields?.slice(0, MAX_LISTED_CHANGE_COUNT).map((field) => field.message) ?? [failure.message];
    const unlistedCount = assignmentIds.length - messages.length;

    function proposeAgain(): void {
        onClose();
        onProposeAgain();
    }

    function dropSlots(): void {
        onClose();
        onDropSlots(assignmentIds);
    }

    return (
        <Sheet title="Nothing was sent" subtitle="Something changed after this proposal was made." onClose={onClose}>
            {messages.map((message, index) => (
                <Notice key={index} tone="warning" message={message} />
            ))}
            {unlistedCount > 0 && <AppText variant="secondary">{`And ${formatNumber(unlistedCount)} more.`}</AppText>}
            <Button label="Propose again" onPress={proposeAgain} />
            {assignmentIds.length > 0 && (
                <Button
                    variant="outlined"
                    label={`Drop ${formatCount(assignmentIds.length, 'slot')}, keep the rest`}
                    onPress={dropSlots}
                />
            )}
        </Sheet>
    );
}
