import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import type { PayStubDetail } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentOrganization, selectCurrentRole, selectOrganizationsById } from '../../state/session/memberSelectors';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { getDeviceTimezone, getLocalDate } from '../../utils/time';
import { formatDateRange, formatShortDate } from '../../utils/timeFormat';
import { Button, Notice, Screen, StackHeader, StatusChip } from '../common';
import { AmountList } from '../pay/AmountList';
import type { AmountItem } from '../pay/AmountRow';
import { HeaderAmount } from '../pay/HeaderAmount';
import { createStubFileName, createStubHtml } from './stubPdf';
import { formatLineGame, getSignedAmount, SECTIONS_BY_KIND, sortLinesByKind } from './stubText';
import { StubTotalsCard } from './StubTotalsCard';

function createLineItems({ lines, currency }: PayStubDetail): AmountItem[] {
    return sortLinesByKind(lines).map((line) => ({
        id: line.id,
        section: SECTIONS_BY_KIND[line.kind],
        title: line.label,
        subtitle: formatLineGame(line),
        amountCents: getSignedAmount(line),
        currency,
    }));
}

function AssignerNotice({ stub }: { stub: PayStubDetail }): ReactElement {
    if (stub.status === 'draft') {
        const openDraft = (): void => router.push({ pathname: '/stub-editor', params: { id: stub.id } });
        return <Notice message="The official can’t see a draft." action={{ label: 'Open draft', onPress: openDraft }} />;
    }
    const openNewStub = (): void => router.push({ pathname: '/stub-editor', params: { userId: stub.user_id } });
    return (
        <Notice
            icon="lock-outline"
            message="An issued stub is final. Put a correction on a new stub."
            action={{ label: 'New stub', onPress: openNewStub }}
        />
    );
}

export function StubDetail({ stub }: { stub: PayStubDetail }): ReactElement {
    const { files } = useServices();
    const { save, isSaving } = useSave();
    const timezone = useAppSelector((state) => selectOrganizationsById(state).get(stub.org_id)?.timezone) ?? getDeviceTimezone();
    const isAssigner = useAppSelector(
        (state) => selectCurrentRole(state) === 'assigner' && selectCurrentOrganization(state)?.id === stub.org_id
    );
    const items = useMemo(() => createLineItems(stub), [stub]);

    function sharePdf(): void {
        void save({ isReadOnly: true, request: () => files.sharePdf(createStubFileName(stub), createStubHtml(stub, timezone)) });
    }

    const issueText = stub.issued_at && `issued ${formatShortDate(getLocalDate(stub.issued_at, timezone))}`;
    const header = (
        <StackHeader title="Pay stub" trailing={<StatusChip status={stub.status} />}>
            <HeaderAmount
                label={joinDetails(stub.organization_name, formatDateRange(stub.period_start, stub.period_end, { withYear: true }))}
                amount={formatMoney(stub.net_cents, stub.currency)}
                caption={joinDetails(`Net pay for ${stub.official_name}`, issueText)}
            />
        </StackHeader>
    );
    const shareButton = <Button icon="share-variant" label="Share PDF" loading={isSaving} onPress={sharePdf} />;
    return (
        <Screen header={header} footer={stub.status === 'issued' && shareButton}>
            <AmountList
                items={items}
                header={isAssigner && <AssignerNotice stub={stub} />}
                footer={<StubTotalsCard stub={stub} />}
            />
        </Screen>
    );
}
