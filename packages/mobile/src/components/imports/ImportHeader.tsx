import type { ReactElement, ReactNode } from 'react';
import { type Action, AppText, IconButton, type IconName, StackHeader } from '../common';

/** Returns to the choice of a source. */
export interface RestartAction extends Action {
    icon: IconName;
}

interface ImportHeaderProps {
    title: string;
    subtitle: string;
    restartAction?: RestartAction;
    children?: ReactNode;
}

export function ImportHeader({ title, subtitle, restartAction, children }: ImportHeaderProps): ReactElement {
    return (
        <StackHeader title={title} isForm trailing={restartAction && <IconButton color="onHeader" {...restartAction} />}>
            <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
                {subtitle}
            </AppText>
            {children}
        </StackHeader>
    );
}
