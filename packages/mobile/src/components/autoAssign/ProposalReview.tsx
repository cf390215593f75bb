import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { OfficialLoad } from '../../state/api/endpoints.generated';
import { formatNumber } from '../../utils/text';
import { MINUTE_MS, toEpochMs } from '../../utils/time';
import { ChipScroller, ChoiceChip, Notice } from '../common';
import { OfficialPickerSheet, type PickerGame } from '../picker/OfficialPickerSheet';
import { LoadList } from './LoadList';
import { type DraftSlot, getDraftLoads } from './proposalDraft';
import { ProposalGameList } from './ProposalGameList';
import type { ProposalDraft } from './useProposalDraft';

function toPickerGame({ game }: DraftSlot): PickerGame {
    return { ...game, duration_min: (toEpochMs(game.ends_at) - toEpochMs(game.starts_at)) / MINUTE_MS };
}

function isOpen(slot: DraftSlot): boolean {
    return slot.official === null;
}

export function ProposalReview({ draft, loads }: { draft: ProposalDraft; loads: OfficialLoad[] }): ReactElement {
    const [view, setView] = useState<'all' | 'open' | 'loads'>('all');
    const [pickedSlot, setPickedSlot] = useState<DraftSlot | null>(null);
    const openSlotCount = draft.slots.filter(isOpen).length;

    const header = (
        <>
            <ChipScroller>
                <ChoiceChip label="All games" selected={view === 'all'} onPress={() => setView('all')} />
                <ChoiceChip
                    label={`Left open ${formatNumber(openSlotCount)}`}
                    selected={view === 'open'}
                    onPress={() => setView('open')}
                />
                <ChoiceChip label="By official" selected={view === 'loads'} onPress={() => setView('loads')} />
            </ChipScroller>
            {loads.length === 0 && (
                <Notice
                    tone="warning"
                    message="Auto-assign needs officials who have accepted your invite."
                    action={{ label: 'Invite', onPress: () => router.push('/import-roster') }}
                />
            )}
        </>
    );
    if (view === 'loads') return <LoadList loads={getDraftLoads(loads, draft.slots)} header={header} />;

    const games = view === 'open' ? draft.games.filter((game) => game.slots.some(isOpen)) : draft.games;
    return (
        <>
            <ProposalGameList games={games} header={header} onChangeSlot={setPickedSlot} onDropSlots={draft.dropSlots} />
            {pickedSlot && (
                <OfficialPickerSheet
                    game={toPickerGame(pickedSlot)}
                    slot={pickedSlot.source}
                    onPick={(official) => draft.assignSlot(pickedSlot, official)}
                    onClear={isOpen(pickedSlot) ? undefined : () => draft.dropSlots([pickedSlot.source.assignment_id])}
                    onClose={() => setPickedSlot(null)}
                />
            )}
        </>
    );
}
