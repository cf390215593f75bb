import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function StubScreen(): ReactElement {
    return <Screen header={<TabHeader title="Stub" />}>{null}</Screen>;
}
