import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { Dashboard } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails, preventLineBreaks } from '../../utils/text';
import { AppText, getStatusLabel, HeaderCounts } from '../common';
import { SlotBar } from '../games/SlotBar';
import { COUNTED_STATUSES, MARK_COLORS_BY_STATUS } from '../games/slotStatus';
import { TabHeader } from '../shell/TabHeader';

export function DashboardHeader({ dashboard }: { dashboard: Dashboard | undefined }): ReactElement {
    const organization = useOrganization();
    const counts = dashboard?.counts;
    const statusCounts = COUNTED_STATUSES.map((status) => ({
        label: getStatusLabel(status),
        value: counts?.[status],
        markColor: MARK_COLORS_BY_STATUS[status],
    }));
    const segments = COUNTED_STATUSES.map((status) => ({ status, slotCount: counts?.[status] ?? 0 }));
    return (
        <TabHeader title="Dashboard">
            <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {joinDetails(
                    organization.name,
                    'next 14 days',
                    dashboard && preventLineBreaks(formatCount(dashboard.game_count, 'game'))
                )}
            </AppText>
            <HeaderCounts counts={[{ label: 'Filled', value: counts?.filled }, ...statusCounts]} />
            <SlotBar segments={segments.filter(({ slotCount }) => slotCount > 0)} />
        </TabHeader>
    );
}
