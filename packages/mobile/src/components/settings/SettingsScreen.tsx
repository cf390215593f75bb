import type { ReactElement } from 'react';
import { Screen } from '../common';
import { TabHeader } from '../shell/TabHeader';
import { SettingsContent } from './SettingsContent';

export function SettingsScreen(): ReactElement {
    return (
        <Screen header={<TabHeader title="Settings" />}>
            <SettingsContent />
        </Screen>
    );
}
