import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';

export interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** True for the confirm button, false for the cancel button, and null if the dialog is dismissed. */
export type Answer = boolean | null;

export function ConfirmDialog({ question, onAnswer }: { question: Question; onAnswer: (answer: Answer) => void }): ReactElement {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = question;

    return (
        <Dialog visible onDismiss={() => onAnswer(null)} style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
                <AppText color="secondaryText" style={styles.message}>
                    {message}
                </AppText>
                <ButtonRow>
                    <Button variant="outlined" label={cancelLabel} onPress={() => onAnswer(false)} />
                    <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
                </ButtonRow>
            </ScrollView>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: { width: '90%', maxWidth: 420, maxHeight: '90%', alignSelf: 'center', borderRadius: 20 },
    content: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
    message: { marginBottom: spacing.md },
});
