import type { ReactElement, ReactNode } from 'react';
import { type Action, AppText, IconButton, StackHeader } from '../common';

interface ImportHeaderProps {
    title: string;
    subtitle: string;
    /** Returns to the choice of a source. */
    changeAction?: Action;
    children?: ReactNode;
}

export function ImportHeader({ title, subtitle, changeAction, children }: ImportHeaderProps): ReactElement {
    return (
        <StackHeader
            title={title}
            isForm
            trailing={changeAction && <IconButton icon="file-replace-outline" color="onHeader" {...changeAction} />}
        >
            <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
                {subtitle}
            </AppText>
            {children}
        </StackHeader>
    );
}
