import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { LeagueTemplate, OfficiatingRole } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/timeFormat';
import { CardSegment, ListRow } from '../common';
import { formatCrew } from './crew';

interface TemplateRowProps {
    template: LeagueTemplate;
    roles: OfficiatingRole[];
    currency: string;
    isLast: boolean;
}

/** "Referee $65.00 · Linesman $40.00" */
function formatTemplateRates({ rates }: LeagueTemplate, roles: OfficiatingRole[], currency: string): string {
    const parts = roles.map((role) => {
        const rate = rates.find(({ officiating_role_id }) => officiating_role_id === role.id);
        return rate && `${role.name} ${formatMoney(rate.rate_cents, currency)}`;
    });
    return joinDetails(...parts);
}

export const TemplateRow = memo(function TemplateRow({ template, roles, currency, isLast }: TemplateRowProps): ReactElement {
    const lines = [
        joinDetails(formatDuration(template.duration_min), formatCrew(template.crew_role_ids, roles)),
        formatTemplateRates(template, roles, currency),
    ];
    return (
        <CardSegment isFirst={false} isLast={isLast}>
            <ListRow
                title={template.name}
                subtitle={lines.filter(Boolean).join('\n')}
                onPress={() => router.push(`/template/${template.id}`)}
            />
        </CardSegment>
    );
});
