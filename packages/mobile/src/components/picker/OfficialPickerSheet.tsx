import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import type { Assignment, Game, OfficialCandidate } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useCandidatePagesInfiniteQuery } from '../../state/games/gameEndpoints';
import { createSectionRows, type SectionRow } from '../../utils/listRows';
import { joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatDate, formatTimeRange } from '../../utils/timeFormat';
import { Button, ButtonRow, EmptyState, ListSheet, NoMatches, SearchField, SectionLabel } from '../common';
import { CandidateRow } from './CandidateRow';
import { describeCandidate, describeConflict, formatPickerTitle } from './candidateText';

export type PickerGame = Pick<Game, 'id' | 'starts_at' | 'duration_min' | 'league_event' | 'venue_name'>;

interface OfficialPickerSheetProps {
    /** The game need not be stored yet. */
    game: PickerGame;
    slot: Pick<Assignment, 'officiating_role_id' | 'role_name'>;
    /** The officials in the game's other slots. The default is the stored crew. */
    crewUserIds?: string[];
    /** For the game editor, where the time can still change: an official with an overlap can be picked. */
    allowsOverlap?: boolean;
    /** Called after `onClose`, and after the assigner has confirmed any warning. */
    onPick: (official: OfficialCandidate) => void;
    /** Adds the "Leave unfilled" button. Called after `onClose`. */
    onClear?: () => void;
    /** Further buttons for the footer. */
    footer?: ReactNode;
    onClose: () => void;
}

function getSectionLabel({ status }: OfficialCandidate): string {
    return status === 'available' ? 'Available' : 'Not available';
}

function NoCandidates({ isSearching }: { isSearching: boolean }): ReactElement {
    if (isSearching) return <NoMatches />;
    return (
        <EmptyState
            icon="account-group-outline"
            title="No officials yet"
            message="Invite officials from the Officials tab. They appear here once they accept."
        />
    );
}

/** Lists the officials for one slot: the available ones first, then the others with the reason. */
export function OfficialPickerSheet(props: OfficialPickerSheetProps): ReactElement {
    const { game, slot, crewUserIds, allowsOverlap, onPick, onClear, footer, onClose } = props;
    const { id: orgId, timezone } = useOrganization();
    const confirm = useConfirm();
    const [searchText, setSearchText] = useState('');
    const query = useCandidatePagesInfiniteQuery({
        org_id: orgId,
        game_id: game.id,
        starts_at: game.starts_at,
        duration_min: game.duration_min,
        league_event: game.league_event,
        venue_name: game.venue_name,
        officiating_role_id: slot.officiating_role_id,
        crew_user_ids: crewUserIds?.join(','),
        search: searchText || undefined,
    });
    const candidates = usePageItems(query.isError ? query.currentData : query.data);
    const rows = useMemo(() => candidates && createSectionRows(candidates, getSectionLabel, (item) => item.user_id), [candidates]);

    const pickCandidate = useCallback(
        async (candidate: OfficialCandidate): Promise<void> => {
            if (candidate.status === 'warning' && candidate.reason) {
                const isConfirmed = await confirm({
                    title: `Assign ${candidate.display_name} anyway?`,
                    message: `${describeConflict(candidate.reason, timezone)}. You can still ask them to work it.`,
                    confirmLabel: 'Assign anyway',
                });
                if (!isConfirmed) return;
            }
            onClose();
            onPick(candidate);
        },
        [confirm, onClose, onPick, timezone]
    );

    function clearSlot(): void {
        onClose();
        onClear?.();
    }

    function renderRow({ item: row }: { item: SectionRow<OfficialCandidate> }): ReactElement {
        if (row.type === 'label') return <SectionLabel>{row.label}</SectionLabel>;
        const canPick = row.item.status !== 'forbidden' || (allowsOverlap && row.item.reason?.code !== 'in_crew');
        return (
            <CandidateRow
                candidate={row.item}
                description={describeCandidate(row.item, game.starts_at, timezone)}
                onPick={canPick ? pickCandidate : undefined}
            />
        );
    }

    const date = formatDate(getLocalDate(game.starts_at, timezone));
    return (
        <ListSheet
            title={formatPickerTitle(slot.role_name)}
            subtitle={joinDetails(date, formatTimeRange(game.starts_at, game.duration_min, timezone))}
            onClose={onClose}
            header={<SearchField label="Search officials" onSearch={setSearchText} />}
            items={rows}
            query={query}
            keyExtractor={(row) => row.key}
            renderItem={renderRow}
            empty={<NoCandidates isSearching={searchText !== ''} />}
            footer={
                <ButtonRow>
                    {footer}
                    {onClear && <Button variant="outlined" label="Leave unfilled" onPress={clearSlot} />}
                </ButtonRow>
            }
        />
    );
}
