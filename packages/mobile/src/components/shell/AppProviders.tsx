import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { ConfirmProvider } from '../../hooks/useConfirm';
import { ToastProvider } from '../../hooks/useToast';
import { useAppSelector } from '../../state/hooks';
import { selectThemeChoice } from '../../state/preferences/preferencesSlice';
import { layout } from '../../styles/layout';
import { darkTheme, lightTheme } from '../../styles/theme';
import { SheetHost } from '../common/SheetHost';

const THEMES = {
    light: {
        paper: lightTheme,
        navigation: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightTheme.colors.background } },
    },
    dark: {
        paper: darkTheme,
        navigation: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkTheme.colors.background } },
    },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const themeChoice = useAppSelector(selectThemeChoice);
    const themes = THEMES[themeChoice === 'system' ? systemScheme : themeChoice];
    return (
        <GestureHandlerRootView style={layout.fill}>
            <PaperProvider theme={themes.paper}>
                <ThemeProvider value={themes.navigation}>
                    <StatusBar style="light" />
                    <ToastProvider>
                        <ConfirmProvider>
                            {/* Sheets render in this host, beneath the dialog and the toast, and can use both hooks. */}
                            <SheetHost>{children}</SheetHost>
                        </ConfirmProvider>
                    </ToastProvider>
                </ThemeProvider>
            </PaperProvider>
        </GestureHandlerRootView>
    );
}
