import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { Membership } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useMemberPagesInfiniteQuery } from '../../state/members/memberEndpoints';
import { Avatar, CardSegment, EmptyState, ListRow, NoMatches, Screen, ScreenList, SearchField, StackHeader } from '../common';
import { getMemberName } from '../members/memberText';
import { HeaderCaption } from '../pay/HeaderAmount';

function PayeeRow({ member }: { member: Membership }): ReactElement {
    const name = getMemberName(member);
    return (
        <ListRow
            title={name}
            subtitle={member.display_name && member.invited_email}
            leading={<Avatar name={name} />}
            onPress={() => router.setParams({ userId: member.user_id })}
        />
    );
}

/** The editor's first step when it is opened without an official. */
export function PayeeList(): ReactElement {
    const { id: orgId } = useOrganization();
    const [searchText, setSearchText] = useState('');
    const query = useMemberPagesInfiniteQuery({
        org_id: orgId,
        role: 'official',
        status: 'active',
        search: searchText || undefined,
    });
    const members = usePageItems(query.isError ? query.currentData : query.data);
    const header = (
        <StackHeader isForm title="Generate stub">
            <HeaderCaption>Who is the stub for?</HeaderCaption>
        </StackHeader>
    );
    const noOfficials = (
        <EmptyState icon="account-group-outline" title="No officials yet" message="Invite officials from the Officials tab." />
    );
    return (
        <Screen header={header}>
            <ScreenList
                items={members}
                query={query}
                header={<SearchField label="Search officials" onSearch={setSearchText} />}
                keyExtractor={(member) => member.id}
                renderItem={({ item, index }) => (
                    <CardSegment isFirst={index === 0} isLast={item === members?.at(-1)}>
                        <PayeeRow member={item} />
                    </CardSegment>
                )}
                empty={searchText ? <NoMatches /> : noOfficials}
            />
        </Screen>
    );
}
