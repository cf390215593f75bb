import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useComposeMail } from '../../hooks/useComposeMail';
import { useOrganization } from '../../hooks/useOrganization';
import { type MembershipDetail, useGetMembershipQuery } from '../../state/api/endpoints.generated';
import { MEMBER_ROLE_LABELS } from '../../utils/memberText';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, Button, ButtonRow, EmptyState, Notice, QueryScreen, Screen, ScreenScroll, StackHeader } from '../common';
import { OwedCard, QualificationsSection, UpcomingGamesSection } from './MemberSections';
import { MemberStatusTag } from './MemberStatusTag';
import { getMemberName, isCurrentMember } from './memberText';
import { useInviteActions, useRevocation } from './useMemberActions';

const MAX_TITLE_LENGTH = 24;

interface MemberProps {
    member: MembershipDetail;
}

function MemberHeader({ member }: MemberProps): ReactElement {
    const name = getMemberName(member);
    return (
        <StackHeader title={MEMBER_ROLE_LABELS[member.role]} trailing={<MemberStatusTag status={member.status} />}>
            <View>
                <AppText
                    variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
                    color="onHeader"
                    role="heading"
                    numberOfLines={3}
                >
                    {name}
                </AppText>
                {member.display_name && member.invited_email ? (
                    <AppText variant="secondary" color="onHeaderSecondary" selectable>
                        {member.invited_email}
                    </AppText>
                ) : null}
            </View>
        </StackHeader>
    );
}

function StatusSummary({ member }: MemberProps): ReactElement | null {
    const { timezone } = useOrganization();
    const sentAt = formatDateTime(member.invited_at, timezone);
    switch (member.status) {
        case 'invited':
            return <Notice tone="warning" icon="email-outline" message={`Invite sent ${sentAt}. They haven’t answered yet.`} />;
        case 'declined':
            return (
                <EmptyState
                    icon="email-remove-outline"
                    title="Invite declined"
                    message={`It was sent ${sentAt}. You can invite them again.`}
                />
            );
        case 'revoked':
            return (
                <EmptyState
                    icon="account-off-outline"
                    title="No access"
                    message={member.invited_email ? 'You can invite them again at any time.' : 'They deleted their account.'}
                />
            );
        case 'active':
            if (member.role === 'official') return null;
            return (
                <EmptyState
                    icon="clipboard-account-outline"
                    title="Full access"
                    message="Assigners manage games, officials, rates and payroll."
                />
            );
    }
}

function MemberActions({ member, email }: MemberProps & { email: string }): ReactElement {
    const organization = useOrganization();
    const composeMail = useComposeMail();
    const { resendInvite, inviteAgain, isSaving: isInviting } = useInviteActions(member);
    const { confirmRevocation, isSaving: isRevoking } = useRevocation(member);
    const sendEmail = (): void => composeMail([email], organization.name);

    if (member.status === 'active') {
        return (
            <ButtonRow>
                <Button variant="dangerText" label="Revoke access" loading={isRevoking} onPress={confirmRevocation} />
                <Button icon="email-outline" label="E-mail" onPress={sendEmail} />
            </ButtonRow>
        );
    }
    if (member.status === 'invited') {
        return (
            <ButtonRow>
                <Button variant="dangerText" label="Withdraw invite" loading={isRevoking} onPress={confirmRevocation} />
                <Button label="Resend invite" loading={isInviting} onPress={resendInvite} />
            </ButtonRow>
        );
    }
    return (
        <ButtonRow>
            <Button variant="outlined" icon="email-outline" label="E-mail" onPress={sendEmail} />
            <Button label="Invite again" loading={isInviting} onPress={() => inviteAgain(email)} />
        </ButtonRow>
    );
}

function OfficialSections({ member }: MemberProps): ReactElement {
    const isActive = member.status === 'active';
    return (
        <>
            {(isActive || member.owed_cents > 0) && <OwedCard member={member} />}
            {isCurrentMember(member) && <QualificationsSection member={member} />}
            {isActive && <UpcomingGamesSection member={member} />}
        </>
    );
}

export function MemberScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useGetMembershipQuery({ id });
    const member = query.currentData;
    if (!member) return <QueryScreen title="Member" query={query} />;
    return (
        <Screen
            header={<MemberHeader member={member} />}
            footer={member.invited_email && <MemberActions member={member} email={member.invited_email} />}
        >
            <ScreenScroll isRefreshable>
                <StatusSummary member={member} />
                {member.role === 'official' && <OfficialSections member={member} />}
            </ScreenScroll>
        </Screen>
    );
}
