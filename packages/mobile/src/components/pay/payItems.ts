import type { PayStub } from '../../state/api/endpoints.generated';
import type { UnpaidGame } from '../../state/pay/payTotals';
import { joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatDateRange, formatShortDate } from '../../utils/timeFormat';
import { formatStubGames } from '../stubs/stubText';
import type { AmountItem } from './AmountRow';

const UNPAID_SECTIONS: { kind: UnpaidGame['kind']; section: string }[] = [
    { kind: 'unconfirmed', section: 'Confirm these to get paid' },
    { kind: 'expected', section: 'Waiting for a stub' },
    { kind: 'cancellation_fee', section: 'Cancellation fees' },
];

function createUnpaidItem(unpaid: UnpaidGame, section: string, showsOrganization: boolean): AmountItem {
    const { kind, amountCents, assignment, game, organization } = unpaid;
    const date = formatShortDate(getLocalDate(assignment.canceled_starts_at ?? game.starts_at, organization.timezone));
    return {
        id: assignment.id,
        section,
        title: game.league_event,
        subtitle: joinDetails(date, assignment.role_name, showsOrganization && organization.name),
        amountCents,
        currency: organization.currency,
        href: kind === 'unconfirmed' ? `/assignment/${assignment.id}` : undefined,
    };
}

export function createUnpaidItems(unpaidGames: UnpaidGame[], showsOrganization: boolean): AmountItem[] {
    return UNPAID_SECTIONS.flatMap(({ kind, section }) =>
        unpaidGames.filter((unpaid) => unpaid.kind === kind).map((unpaid) => createUnpaidItem(unpaid, section, showsOrganization))
    );
}

export function createOwnStubItem(stub: PayStub): AmountItem {
    return {
        id: stub.id,
        section: 'Pay stubs',
        title: formatDateRange(stub.period_start, stub.period_end),
        subtitle: joinDetails(stub.organization_name, formatStubGames(stub)),
        amountCents: stub.net_cents,
        currency: stub.currency,
        href: `/stub/${stub.id}`,
    };
}
