import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PayrollSummary } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { Notice } from '../common';

interface PayrollNoticesProps {
    summary: PayrollSummary;
    onReviewUnconfirmed: () => void;
}

/** The worked games that are not payable yet. */
export function PayrollNotices({ summary, onReviewUnconfirmed }: PayrollNoticesProps): ReactElement {
    const { needs_completion_count: uncompletedCount, unconfirmed_count: unconfirmedCount } = summary;
    return (
        <>
            {uncompletedCount > 0 && (
                <Notice
                    tone="warning"
                    icon="clipboard-check-outline"
                    message={`${formatCount(uncompletedCount, 'past game is', 'past games are')} not marked complete`}
                    action={{ label: 'Review', onPress: () => router.push('/completion') }}
                />
            )}
            {unconfirmedCount > 0 && (
                <Notice
                    icon="account-clock-outline"
                    message={`${formatCount(unconfirmedCount, 'worked game is', 'worked games are')} not confirmed yet`}
                    action={{ label: 'See who', onPress: onReviewUnconfirmed }}
                />
            )}
        </>
    );
}
