import type { ReactElement, ReactNode } from 'react';
import { layout } from '../../styles/layout';
import { AppText, Header } from '../common';

/** The header of screens outside any organization. */
export function BrandHeader({ trailing }: { trailing?: ReactNode }): ReactElement {
    const bar = (
        <>
            <AppText variant="heading" color="onHeader" style={layout.fill}>
                Whistlebook
            </AppText>
            {trailing}
        </>
    );
    return <Header bar={bar} />;
}
