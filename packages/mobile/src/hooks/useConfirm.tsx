import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { AppText } from '../components/common/AppText';
import { Button, ButtonRow } from '../components/common/Button';
import { spacing } from '../styles/theme';

interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** Resolves to true for the confirm button, false for the cancel button, and null if the dialog is dismissed. */
type Confirm = (question: Question) => Promise<boolean | null>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
    const [open, setOpen] = useState<(Question & { resolve: (answer: boolean | null) => void }) | null>(null);
    const confirm = useCallback<Confirm>((question) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setOpen({ ...question, resolve }));
    }, []);

    function answerQuestion(answer: boolean | null): void {
        setOpen(null);
        open?.resolve(answer);
    }

    return (
        <ConfirmContext value={confirm}>
            {children}
            {open && (
                <Dialog visible onDismiss={() => answerQuestion(null)} style={styles.dialog}>
                    <ScrollView contentContainerStyle={styles.content}>
                        <AppText variant="heading" role="heading">
                            {open.title}
                        </AppText>
                        <AppText color="secondaryText" style={styles.message}>
                            {open.message}
                        </AppText>
                        <ButtonRow>
                            <Button variant="outlined" label={open.cancelLabel ?? 'Cancel'} onPress={() => answerQuestion(false)} />
                            <Button
                                variant={open.isDestructive ? 'danger' : 'primary'}
                                label={open.confirmLabel}
                                onPress={() => answerQuestion(true)}
                            />
                        </ButtonRow>
                    </ScrollView>
                </Dialog>
            )}
        </ConfirmContext>
    );
}

export function useConfirm(): Confirm {
    const confirm = use(ConfirmContext);
    if (!confirm) throw new Error('useConfirm must be called inside ConfirmProvider');
    return confirm;
}

const styles = StyleSheet.create({
    dialog: { width: '90%', maxWidth: 420, maxHeight: '90%', alignSelf: 'center', borderRadius: 20 },
    content: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
    message: { marginBottom: spacing.md },
});
