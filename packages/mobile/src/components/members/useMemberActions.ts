import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import {
    type MembershipDetail,
    useInviteMemberMutation,
    useResendInviteMutation,
    useRevokeMembershipMutation,
} from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import { useLastAssignerRefusal } from '../settings/useLastAssignerRefusal';
import { describeRevocation, getMemberName } from './memberText';

interface InviteActions {
    resendInvite: () => Promise<void>;
    inviteAgain: (email: string) => Promise<void>;
    isSaving: boolean;
}

export function useInviteActions(member: MembershipDetail): InviteActions {
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [resend] = useResendInviteMutation();
    const [invite] = useInviteMemberMutation();

    function resendInvite(): Promise<void> {
        return save({ request: () => resend({ id: member.id }).unwrap(), onSuccess: () => showToast('Invite sent again.') });
    }

    function inviteAgain(email: string): Promise<void> {
        return save({
            request: () => invite({ inviteMemberRequest: { org_id: member.org_id, email, role: member.role } }).unwrap(),
            onSuccess: ({ status }) => showToast(status === 'active' ? 'You are an official again.' : 'Invite sent.'),
        });
    }

    return { resendInvite, inviteAgain, isSaving };
}

interface Revocation {
    confirmRevocation: () => Promise<void>;
    isSaving: boolean;
}

/** Revokes an active member, or withdraws an open invite. */
export function useRevocation(member: MembershipDetail): Revocation {
    const confirm = useConfirm();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const showLastAssignerRefusal = useLastAssignerRefusal();
    const [revoke] = useRevokeMembershipMutation();
    const isSelf = useAppSelector(selectUserId) === member.user_id;
    const isInvite = member.status === 'invited';
    const name = getMemberName(member);

    function askToRevoke(): Promise<boolean | null> {
        if (isInvite) {
            const message = `${name} will no longer be able to accept it. You can invite them again later.`;
            return confirm({ title: 'Withdraw this invite?', message, confirmLabel: 'Withdraw', isDestructive: true });
        }
        return confirm({
            title: isSelf ? `Stop being an ${member.role}?` : `Revoke access for ${name}?`,
            message: describeRevocation(member, isSelf, Date.now()),
            confirmLabel: 'Revoke',
            isDestructive: true,
        });
    }

    async function confirmRevocation(): Promise<void> {
        if (!(await askToRevoke())) return;
        await save({
            request: () => revoke({ id: member.id }).unwrap(),
            onSuccess: () => showToast(isInvite ? 'Invite withdrawn.' : `${name} is no longer an ${member.role}.`),
            onRefusal: showLastAssignerRefusal,
        });
    }

    return { confirmRevocation, isSaving };
}
