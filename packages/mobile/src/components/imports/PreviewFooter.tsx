import type { ReactElement } from 'react';
import { type Action, Button } from '../common';

interface PreviewFooterProps {
    /** Null if the import would change nothing. */
    confirmLabel: string | null;
    isReading: boolean;
    isBlocked?: boolean;
    onConfirm: () => void;
    restartAction: Action;
}

export function PreviewFooter({ confirmLabel, isReading, isBlocked, onConfirm, restartAction }: PreviewFooterProps): ReactElement {
    if (isReading) return <Button label="Updating the preview" loading disabled onPress={onConfirm} />;
    if (confirmLabel === null) return <Button variant="outlined" {...restartAction} />;
    return <Button label={confirmLabel} disabled={isBlocked} onPress={onConfirm} />;
}
