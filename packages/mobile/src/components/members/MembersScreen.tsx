import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { MembershipTotals } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useMemberPagesInfiniteQuery } from '../../state/members/memberEndpoints';
import { formatCount, joinDetails } from '../../utils/text';
import {
    AppText,
    Button,
    ButtonRow,
    ChipScroller,
    ChoiceChip,
    EmptyState,
    Fab,
    Screen,
    ScreenList,
    ScreenScroll,
    SearchField,
} from '../common';
import { TabHeader } from '../shell/TabHeader';
import { DEFAULT_FILTER, formatFilterLabel, isNewOrganization, MEMBER_FILTERS, type MemberFilter } from './memberFilters';
import { MemberRow } from './MemberRow';

function openInvite(): void {
    router.push('/invite-member');
}

function openRosterImport(): void {
    router.push('/import-roster');
}

function MembersHeader({ totals }: { totals: MembershipTotals | undefined }): ReactElement {
    const organization = useOrganization();
    return (
        <TabHeader title="Officials">
            <AppText variant="secondary" color="onHeaderSecondary">
                {joinDetails(organization.name, totals && formatCount(totals.official_count, 'official'))}
            </AppText>
        </TabHeader>
    );
}

function FirstInvitePrompt(): ReactElement {
    return (
        <ScreenScroll isRefreshable>
            <EmptyState
                icon="account-group-outline"
                title="Invite your officials"
                message="They get an e-mail and join for free. Once they accept, you can put them on games."
                action={{ label: 'Invite', onPress: openInvite }}
            >
                <Button variant="text" label="Invite many" onPress={openRosterImport} />
            </EmptyState>
        </ScreenScroll>
    );
}

function NoMembers({ filter, search }: { filter: MemberFilter; search: string }): ReactElement {
    if (search) return <EmptyState icon="magnify" title="No matches" message="Try another name, e-mail address or filter." />;
    return <EmptyState icon="account-group-outline" title={filter.emptyTitle} message={filter.emptyMessage} />;
}

export function MembersScreen(): ReactElement {
    const organization = useOrganization();
    const [search, setSearch] = useState('');
    const [filter, setFilter] = useState(DEFAULT_FILTER);
    const query = useMemberPagesInfiniteQuery({ org_id: organization.id, search, ...filter.query });
    const members = usePageItems(query.currentData);
    const totals = query.data?.pages[0]?.totals;

    if (totals && isNewOrganization(totals)) {
        return (
            <Screen header={<MembersHeader totals={undefined} />}>
                <FirstInvitePrompt />
            </Screen>
        );
    }

    const controls = (
        <>
            <SearchField label="Search by name or e-mail" onSearch={setSearch} />
            <ChipScroller>
                {MEMBER_FILTERS.map((option) => (
                    <ChoiceChip
                        key={option.label}
                        label={formatFilterLabel(option, totals)}
                        selected={option === filter}
                        onPress={() => setFilter(option)}
                    />
                ))}
            </ChipScroller>
            {search === '' && (
                <ButtonRow>
                    <Button variant="tonal" label="Invite many" onPress={openRosterImport} />
                    <Button variant="tonal" label="Qualifications" onPress={() => router.push('/qualifications')} />
                </ButtonRow>
            )}
        </>
    );
    return (
        <Screen header={<MembersHeader totals={totals} />}>
            <ScreenList
                hasFab
                header={controls}
                items={members}
                query={query}
                keyExtractor={(member) => member.id}
                renderItem={({ item, index }) => (
                    <MemberRow member={item} isFirst={index === 0} isLast={item === members?.at(-1)} />
                )}
                empty={<NoMembers filter={filter} search={search} />}
            />
            <Fab label="Invite" icon="account-plus-outline" onPress={openInvite} />
        </Screen>
    );
}
