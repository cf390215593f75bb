import type { ReactElement } from 'react';
import type { ApiFailure } from '../../services/apiFailure';
import { formatCount } from '../../utils/text';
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
    // The slots of one changed game share a message.
    const messages = [...new Set(failure.details?.fields?.map((field) => field.message) ?? [failure.message])];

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
            {messages.slice(0, MAX_LISTED_CHANGE_COUNT).map((message) => (
                <Notice key={message} tone="warning" message={message} />
            ))}
            {messages.length > MAX_LISTED_CHANGE_COUNT && (
                <AppText variant="secondary">{`In all, ${formatCount(assignmentIds.length, 'slot')} can’t be offered.`}</AppText>
            )}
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
