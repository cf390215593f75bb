import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { fontFamilies } from './typography';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, card: 12, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** The header is navy in both themes, so the colors drawn on it are shared. */
const sharedColors = {
    header: '#0B1F3A',
    headerStripe: '#132B4B',
    headerControl: '#283A52',
    headerOutline: '#66758A',
    onHeader: '#ffffff',
    onHeaderSecondary: '#bcccdc',
    accent: '#F5A623',
    onAccent: '#0B1F3A',
    danger: '#b91c1c',
    onDanger: '#ffffff',
    acceptedMark: '#16a34a',
    pendingMark: '#F5A623',
    declinedMark: '#ef4444',
    unfilledMark: '#9fb3c8',
};

const lightPalette = {
    ...sharedColors,
    primary: '#243b53',
    onPrimary: '#ffffff',
    primaryContainer: '#e8eef5',
    onPrimaryContainer: '#243b53',
    background: '#f3f5f8',
    surface: '#ffffff',
    text: '#111827',
    secondaryText: '#566173',
    divider: '#e5e7eb',
    outline: '#8792a2',
    successTint: '#dcfce7',
    success: '#166534',
    warningTint: '#fef3c7',
    warning: '#92400e',
    errorTint: '#fee2e2',
    error: '#b91c1c',
    infoTint: '#eff6ff',
    info: '#1d4ed8',
    inverseSurface: '#0B1F3A',
    inverseOnSurface: '#ffffff',
    inversePrimary: '#F5A623',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
    ...sharedColors,
    primary: '#bcccdc',
    onPrimary: '#0B1F3A',
    primaryContainer: '#243b53',
    onPrimaryContainer: '#d9e2ec',
    background: '#0A1220',
    surface: '#162236',
    text: '#f3f5f8',
    secondaryText: '#9fb3c8',
    divider: '#2A3A55',
    outline: '#627d98',
    successTint: '#12351f',
    success: '#86efac',
    warningTint: '#3d2c0a',
    warning: '#fcd34d',
    errorTint: '#431717',
    error: '#fca5a5',
    infoTint: '#14284d',
    info: '#93c5fd',
    inverseSurface: '#e8eef5',
    inverseOnSurface: '#0B1F3A',
    inversePrimary: '#1d4ed8',
};

export type ColorName = keyof Palette;
type AppTheme = MD3Theme & { colors: Palette };
export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'info';

export const COLORS_BY_TONE: Record<Tone, { tint: ColorName; text: ColorName }> = {
    neutral: { tint: 'primaryContainer', text: 'onPrimaryContainer' },
    success: { tint: 'successTint', text: 'success' },
    warning: { tint: 'warningTint', text: 'warning' },
    error: { tint: 'errorTint', text: 'error' },
    info: { tint: 'infoTint', text: 'info' },
};

/** Sets every Paper color, so that none of Paper's default lavender remains. */
function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
    const { surface, text } = palette;
    return {
        ...baseTheme,
        // Android picks a bundled font by family name only; any other weight falls back to the system font.
        fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } }),
        colors: {
            ...palette,
            secondary: palette.primary,
            onSecondary: palette.onPrimary,
            secondaryContainer: palette.primaryContainer,
            onSecondaryContainer: palette.onPrimaryContainer,
            tertiary: palette.accent,
            onTertiary: palette.onAccent,
            tertiaryContainer: palette.warningTint,
            onTertiaryContainer: palette.warning,
            onError: surface,
            errorContainer: palette.errorTint,
            onErrorContainer: palette.error,
            onBackground: text,
            onSurface: text,
            surfaceVariant: palette.primaryContainer,
            onSurfaceVariant: palette.secondaryText,
            surfaceDisabled: `${text}1f`,
            onSurfaceDisabled: `${text}73`,
            outlineVariant: palette.divider,
            shadow: '#000000',
            scrim: '#000000',
            backdrop: '#0A122099',
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
