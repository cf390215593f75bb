import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectAnswerableCount } from '../../state/schedule/scheduleSelectors';
import { RoleTabs, type TabDefinition } from './RoleTabs';

export function OfficialTabs(): ReactElement {
    const answerableCount = useAppSelector(selectAnswerableCount);
    const tabs: TabDefinition[] = [
        { name: 'schedule', label: 'Schedule', icon: 'calendar-month-outline', badgeCount: answerableCount },
        { name: 'availability', label: 'Availability', icon: 'calendar-remove-outline' },
        { name: 'pay', label: 'Pay', icon: 'wallet-outline' },
        { name: 'settings', label: 'Settings', icon: 'cog-outline' },
    ];
    return <RoleTabs tabs={tabs} />;
}
