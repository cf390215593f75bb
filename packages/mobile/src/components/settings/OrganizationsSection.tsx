import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type MemberRole, useLeaveMembershipMutation } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { type OwnMembership, selectActiveMemberships, selectOpenInvites } from '../../state/session/memberSelectors';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { MEMBER_ROLE_LABELS } from '../../utils/memberText';
import { AppText, ListRow, RowCard, Section, Touchable } from '../common';
import { InviteRow } from '../onboarding/InviteRow';
import { useLastAssignerRefusal } from './useLastAssignerRefusal';

const LEAVE_CONSEQUENCES: Record<MemberRole, string> = {
    official: 'You’ll be taken off its upcoming games. What you’ve earned is still paid, and the stub comes by e-mail.',
    assigner: 'You’ll no longer manage its games, officials and pay.',
};

function MembershipRow({ membership: { id, role }, organization }: OwnMembership): ReactElement {
    const confirm = useConfirm();
    const showToast = useToast();
    const showLastAssignerRefusal = useLastAssignerRefusal();
    const [leaveMembership] = useLeaveMembershipMutation();
    const { save, isSaving } = useSave();

    async function leaveOrganization(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Leave ${organization.name}?`,
            message: `${LEAVE_CONSEQUENCES[role]} To come back as an ${role}, you’ll need a new invite.`,
            confirmLabel: 'Leave',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await save({
            request: () => leaveMembership({ id }).unwrap(),
            onSuccess: () => showToast(`You’re no longer an ${role} of ${organization.name}.`),
            onRefusal: showLastAssignerRefusal,
        });
    }

    const leaveButton = (
        <Touchable
            aria-label={`Leave ${organization.name} as ${role}`}
            disabled={isSaving}
            onPress={leaveOrganization}
            style={styles.leaveButton}
        >
            <AppText variant="secondaryStrong" color={isSaving ? 'secondaryText' : 'error'} maxFontSizeMultiplier={1.4}>
                {isSaving ? 'Leaving…' : 'Leave'}
            </AppText>
        </Touchable>
    );
    return (
        <ListRow
            icon={role === 'official' ? 'whistle-outline' : 'clipboard-text-outline'}
            title={organization.name}
            subtitle={MEMBER_ROLE_LABELS[role]}
            trailing={leaveButton}
        />
    );
}

export function OrganizationsSection(): ReactElement {
    const memberships = useAppSelector(selectActiveMemberships);
    const invites = useAppSelector(selectOpenInvites);
    return (
        <Section title="Your organizations">
            <RowCard>
                {memberships.map((entry) => (
                    <MembershipRow key={entry.membership.id} {...entry} />
                ))}
                {invites.map((invite) => (
                    <InviteRow key={invite.membership.id} invite={invite} onOpen={router.push} />
                ))}
                <ListRow
                    icon="plus"
                    color="primary"
                    title="Create organization"
                    hasChevron={false}
                    onPress={() => router.push('/organization/new')}
                />
            </RowCard>
        </Section>
    );
}

const styles = StyleSheet.create({
    leaveButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
