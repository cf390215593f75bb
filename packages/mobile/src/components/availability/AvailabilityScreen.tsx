import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function AvailabilityScreen(): ReactElement {
    return <Screen header={<TabHeader title="Availability" />}>{null}</Screen>;
}
