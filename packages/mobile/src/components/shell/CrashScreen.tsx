import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { EmptyState, Screen, ScreenScroll } from '../common';
import { AppProviders } from './AppProviders';
import { BrandHeader } from './BrandHeader';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { crashReporter } = useServices();
    useEffect(() => crashReporter.recordError(error), [crashReporter, error]);
    return (
        <AppProviders>
            <Screen header={<BrandHeader />}>
                <ScreenScroll>
                    <EmptyState
                        icon="alert-circle-outline"
                        title="Something went wrong"
                        message="Your games and pay are safe."
                        action={{ label: 'Try again', onPress: retry }}
                    />
                </ScreenScroll>
            </Screen>
        </AppProviders>
    );
}
