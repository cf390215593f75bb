import type { ReactElement } from 'react';
import { RoleTabs, type TabDefinition } from './RoleTabs';

const TABS: TabDefinition[] = [
    { name: 'dashboard', label: 'Dashboard', icon: 'view-dashboard-outline' },
    { name: 'games', label: 'Games', icon: 'whistle-outline' },
    { name: 'officials', label: 'Officials', icon: 'account-group-outline' },
    { name: 'payroll', label: 'Payroll', icon: 'wallet-outline' },
    { name: 'settings', label: 'Settings', icon: 'cog-outline' },
];

export function AssignerTabs(): ReactElement {
    return <RoleTabs tabs={TABS} />;
}
