import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { useDeleteAccountMutation } from '../../state/api/endpoints.generated';
import { useAppDispatch } from '../../state/hooks';
import { sessionEnded } from '../../state/session/sessionSlice';
import { signOut } from '../../state/session/sessionThunks';
import { useAppTheme } from '../../styles/theme';
import { ListRow, RowCard, Section } from '../common';
import { useLastAssignerRefusal } from './useLastAssignerRefusal';

const SIGN_OUT_QUESTION = {
    title: 'Sign out?',
    message: 'To sign in again, you’ll need a new code from your e-mail.',
    confirmLabel: 'Sign out',
};

const DELETE_QUESTION = {
    title: 'Delete your account?',
    message:
        'You leave all your organizations and upcoming games. Your e-mail address, availability and calendar link are erased. ' +
        'Past games and issued pay stubs keep your name.\n\nThis can’t be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
};

export function AccountSection(): ReactElement {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();
    const { colors } = useAppTheme();
    const showLastAssignerRefusal = useLastAssignerRefusal();
    const [deleteAccount] = useDeleteAccountMutation();
    const signingOut = useSave();
    const deletion = useSave();

    async function confirmSignOut(): Promise<void> {
        if (await confirm(SIGN_OUT_QUESTION)) await signingOut.save({ request: () => dispatch(signOut()), isReadOnly: true });
    }

    async function confirmDeletion(): Promise<void> {
        if (!(await confirm(DELETE_QUESTION))) return;
        await deletion.save({
            request: async () => {
                await deleteAccount().unwrap();
                dispatch(sessionEnded());
            },
            onSuccess: () => showToast('Your account is deleted.'),
            onRefusal: showLastAssignerRefusal,
        });
    }

    const spinner = <ActivityIndicator color={colors.secondaryText} />;
    return (
        <Section title="Account">
            <RowCard>
                <ListRow
                    icon="logout"
                    title="Sign out"
                    hasChevron={false}
                    trailing={signingOut.isSaving && spinner}
                    onPress={confirmSignOut}
                />
                <ListRow
                    icon="trash-can-outline"
                    color="error"
                    title="Delete account"
                    hasChevron={false}
                    trailing={deletion.isSaving && spinner}
                    onPress={confirmDeletion}
                />
            </RowCard>
        </Section>
    );
}
