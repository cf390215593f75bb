import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function NewOrganizationScreen(): ReactElement {
    return <Screen header={<TabHeader title="New" />}>{null}</Screen>;
}
