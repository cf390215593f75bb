import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen, ScreenScroll } from '../common';
import { BrandHeader } from './BrandHeader';

export function NotFoundScreen(): ReactElement {
    return (
        <Screen header={<BrandHeader />}>
            <ScreenScroll>
                <EmptyState
                    icon="map-marker-question-outline"
                    title="Nothing here"
                    message="This link doesn’t lead to anything in Whistlebook."
                    action={{ label: 'Go to my games', onPress: () => router.replace('/') }}
                />
            </ScreenScroll>
        </Screen>
    );
}
