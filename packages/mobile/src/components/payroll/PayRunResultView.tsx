import { type ReactElement, useMemo } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { PayRunResult } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { navigateBack } from '../../utils/navigation';
import { compareNames, formatCount } from '../../utils/text';
import { Button, Notice, Screen, StackHeader } from '../common';
import { AmountList } from '../pay/AmountList';
import { HeaderAmount } from '../pay/HeaderAmount';
import { createRejectedItem, createStubItem } from './payrollItems';

export function PayRunResultView({ result }: { result: PayRunResult }): ReactElement {
    const { currency } = useOrganization();
    const { issued, rejected, issued_net_cents } = result;
    const items = useMemo(() => {
        const issuedByName = [...issued].sort((first, second) => compareNames(first.official_name, second.official_name));
        return [
            ...rejected.map((stub) => createRejectedItem(stub, currency)),
            ...issuedByName.map((stub) => createStubItem(stub, 'Issued')),
        ];
    }, [issued, rejected, currency]);

    const header = (
        <StackHeader title="Pay run">
            <HeaderAmount label={`${formatCount(issued.length, 'stub')} issued`} amount={formatMoney(issued_net_cents, currency)} />
        </StackHeader>
    );
    const notice =
        rejected.length > 0 ? (
            <Notice
                tone="warning"
                message={`${formatCount(rejected.length, 'stub was', 'stubs were')} not issued. Open a draft to fix it.`}
            />
        ) : (
            <Notice tone="success" message="Everyone gets their stub in the app and by e-mail." />
        );
    return (
        <Screen header={header} footer={<Button label="Done" onPress={navigateBack} />}>
            <AmountList items={items} header={notice} />
        </Screen>
    );
}
