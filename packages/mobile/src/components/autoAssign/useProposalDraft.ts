import { useCallback, useMemo, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import type { AssignmentProposal } from '../../state/api/endpoints.generated';
import { formatTime } from '../../utils/timeFormat';
import {
    createDraftGames,
    type DraftGame,
    type DraftOfficial,
    type DraftSlot,
    findOverlappingSlots,
    type ProposalEdits,
} from './proposalDraft';

export interface ProposalDraft {
    games: DraftGame[];
    slots: DraftSlot[];
    hasEdits: boolean;
    /** Asks first if the draft has `official` in another slot at that time, which is then left open. */
    assignSlot: (slot: DraftSlot, official: DraftOfficial) => Promise<void>;
    dropSlots: (assignmentIds: string[]) => void;
    clearEdits: () => void;
}

export function useProposalDraft(proposal: AssignmentProposal | undefined): ProposalDraft {
    const { timezone } = useOrganization();
    const confirm = useConfirm();
    const [edits, setEdits] = useState<ProposalEdits>({});
    const games = useMemo(() => (proposal ? createDraftGames(proposal, edits) : []), [proposal, edits]);
    const slots = useMemo(() => games.flatMap((game) => game.slots), [games]);

    const dropSlots = useCallback((assignmentIds: string[]) => {
        setEdits((current) => ({ ...current, ...Object.fromEntries(assignmentIds.map((id) => [id, null])) }));
    }, []);

    function confirmMove({ display_name }: DraftOfficial, otherSlots: DraftSlot[]): Promise<boolean | null> {
        const gameTexts = otherSlots.map(({ game }) => `${game.league_event} at ${formatTime(game.starts_at, timezone)}`);
        return confirm({
            title: `Move ${display_name} here?`,
            message: `This proposal also has them on ${gameTexts.join(' and ')}, which will be left open.`,
            confirmLabel: 'Move here',
        });
    }

    async function assignSlot(slot: DraftSlot, official: DraftOfficial): Promise<void> {
        const otherSlots = findOverlappingSlots(slots, slot, official.user_id);
        if (otherSlots.length > 0 && !(await confirmMove(official, otherSlots))) return;
        dropSlots(otherSlots.map(({ source }) => source.assignment_id));
        setEdits((current) => ({ ...current, [slot.source.assignment_id]: official }));
    }

    return { games, slots, hasEdits: Object.keys(edits).length > 0, assignSlot, dropSlots, clearEdits: () => setEdits({}) };
}
