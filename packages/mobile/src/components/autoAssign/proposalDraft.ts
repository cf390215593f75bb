import type {
    AssignmentProposal,
    GameLabel,
    OfficialLoad,
    ProposalRow,
    ProposedSlot,
    UnfilledSlot,
} from '../../state/api/endpoints.generated';
import { toEpochMs } from '../../utils/time';

export type DraftOfficial = Pick<ProposedSlot, 'user_id' | 'display_name'>;

/** The assigner's changes, by assignment id. Null leaves the slot open. */
export type ProposalEdits = Record<string, DraftOfficial | null>;

export interface DraftSlot {
    source: ProposedSlot | UnfilledSlot;
    game: GameLabel;
    official: DraftOfficial | null;
    isEdited: boolean;
}

export interface DraftGame {
    game: GameLabel;
    slots: DraftSlot[];
}

function createDraftSlot(source: DraftSlot['source'], game: GameLabel, edits: ProposalEdits): DraftSlot {
    const edit = edits[source.assignment_id];
    if (edit !== undefined) return { source, game, official: edit, isEdited: true };
    return { source, game, official: 'user_id' in source ? source : null, isEdited: false };
}

/** The proposal's games in time order and their slots in crew order, with `edits` applied. */
export function createDraftGames(proposal: AssignmentProposal, edits: ProposalEdits): DraftGame[] {
    const gamesById = new Map<string, DraftGame>(proposal.games.map((game) => [game.id, { game, slots: [] }]));
    const sources = [...proposal.proposals, ...proposal.unfilled].sort((first, second) => first.slot_index - second.slot_index);
    for (const source of sources) {
        const draftGame = gamesById.get(source.game_id);
        draftGame?.slots.push(createDraftSlot(source, draftGame.game, edits));
    }
    return [...gamesById.values()];
}

/** The other slots that the draft gives `userId` at the time of `target`. The picker knows only stored games. */
export function findOverlappingSlots(slots: DraftSlot[], target: DraftSlot, userId: string): DraftSlot[] {
    return slots.filter(
        ({ source, game, official }) =>
            official?.user_id === userId &&
            source.assignment_id !== target.source.assignment_id &&
            toEpochMs(game.starts_at) < toEpochMs(target.game.ends_at) &&
            toEpochMs(target.game.starts_at) < toEpochMs(game.ends_at)
    );
}

/** `loads` with the proposed counts of `slots`, the busiest official first. */
export function getDraftLoads(loads: OfficialLoad[], slots: DraftSlot[]): OfficialLoad[] {
    const countsByUserId = new Map<string, number>();
    for (const { official } of slots) {
        if (official) countsByUserId.set(official.user_id, (countsByUserId.get(official.user_id) ?? 0) + 1);
    }
    const draftLoads = loads.map((load) => ({ ...load, proposed_count: countsByUserId.get(load.user_id) ?? 0 }));
    return draftLoads.sort((first, second) => getTotalLoad(second) - getTotalLoad(first));
}

export function getTotalLoad(load: OfficialLoad): number {
    return load.assigned_count + load.proposed_count;
}

export function createProposalRows(slots: DraftSlot[]): ProposalRow[] {
    return slots.flatMap(({ source: { assignment_id, game_version }, official, isEdited }) =>
        official ? [{ assignment_id, game_version, user_id: official.user_id, override_warnings: isEdited }] : []
    );
}
