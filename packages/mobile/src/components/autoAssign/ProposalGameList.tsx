import type { ReactElement, ReactNode } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { createSectionRows } from '../../utils/listRows';
import { getLocalDate } from '../../utils/time';
import { formatLongDate } from '../../utils/timeFormat';
import { EmptyState, ScreenList, SectionLabel } from '../common';
import type { DraftGame } from './proposalDraft';
import { ProposalGameCard, type SlotActions } from './ProposalGameCard';

interface ProposalGameListProps extends SlotActions {
    games: DraftGame[];
    header: ReactNode;
}

export function ProposalGameList({ games, header, ...actions }: ProposalGameListProps): ReactElement {
    const { timezone } = useOrganization();
    const rows = createSectionRows(
        games,
        ({ game }) => getLocalDate(game.starts_at, timezone),
        ({ game }) => game.id
    );
    return (
        <ScreenList
            items={rows}
            header={header}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item: row }) =>
                row.type === 'label' ? (
                    <SectionLabel>{formatLongDate(row.label)}</SectionLabel>
                ) : (
                    <ProposalGameCard draftGame={row.item} timezone={timezone} {...actions} />
                )
            }
            empty={<EmptyState icon="check" title="Nothing left open" message="Every slot has an official in this proposal." />}
            isRefreshable={false}
        />
    );
}
