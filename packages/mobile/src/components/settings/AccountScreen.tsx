import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function AccountScreen(): ReactElement {
    return <Screen header={<TabHeader title="Settings" />}>{null}</Screen>;
}
