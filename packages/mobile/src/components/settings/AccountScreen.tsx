import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../common';
import { SettingsContent } from './SettingsContent';

/** Settings for a user without a membership, who has no tabs. */
export function AccountScreen(): ReactElement {
    return (
        <Screen header={<StackHeader title="Settings" />}>
            <SettingsContent />
        </Screen>
    );
}
