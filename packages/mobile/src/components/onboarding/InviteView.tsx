import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { useAcceptInviteMutation, useDeclineInviteMutation } from '../../state/api/endpoints.generated';
import { useAppDispatch } from '../../state/hooks';
import { getHomeHref, openInView } from '../../state/navigation/navigationSlice';
import type { OwnMembership } from '../../state/session/memberSelectors';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { MEMBER_ROLE_LABELS } from '../../utils/memberText';
import { AppText, Button, ButtonRow, EmptyState, Screen, ScreenScroll } from '../common';
import { NameField } from './NameField';
import { useOptionalName } from './useOptionalName';

interface InviteViewProps {
    invite: OwnMembership;
    header: ReactNode;
    /** The server has stored the answer; the next sync removes the invite. */
    onAnswered?: () => void;
    onDeclined?: () => void;
}

export function InviteView({
    invite: { membership, organization },
    header,
    onAnswered,
    onDeclined,
}: InviteViewProps): ReactElement {
    const { id, role } = membership;
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();
    const { colors } = useAppTheme();
    const ownName = useOptionalName(membership.invited_name);
    const [sendAccept] = useAcceptInviteMutation();
    const [sendDecline] = useDeclineInviteMutation();
    const acceptance = useSave();
    const decline = useSave();

    function acceptInvite(): void {
        void acceptance.save({
            request: async () => {
                await ownName.saveName();
                await sendAccept({ id }).unwrap();
                onAnswered?.();
            },
            onSuccess: () => {
                showToast(`You joined ${organization.name}.`);
                dispatch(openInView({ role, orgId: organization.id }, getHomeHref(role)));
            },
        });
    }

    async function declineInvite(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Decline this invite?',
            message: `To join ${organization.name} later, you’ll need a new invite.`,
            confirmLabel: 'Decline invite',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await decline.save({
            request: async () => {
                await sendDecline({ id }).unwrap();
                onAnswered?.();
            },
            onSuccess: () => {
                showToast('Invite declined.');
                onDeclined?.();
            },
        });
    }

    const footer = (
        <>
            {ownName.isRequested && <NameField control={ownName.control} hint="Optional. Assigners and crew partners see it." />}
            <ButtonRow>
                <Button
                    variant="outlined"
                    label="Decline"
                    disabled={acceptance.isSaving}
                    loading={decline.isSaving}
                    onPress={declineInvite}
                />
                <Button label="Accept" disabled={decline.isSaving} loading={acceptance.isSaving} onPress={acceptInvite} />
            </ButtonRow>
        </>
    );
    return (
        <Screen header={header} footer={footer}>
            <ScreenScroll isRefreshable>
                <EmptyState icon="whistle" title={organization.name} message="invited you to join as an">
                    <View style={[styles.rolePill, { backgroundColor: colors.primaryContainer }]}>
                        <AppText variant="bodyStrong" color="onPrimaryContainer">
                            {MEMBER_ROLE_LABELS[role]}
                        </AppText>
                    </View>
                </EmptyState>
            </ScreenScroll>
        </Screen>
    );
}

const styles = StyleSheet.create({
    rolePill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.pill },
});
