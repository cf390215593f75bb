import type { MembershipTotals } from '../../state/api/endpoints.generated';
import type { MemberListQuery } from '../../state/members/memberEndpoints';

export interface MemberFilter {
    label: string;
    query: Pick<MemberListQuery, 'role' | 'status'>;
    totalField?: keyof MembershipTotals;
    emptyTitle: string;
    emptyMessage: string;
}

export const DEFAULT_FILTER: MemberFilter = {
    label: 'All',
    query: {},
    emptyTitle: 'No members',
    emptyMessage: 'Invite your officials by e-mail.',
};

export const MEMBER_FILTERS: MemberFilter[] = [
    DEFAULT_FILTER,
    {
        label: 'Open invites',
        query: { status: 'invited' },
        totalField: 'invited_count',
        emptyTitle: 'No open invites',
        emptyMessage: 'An invite stays here until it is accepted or declined.',
    },
    {
        label: 'Officials',
        query: { role: 'official', status: 'active' },
        totalField: 'official_count',
        emptyTitle: 'No officials yet',
        emptyMessage: 'Officials show up here once they accept your invite.',
    },
    {
        label: 'Assigners',
        query: { role: 'assigner', status: 'active' },
        totalField: 'assigner_count',
        emptyTitle: 'No assigners',
        emptyMessage: 'Invite an assigner to share the work.',
    },
    {
        label: 'Declined',
        query: { status: 'declined' },
        totalField: 'declined_count',
        emptyTitle: 'No declined invites',
        emptyMessage: 'Anyone who declines shows up here, and can be invited again.',
    },
    {
        label: 'Inactive',
        query: { status: 'revoked' },
        totalField: 'revoked_count',
        emptyTitle: 'Nobody is inactive',
        emptyMessage: 'Anyone who leaves or is removed shows up here, and can be invited again.',
    },
];

export function formatFilterLabel({ label, totalField }: MemberFilter, totals: MembershipTotals | undefined): string {
    const count = totalField && totals?.[totalField];
    return count ? `${label} ${count}` : label;
}

/** True if the caller's own membership is the only one that the organization has ever had. */
export function isNewOrganization(totals: MembershipTotals): boolean {
    return Object.values(totals).reduce((sum, count) => sum + count, 0) === 1;
}
