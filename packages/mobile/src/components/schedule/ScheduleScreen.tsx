import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function ScheduleScreen(): ReactElement {
    return <Screen header={<TabHeader title="Schedule" />}>{null}</Screen>;
}
