import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type UnconfirmedAssignment, useConfirmAssignmentsMutation } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useUnconfirmedPagesInfiniteQuery } from '../../state/pay/payEndpoints';
import { MAX_PAGE_SIZE } from '../../utils/limits';
import { formatMoney } from '../../utils/money';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatShortDate } from '../../utils/timeFormat';
import { Button, EmptyState, ListRow, ListSheet } from '../common';

/** Lists those who worked a game without accepting it, and accepts on their behalf. */
export function UnconfirmedSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { id: orgId, currency, timezone } = useOrganization();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [confirmAssignments] = useConfirmAssignmentsMutation();
    const query = useUnconfirmedPagesInfiniteQuery({ org_id: orgId, limit: MAX_PAGE_SIZE });
    const assignments = usePageItems(query.data);

    function confirmForOfficials(selection: UnconfirmedAssignment[]): void {
        const confirmAssignmentsRequest = { org_id: orgId, assignment_ids: selection.map((row) => row.assignment_id) };
        void save({
            request: () => confirmAssignments({ confirmAssignmentsRequest }).unwrap(),
            onSuccess: ({ confirmed_count }) => {
                if (selection.length === assignments?.length && !query.hasNextPage) onClose();
                showToast(`${formatCount(confirmed_count, 'game')} confirmed and ready to pay.`);
            },
        });
    }

    function renderAssignment({ item }: { item: UnconfirmedAssignment }): ReactElement {
        const date = formatShortDate(getLocalDate(item.starts_at, timezone));
        return (
            <ListRow
                title={item.official_name}
                subtitle={joinDetails(date, item.league_event, item.role_name, formatMoney(item.rate_cents, currency))}
                trailing={
                    <Button
                        variant="tonal"
                        label="Confirm"
                        accessibilityLabel={`Confirm for ${item.official_name}, ${date}`}
                        disabled={isSaving}
                        onPress={() => confirmForOfficials([item])}
                    />
                }
            />
        );
    }

    const confirmAllButton = assignments && assignments.length > 1 && (
        <Button
            label={`Confirm ${query.hasNextPage ? 'these' : 'all'} ${formatNumber(assignments.length)}`}
            loading={isSaving}
            onPress={() => confirmForOfficials(assignments)}
        />
    );
    return (
        <ListSheet
            title="Yet to confirm"
            subtitle="They worked but never accepted. Confirm for them to make the game payable."
            onClose={onClose}
            items={assignments}
            query={query}
            keyExtractor={(row) => row.assignment_id}
            renderItem={renderAssignment}
            empty={<EmptyState icon="check-all" title="Everyone has confirmed" />}
            footer={confirmAllButton}
        />
    );
}
