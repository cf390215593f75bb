import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PlainInput } from './PlainInput';

const SEARCH_DELAY_MS = 250;

interface SearchFieldProps {
    label: string;
    /** Called with the trimmed text once typing pauses. */
    onSearch: (text: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactElement {
    const { colors } = useAppTheme();
    const [text, setText] = useState('');
    const reportSearch = useEffectEvent(onSearch);

    useEffect(() => {
        const timer = setTimeout(() => reportSearch(text.trim()), SEARCH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [text]);

    return (
        <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            <Icon name="magnify" />
            <PlainInput
                aria-label={label}
                placeholder={label}
                value={text}
                onChangeText={setText}
                maxLength={100}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={styles.input}
            />
            {text !== '' && <IconButton icon="close-circle" label="Clear search" onPress={() => setText('')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    input: { flex: 1, minWidth: 0, minHeight: 46 },
});
