import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The stack of a route group. Screens draw their own headers. */
export function GroupStack(): ReactElement {
    return <Stack screenOptions={{ headerShown: false }} />;
}
