import { memo, type ReactElement, type ReactNode } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { OfficialLoad } from '../../state/api/endpoints.generated';
import { createSectionRows } from '../../utils/listRows';
import { formatCount, joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatLongDate } from '../../utils/timeFormat';
import { AppText, Avatar, CardSegment, EmptyState, ListRow, ScreenList, SectionLabel } from '../common';
import { type DraftGame, getTotalLoad } from './proposalDraft';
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

const LoadRow = memo(function LoadRow(load: OfficialLoad): ReactElement {
    const { display_name, proposed_count, assigned_count } = load;
    return (
        <ListRow
            leading={<Avatar name={display_name} />}
            title={display_name}
            subtitle={joinDetails(`${proposed_count} proposed`, assigned_count > 0 && `${assigned_count} already assigned`)}
            trailing={<AppText variant="figure">{formatCount(getTotalLoad(load), 'game')}</AppText>}
        />
    );
});

export function LoadList({ loads, header }: { loads: OfficialLoad[]; header: ReactNode }): ReactElement {
    return (
        <ScreenList
            items={loads}
            header={header}
            keyExtractor={(load) => load.user_id}
            renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === loads.length - 1}>
                    <LoadRow {...item} />
                </CardSegment>
            )}
            empty={
                <EmptyState
                    icon="account-group-outline"
                    title="No officials yet"
                    message="They appear here once they accept your invite."
                />
            }
            isRefreshable={false}
        />
    );
}
