import { useForm, type UseFormReturn } from 'react-hook-form';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type MemberRole, type Membership, useInviteMemberMutation } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectOfficialOrganizations, selectUser } from '../../state/session/memberSelectors';
import { showFieldErrors } from '../../utils/forms';
import { getMemberName } from './memberText';

const JOINED_MESSAGE = 'You are now an official too.';

interface InviteValues {
    email: string;
    name: string;
    role: MemberRole;
}

interface InviteForm {
    form: UseFormReturn<InviteValues>;
    submitForm: () => Promise<void>;
    /** Undefined if the assigner is already an official here. */
    addSelfAsOfficial: (() => Promise<void>) | undefined;
    isSaving: boolean;
}

export function useInviteForm(initialRole: MemberRole): InviteForm {
    const { id: orgId } = useOrganization();
    const user = useAppSelector(selectUser);
    const isOfficial = useAppSelector(selectOfficialOrganizations).some(({ id }) => id === orgId);
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [inviteMember] = useInviteMemberMutation();
    const form = useForm<InviteValues>({ defaultValues: { email: '', name: '', role: initialRole } });
    const closeForm = useCloseForm(form.formState.isDirty);

    function sendInvite(values: InviteValues): Promise<Membership> {
        return inviteMember({ inviteMemberRequest: { org_id: orgId, ...values } }).unwrap();
    }

    function showResult(membership: Membership): void {
        const hasJoined = !isOfficial && membership.role === 'official' && membership.user_id === user?.id;
        if (membership.status === 'active' && !hasJoined) {
            form.setError('email', { message: `${getMemberName(membership)} is already an ${membership.role} here.` });
            return;
        }
        closeForm(hasJoined ? JOINED_MESSAGE : `${membership.invited_email} is invited.`);
    }

    function saveValues(values: InviteValues): Promise<void> {
        return save({
            request: () => sendInvite(values),
            onSuccess: showResult,
            onRefusal: (failure) => showFieldErrors(failure, form.setError, ['email', 'name']),
            onRetry: submitForm,
        });
    }

    function submitForm(): Promise<void> {
        return form.handleSubmit(saveValues)();
    }

    function addAsOfficial(email: string): Promise<void> {
        return save({
            request: () => sendInvite({ email, name: '', role: 'official' }),
            // A half-typed invite keeps the form open.
            onSuccess: () => (form.formState.isDirty ? showToast(JOINED_MESSAGE) : closeForm(JOINED_MESSAGE)),
        });
    }

    const ownEmail = user?.email;
    return { form, submitForm, isSaving, addSelfAsOfficial: ownEmail && !isOfficial ? () => addAsOfficial(ownEmail) : undefined };
}
