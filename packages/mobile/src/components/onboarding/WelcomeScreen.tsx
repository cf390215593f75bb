import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function WelcomeScreen(): ReactElement {
    return <Screen header={<TabHeader title="Welcome" />}>{null}</Screen>;
}
