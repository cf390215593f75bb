import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function GamesScreen(): ReactElement {
    return <Screen header={<TabHeader title="Games" />}>{null}</Screen>;
}
