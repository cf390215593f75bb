import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function MembersScreen(): ReactElement {
    return <Screen header={<TabHeader title="Officials" />}>{null}</Screen>;
}
