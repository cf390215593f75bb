import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';

export function InviteScreen(): ReactElement {
    return <Screen header={<TabHeader title="Invite" />}>{null}</Screen>;
}
