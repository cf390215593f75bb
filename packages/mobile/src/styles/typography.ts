import { StyleSheet } from 'react-native';

export const fontFamilies = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    displaySemibold: 'BarlowSemiCondensed_600SemiBold',
    displayBold: 'BarlowSemiCondensed_700Bold',
} as const;

export const typography = StyleSheet.create({
    total: { fontFamily: fontFamilies.displayBold, fontSize: 44, lineHeight: 50 },
    title: { fontFamily: fontFamilies.displayBold, fontSize: 30, lineHeight: 36 },
    heading: { fontFamily: fontFamilies.displaySemibold, fontSize: 23, lineHeight: 28 },
    figure: { fontFamily: fontFamilies.displaySemibold, fontSize: 20, lineHeight: 24 },
    barTitle: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
    secondary: { fontFamily: fontFamilies.regular, fontSize: 13.5, lineHeight: 19 },
    secondaryMedium: { fontFamily: fontFamilies.medium, fontSize: 13.5, lineHeight: 19 },
    secondaryStrong: { fontFamily: fontFamilies.semibold, fontSize: 13.5, lineHeight: 19 },
    sectionLabel: {
        fontFamily: fontFamilies.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.6,
        textTransform: 'uppercase',
    },
    caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
    captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof typography;
