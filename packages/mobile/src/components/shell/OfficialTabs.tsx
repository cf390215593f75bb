import type { ReactElement } from 'react';
import { RoleTabs, type TabDefinition } from './RoleTabs';

export function OfficialTabs(): ReactElement {
    const tabs: TabDefinition[] = [
        { name: 'schedule', label: 'Schedule', icon: 'calendar-month-outline' },
        { name: 'availability', label: 'Availability', icon: 'calendar-remove-outline' },
        { name: 'pay', label: 'Pay', icon: 'wallet-outline' },
        { name: 'settings', label: 'Settings', icon: 'cog-outline' },
    ];
    return <RoleTabs tabs={tabs} />;
}
