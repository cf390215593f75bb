import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../styles/theme';
import { navigateBack } from '../../utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
    /** The first row: a title and its controls. */
    bar: ReactNode;
    /** Further rows on the navy background. */
    children?: ReactNode;
}

export function Header({ bar, children }: HeaderProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
            <View style={[layout.column, styles.bar]}>{bar}</View>
            {children ? <View style={[layout.column, styles.details]}>{children}</View> : null}
        </View>
    );
}

interface StackHeaderProps {
    title: string;
    /** A form shows a close button in place of the back arrow. */
    isForm?: boolean;
    trailing?: ReactNode;
    children?: ReactNode;
}

/** The header of a screen that was opened from another. */
export function StackHeader({ title, isForm, trailing, children }: StackHeaderProps): ReactElement {
    const bar = (
        <>
            <View style={styles.backButton}>
                <IconButton
                    icon={isForm ? 'close' : 'arrow-left'}
                    label={isForm ? 'Close' : 'Back'}
                    color="onHeader"
                    onPress={navigateBack}
                />
            </View>
            <AppText variant="barTitle" color="onHeader" role="heading" numberOfLines={1} style={layout.fill}>
                {title}
            </AppText>
            {trailing}
        </>
    );
    return <Header bar={bar}>{children}</Header>;
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: MIN_TOUCH_SIZE + spacing.md },
    backButton: { marginLeft: -10 },
    details: { gap: spacing.sm, paddingBottom: 14 },
});
