import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function PayScreen(): ReactElement {
    return <Screen header={<TabHeader title="Pay" />}>{null}</Screen>;
}
