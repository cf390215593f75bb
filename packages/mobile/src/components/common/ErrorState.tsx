import type { ReactElement } from 'react';
import { toApiFailure } from '../../services/apiFailure';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
    const { code, message } = toApiFailure(error);
    if (code === 'not_found') return <EmptyState icon="file-question-outline" title="No longer here" message={message} />;

    const isUnreachable = code === 'unreachable';
    return (
        <EmptyState
            icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
            title={isUnreachable ? 'No connection' : 'Couldn’t load this'}
            message={message}
            action={{ label: 'Retry', onPress: onRetry }}
        />
    );
}
