import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentOrganization } from '../../state/session/memberSelectors';

export function AssignerStack(): ReactElement {
    const orgId = useAppSelector((state) => selectCurrentOrganization(state)?.id);
    // The key discards the filters and data of one organization's screens when another is chosen.
    return (
        <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <Fragment key={orgId}>{orgId && children}</Fragment>}
        />
    );
}
