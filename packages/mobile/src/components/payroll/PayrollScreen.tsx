import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function PayrollScreen(): ReactElement {
    return <Screen header={<TabHeader title="Payroll" />}>{null}</Screen>;
}
