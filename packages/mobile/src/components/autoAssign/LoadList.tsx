import { memo, type ReactElement, type ReactNode } from 'react';
import type { OfficialLoad } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText, Avatar, CardSegment, EmptyState, ListRow, ScreenList } from '../common';
import { getTotalLoad } from './proposalDraft';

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
