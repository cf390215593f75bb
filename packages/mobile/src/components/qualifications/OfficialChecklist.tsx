import { router } from 'expo-router';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { Membership } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useAppSelector } from '../../state/hooks';
import { useMemberPagesInfiniteQuery } from '../../state/members/memberEndpoints';
import { selectOrganizationRoles } from '../../state/rates/roleSelectors';
import { MAX_PAGE_SIZE } from '../../utils/limits';
import { formatNumber, joinDetails } from '../../utils/text';
import { CardSegment, CheckRow, EmptyState, RowCard, ScreenList, SearchField } from '../common';
import { getMemberName, isCurrentMember } from '../members/memberText';
import { summarizeQualifications } from './qualificationText';
import { toggleValue } from './selection';

type UpdateSelection = (update: (selectedIds: string[]) => string[]) => void;

interface OfficialRowProps {
    official: Membership;
    isSelected: boolean;
    isFirst: boolean;
    isLast: boolean;
    onChange: UpdateSelection;
}

const OfficialRow = memo(function OfficialRow({ official, isSelected, onChange, ...position }: OfficialRowProps): ReactElement {
    const roles = useAppSelector(selectOrganizationRoles);
    return (
        <CardSegment {...position}>
            <CheckRow
                title={getMemberName(official)}
                subtitle={joinDetails(official.status === 'invited' && 'Invited', summarizeQualifications(official, roles))}
                value={isSelected}
                onChange={() => onChange((ids) => toggleValue(ids, official.id))}
            />
        </CardSegment>
    );
});

function NoOfficials({ isSearching }: { isSearching: boolean }): ReactElement {
    if (isSearching) return <EmptyState icon="magnify" title="No matches" message="Try another name or e-mail address." />;
    return (
        <EmptyState
            icon="account-group-outline"
            title="No officials yet"
            message="You can set qualifications as soon as they are invited."
            action={{ label: 'Invite', onPress: () => router.push('/invite-member') }}
        />
    );
}

/** The active and invited officials, each with a checkbox. A search keeps the selection. */
export function OfficialChecklist({ selectedIds, onChange }: { selectedIds: string[]; onChange: UpdateSelection }): ReactElement {
    const organization = useOrganization();
    const [search, setSearch] = useState('');
    const query = useMemberPagesInfiniteQuery({ org_id: organization.id, role: 'official', search, limit: MAX_PAGE_SIZE });
    const memberships = usePageItems(query.currentData);
    const officials = useMemo(() => memberships?.filter(isCurrentMember), [memberships]);

    // "Select all" needs the id of every match.
    const { hasNextPage, isFetching, isError, fetchNextPage } = query;
    useEffect(() => {
        if (hasNextPage && !isFetching && !isError) void fetchNextPage();
    }, [hasNextPage, isFetching, isError, fetchNextPage]);

    const selectedIdSet = new Set(selectedIds);
    const listedIds = new Set(officials?.map((official) => official.id));

    function setAllSelected(isSelected: boolean): void {
        const otherIds = selectedIds.filter((id) => !listedIds.has(id));
        onChange(() => (isSelected ? [...otherIds, ...listedIds] : otherIds));
    }

    const header = (
        <>
            <SearchField label="Search officials" onSearch={setSearch} />
            {listedIds.size > 0 && (
                <RowCard>
                    <CheckRow
                        title={hasNextPage ? 'Select all' : `Select all ${formatNumber(listedIds.size)}`}
                        value={[...listedIds].every((id) => selectedIdSet.has(id))}
                        disabled={hasNextPage}
                        onChange={setAllSelected}
                    />
                </RowCard>
            )}
        </>
    );
    return (
        <ScreenList
            header={header}
            items={officials}
            query={query}
            extraData={selectedIds}
            keyExtractor={(official) => official.id}
            renderItem={({ item, index }) => (
                <OfficialRow
                    official={item}
                    isSelected={selectedIdSet.has(item.id)}
                    isFirst={index === 0}
                    isLast={index === listedIds.size - 1}
                    onChange={onChange}
                />
            )}
            empty={<NoOfficials isSearching={search !== ''} />}
        />
    );
}
