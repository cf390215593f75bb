import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A person's initials, or a dashed outline when `name` is null. */
export function Avatar({ name }: { name: string | null }): ReactElement {
    const { colors } = useAppTheme();
    if (name === null) {
        return (
            <View style={[styles.circle, styles.empty, { borderColor: colors.outline }]}>
                <Icon name="account-outline" />
            </View>
        );
    }
    return (
        <View aria-hidden style={[styles.circle, { backgroundColor: colors.primaryContainer }]}>
            <AppText variant="secondaryStrong" color="onPrimaryContainer" allowFontScaling={false}>
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
    empty: { borderWidth: 1, borderStyle: 'dashed' },
});
