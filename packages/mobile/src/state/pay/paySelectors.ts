import { createSelector } from '@reduxjs/toolkit';
import { compareNames } from '../../utils/text';
import type { OwnAssignment, PayStubDetail } from '../api/endpoints.generated';
import { selectFilteredOrgId } from '../schedule/organizationFilterSlice';
import { selectOfficialOrganizations } from '../session/memberSelectors';
import type { RootState } from '../store';
import { selectSyncData } from '../sync/syncSlice';
import type { PayRecords, UnpaidGame } from './payTotals';

function describeUnpaidAmount(assignment: OwnAssignment): Pick<UnpaidGame, 'kind' | 'amountCents'> | null {
    const { pay_status, rate_cents, cancellation_fee_cents, worked, can_answer } = assignment;
    if (pay_status === 'expected') return { kind: 'expected', amountCents: rate_cents };
    if (pay_status === 'fee_expected') return { kind: 'cancellation_fee', amountCents: cancellation_fee_cents };
    return worked && can_answer ? { kind: 'unconfirmed', amountCents: rate_cents } : null;
}

const selectShownOrganizations = createSelector([selectOfficialOrganizations, selectFilteredOrgId], (organizations, orgId) =>
    organizations.filter(({ id }) => orgId === null || id === orgId).sort((first, second) => compareNames(first.name, second.name))
);

/** The official's unpaid games and stubs in the filtered organizations, newest first. */
export const selectPayRecords = createSelector([selectSyncData, selectShownOrganizations], (data, organizations): PayRecords => {
    const { games = [], assignments = [], stubs = [] } = data ?? {};
    const gamesById = new Map(games.map((game) => [game.id, game]));
    const organizationsById = new Map(organizations.map((organization) => [organization.id, organization]));
    const unpaidGames = assignments.flatMap((assignment) => {
        if (!assignment.is_own) return [];
        const amount = describeUnpaidAmount(assignment);
        const game = gamesById.get(assignment.game_id);
        const organization = organizationsById.get(assignment.org_id);
        return amount && game && organization ? [{ ...amount, assignment, game, organization }] : [];
    });
    return {
        organizations,
        unpaidGames: unpaidGames.sort((first, second) => Date.parse(second.game.starts_at) - Date.parse(first.game.starts_at)),
        stubs: stubs.filter((stub) => organizationsById.has(stub.org_id)),
    };
});

export const selectHasOlderStubs = (state: RootState): boolean => selectSyncData(state)?.has_older_stubs ?? false;

export const selectCachedStub = createSelector(
    [selectSyncData, (_state: RootState, stubId: string) => stubId],
    (data, stubId): PayStubDetail | undefined => {
        const stub = data?.stubs.find(({ id }) => id === stubId);
        return data && stub ? { ...stub, lines: data.lines.filter((line) => line.stub_id === stubId) } : undefined;
    }
);
