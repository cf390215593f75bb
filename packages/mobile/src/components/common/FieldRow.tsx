import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme';

const DEFAULT_MIN_WIDTH = 120;

interface FieldRowProps {
    /** The width that each child needs at the default text size. */
    minWidths?: number[];
    children: ReactNode;
}

/** Fields side by side, which wrap on a narrow screen or with large text. */
export function FieldRow({ minWidths, children }: FieldRowProps): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row}>
            {Children.map(children, (child, index) => {
                if (!child) return null;
                const minWidth = minWidths?.[index] ?? DEFAULT_MIN_WIDTH;
                return <View style={{ flexGrow: minWidth, flexShrink: 1, flexBasis: minWidth * fontScale }}>{child}</View>;
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
