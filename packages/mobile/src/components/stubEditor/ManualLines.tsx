import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { requireText } from '../../utils/forms';
import { Button, ButtonRow, FieldRow, FormMoneyField, FormTextField, IconButton, Section } from '../common';
import type { ManualLine, StubFormValues } from './stubFormValues';

const MAX_LABEL_LENGTH = 200;
const MIN_FIELD_WIDTHS = [134, 96];
const AMOUNT_RULES = { min: { value: 1, message: 'Enter an amount.' } };

interface ManualLineFieldsProps {
    form: UseFormReturn<StubFormValues>;
    index: number;
    kind: ManualLine['kind'];
    currency: string;
    onRemove: () => void;
}

function ManualLineFields({ form, index, kind, currency, onRemove }: ManualLineFieldsProps): ReactElement {
    const isFee = kind === 'fee';
    return (
        <View style={styles.line}>
            <View style={layout.fill}>
                <FieldRow minWidths={MIN_FIELD_WIDTHS}>
                    <FormTextField
                        control={form.control}
                        name={`manualLines.${index}.label`}
                        rules={requireText('Say what it is for.')}
                        label={isFee ? 'Fee' : 'Deduction'}
                        placeholder={isFee ? 'Such as travel' : 'Such as dues'}
                        maxLength={MAX_LABEL_LENGTH}
                        returnKeyType="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => form.setFocus(`manualLines.${index}.amount_cents`)}
                    />

                    <FormMoneyField
                        control={form.control}
                        name={`manualLines.${index}.amount_cents`}
                        rules={AMOUNT_RULES}
                        label="Amount"
                        currency={currency}
                    />
                </FieldRow>
            </View>
            <View style={styles.removeButton}>
                <IconButton icon="close" label={`Remove this ${kind}`} onPress={onRemove} />
            </View>
        </View>
    );
}

export function ManualLines({ form, currency }: Pick<ManualLineFieldsProps, 'form' | 'currency'>): ReactElement {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'manualLines' });

    function addLine(kind: ManualLine['kind']): void {
        append({ kind, label: '', amount_cents: 0 }, { focusName: `manualLines.${fields.length}.label` });
    }

    return (
        <Section title="Fees and deductions">
            <View style={layout.stack}>
                {fields.map(({ id, kind }, index) => (
                    <ManualLineFields key={id} {...{ form, index, kind, currency }} onRemove={() => remove(index)} />
                ))}
                <ButtonRow>
                    <Button variant="tonal" label="Add fee" onPress={() => addLine('fee')} />
                    <Button variant="tonal" label="Add deduction" onPress={() => addLine('deduction')} />
                </ButtonRow>
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row' },
    removeButton: { marginTop: spacing.xs },
});
