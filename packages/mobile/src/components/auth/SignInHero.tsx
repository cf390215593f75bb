import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { spacing, useAppTheme } from '../../styles/theme';
import { AppText, Icon } from '../common';

const STRIPE_WIDTH = 34;
const WINDOW_HEIGHT_FRACTION = 0.44;

function Stripes(): ReactElement {
    const { colors } = useAppTheme();
    const stripeCount = Math.ceil(useWindowDimensions().width / (2 * STRIPE_WIDTH)) + 1;
    return (
        <View style={[StyleSheet.absoluteFill, styles.stripes]}>
            {Array.from({ length: stripeCount }, (_, index) => (
                <View key={index} style={[styles.stripe, { backgroundColor: colors.headerStripe }]} />
            ))}
        </View>
    );
}

export function SignInHero(): ReactElement {
    const { colors } = useAppTheme();
    const paddingTop = useSafeAreaInsets().top + spacing.xl;
    const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
    return (
        <View style={[styles.hero, { paddingTop, minHeight, backgroundColor: colors.header }]}>
            <Stripes />
            <View style={[layout.column, styles.content]}>
                <View style={[styles.logo, { backgroundColor: colors.accent }]}>
                    <Icon name="whistle" size={46} color="onAccent" />
                </View>
                <AppText variant="total" color="onHeader">
                    Whistlebook
                </AppText>
                <AppText color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
                    Your games, your crew and your pay.
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { justifyContent: 'flex-end', paddingBottom: spacing.xl, overflow: 'hidden' },
    stripes: { flexDirection: 'row', gap: STRIPE_WIDTH },
    // Android does not draw skew transforms, so each stripe is rotated and extends past the hero.
    stripe: { width: STRIPE_WIDTH, marginVertical: -STRIPE_WIDTH, transform: [{ rotate: '10deg' }] },
    content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
    logo: { width: 72, height: 72, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
