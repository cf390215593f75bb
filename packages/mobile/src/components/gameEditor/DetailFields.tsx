import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { FieldRow, FormTextField, Section } from '../common';
import type { GameForm, TextFieldName } from './gameForm';

interface ShortFieldProps {
    form: GameForm;
    name: TextFieldName;
    label: string;
    maxLength: number;
    /** The field that the return key focuses. */
    nextName: TextFieldName;
}

function ShortField({ form, nextName, ...fieldProps }: ShortFieldProps): ReactElement {
    return (
        <FormTextField
            {...fieldProps}
            control={form.control}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(nextName)}
        />
    );
}

export function DetailFields({ form }: { form: GameForm }): ReactElement {
    return (
        <Section title="Optional details">
            <View style={layout.stack}>
                <FieldRow>
                    <ShortField form={form} name="home_team" label="Home team" maxLength={200} nextName="away_team" />
                    <ShortField form={form} name="away_team" label="Away team" maxLength={200} nextName="playing_field_name" />
                </FieldRow>
                <FieldRow>
                    <ShortField
                        form={form}
                        name="playing_field_name"
                        label="Field or court"
                        maxLength={120}
                        nextName="game_number"
                    />
                    <ShortField form={form} name="game_number" label="Game number" maxLength={60} nextName="notes" />
                </FieldRow>
                <FormTextField control={form.control} name="notes" label="Notes for the crew" maxLength={2000} multiline />
            </View>
        </Section>
    );
}
