import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { PickedFile } from '../../services/types';
import { requireText } from '../../utils/forms';
import { AppText, Button, FormTextField, ListRow, Notice, RowCard, Screen, ScreenScroll, Section, StackHeader } from '../common';
import { useSpreadsheetPicker } from '../imports/useSpreadsheetPicker';
import { ROSTER_IMPORT_TITLE } from './rosterText';

// A validation rule, since an input's maxLength would silently cut a pasted list.
const MAX_LENGTH_RULE = { value: 100_000, message: 'This list is too long to paste. Choose it as a file instead.' };

export interface RosterSource {
    text: string;
    /** If set, it is imported and `text` is not. */
    file?: PickedFile;
}

interface RosterSourceFormProps {
    initialText: string;
    onSubmit: (source: RosterSource) => void;
}

export function RosterSourceForm({ initialText, onSubmit }: RosterSourceFormProps): ReactElement {
    const { control, handleSubmit } = useForm({ defaultValues: { text: initialText } });
    const text = useWatch({ control, name: 'text' });
    const { pickFile, refusalMessage } = useSpreadsheetPicker((file) => onSubmit({ text, file }));
    useLeaveGuard(text.trim() !== '');

    return (
        <Screen
            header={<StackHeader title={ROSTER_IMPORT_TITLE} isForm />}
            footer={<Button label="Preview invites" onPress={handleSubmit((values) => onSubmit(values))} />}
        >
            <ScreenScroll>
                <AppText color="secondaryText">
                    Each official gets an e-mail invite. You check the list before anything is sent.
                </AppText>
                <FormTextField
                    control={control}
                    name="text"
                    label="E-mail addresses"
                    placeholder={'dana@example.com\nMarcus Bell <marcus@example.com>'}
                    hint="Paste one per line, or separate them with commas."
                    rules={{ ...requireText('Paste at least one e-mail address.'), maxLength: MAX_LENGTH_RULE }}
                    multiline
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    style={styles.input}
                />
                <Section title="Or use a file">
                    <RowCard>
                        <ListRow
                            icon="file-table-outline"
                            title="Choose a roster file"
                            subtitle="CSV or Excel (.xlsx), with a column of addresses"
                            onPress={pickFile}
                        />
                    </RowCard>
                </Section>
                {refusalMessage && <Notice tone="error" message={refusalMessage} />}
            </ScreenScroll>
        </Screen>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 160, maxHeight: 240, textAlignVertical: 'top' },
});
