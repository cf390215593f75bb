import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectIsRestored } from '../../state/session/sessionSlice';
import { fontAssets } from '../../styles/fontAssets';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isRestored = useAppSelector(selectIsRestored);
    const isReady = isRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <AppProviders>
            <RootNavigator />
        </AppProviders>
    );
}
