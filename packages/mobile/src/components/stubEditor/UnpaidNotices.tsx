import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { type PayLineContent, usePreviewStubQuery } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { sumBy } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { Notice } from '../common';
import type { Period } from '../pay/PeriodFields';

interface UnpaidNoticesProps {
    userId: string;
    period: Period;
    gameLines: PayLineContent[];
    onChangePeriod: (period: Period) => void;
    onAddAllGames: () => void;
}

/** Warns of the official's unpaid games that the stub omits. */
export function UnpaidNotices(props: UnpaidNoticesProps): ReactElement | null {
    const { userId, period, gameLines, onChangePeriod, onAddAllGames } = props;
    const { id: orgId, currency } = useOrganization();
    const { currentData: preview } = usePreviewStubQuery(
        { orgId, userId, periodStart: period.period_start, periodEnd: period.period_end },
        { refetchOnMountOrArgChange: true }
    );
    if (!preview) return null;

    const { game_count, amount_cents, earliest_date } = preview.unpaid_before_period;
    const includedIds = new Set(gameLines.map((line) => line.assignment_id));
    const omittedLines = preview.lines.filter((line) => !includedIds.has(line.assignment_id));
    const omittedCents = sumBy(omittedLines, (line) => line.amount_cents);
    return (
        <>
            {earliest_date && (
                <Notice
                    tone="warning"
                    message={`${formatCount(game_count, 'unpaid game')} before this period: ${formatMoney(amount_cents, currency)}`}
                    action={{ label: 'Include', onPress: () => onChangePeriod({ ...period, period_start: earliest_date }) }}
                />
            )}
            {omittedLines.length > 0 && (
                <Notice
                    message={`${formatCount(omittedLines.length, 'unpaid game')} not on this stub: ${formatMoney(omittedCents, currency)}`}
                    action={{ label: 'Add', onPress: onAddAllGames }}
                />
            )}
        </>
    );
}
