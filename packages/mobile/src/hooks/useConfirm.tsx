import { usePathname } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { type Answer, ConfirmDialog, type Question } from '../components/common/ConfirmDialog';
import { layout } from '../styles/layout';

type Confirm = (question: Question) => Promise<Answer>;

interface OpenDialog {
    question: Question;
    resolve: (answer: Answer) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
    const pathname = usePathname();
    const [dialog, setDialog] = useState<OpenDialog | null>(null);

    const confirm = useCallback<Confirm>((question) => {
        Keyboard.dismiss();
        return new Promise((resolve) => setDialog({ question, resolve }));
    }, []);

    // A dialog is dismissed when its screen is left, as after a notification tap or a sign-out.
    const [previousPathname, setPreviousPathname] = useState(pathname);
    if (pathname !== previousPathname) {
        setPreviousPathname(pathname);
        setDialog(null);
    }

    // Settles the promise of a dialog that closes without an answer.
    useEffect(() => () => dialog?.resolve(null), [dialog]);

    function answerQuestion(answer: Answer): void {
        dialog?.resolve(answer);
        setDialog(null);
    }

    return (
        <ConfirmContext value={confirm}>
            <View aria-hidden={dialog !== null} collapsable={false} style={layout.fill}>
                {children}
            </View>
            {dialog && <ConfirmDialog question={dialog.question} onAnswer={answerQuestion} />}
        </ConfirmContext>
    );
}

export function useConfirm(): Confirm {
    const confirm = use(ConfirmContext);
    if (!confirm) throw new Error('useConfirm must be called inside ConfirmProvider');
    return confirm;
}
