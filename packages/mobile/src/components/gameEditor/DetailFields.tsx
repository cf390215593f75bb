import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { FormTextField, Section } from '../common';
import type { GameForm, TextFieldName } from './gameForm';

const SHORT_FIELDS: { name: TextFieldName; label: string; maxLength: number; nextName: TextFieldName }[] = [
    { name: 'home_team', label: 'Home team', maxLength: 200, nextName: 'away_team' },
    { name: 'away_team', label: 'Away team', maxLength: 200, nextName: 'playing_field_name' },
    { name: 'playing_field_name', label: 'Field or court', maxLength: 120, nextName: 'game_number' },
    { name: 'game_number', label: 'Game number', maxLength: 60, nextName: 'notes' },
];

export function DetailFields({ form }: { form: GameForm }): ReactElement {
    return (
        <Section title="Optional details">
            <View style={layout.stack}>
                <View style={styles.grid}>
                    {SHORT_FIELDS.map(({ nextName, ...fieldProps }) => (
                        <View key={fieldProps.name} style={styles.cell}>
                            <FormTextField
                                {...fieldProps}
                                control={form.control}
                                autoCapitalize="words"
                                autoCorrect={false}
                                returnKeyType="next"
                                submitBehavior="submit"
                                onSubmitEditing={() => form.setFocus(nextName)}
                            />
                        </View>
                    ))}
                </View>
                <FormTextField control={form.control} name="notes" label="Notes for the crew" maxLength={2000} multiline />
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    cell: { flexGrow: 1, flexBasis: '45%' },
});
