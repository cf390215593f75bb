import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function DashboardScreen(): ReactElement {
    return <Screen header={<TabHeader title="Dashboard" />}>{null}</Screen>;
}
