import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import type { ApiFailure } from '../../services/apiFailure';
import type { PayStubDetail } from '../../state/api/endpoints.generated';
import { calculateStubTotals } from '../../state/pay/payTotals';
import { formatMoney } from '../../utils/money';
import { formatDateRange } from '../../utils/timeFormat';
import { type StubFormValues, toStubContent } from './stubFormValues';
import { useStubDraft } from './useStubDraft';

export type Refusal = Pick<ApiFailure, 'code' | 'message'>;

interface Payee {
    user_id: string;
    official_name: string;
}

interface StubActions {
    runningAction: 'save' | 'issue' | 'delete' | null;
    refusal: Refusal | null;
    submitDraft: () => void;
    submitIssue: () => void;
    confirmDelete: () => void;
}

const NEGATIVE_NET: Refusal = {
    code: 'negative_net',
    message: 'Deductions are more than the pay. Lower them, or keep the draft for their next pay run.',
};
const DRAFT_DELETED: Refusal = { code: 'not_found', message: 'This draft was deleted elsewhere. Save again to keep it.' };

/** Save, Issue and Delete of the stub editor, with their confirmations and refusals. */
export function useStubActions(form: UseFormReturn<StubFormValues>, payee: Payee, initialDraft: PayStubDetail | null): StubActions {
    const { currency } = useOrganization();
    const confirm = useConfirm();
    const closeForm = useCloseForm(form.formState.isDirty);
    const draft = useStubDraft(payee.user_id, initialDraft);
    const { save, isSaving } = useSave();
    const [lastAction, setLastAction] = useState<StubActions['runningAction']>(null);
    const [refusal, setRefusal] = useState<Refusal | null>(null);

    useEffect(() => form.subscribe({ formState: { values: true }, callback: () => setRefusal(null) }), [form]);

    const viewAction = { label: 'View', onPress: () => router.push(`/stub/${draft.id}`) };

    function showRefusal(failure: ApiFailure): boolean {
        if (failure.code === 'stub_issued') {
            closeForm('This stub has already been issued.', viewAction);
        } else if (failure.code === 'not_found') {
            draft.resetVersion();
            setRefusal(DRAFT_DELETED);
        } else {
            setRefusal({ code: failure.code, message: failure.details?.fields?.[0]?.message ?? failure.message });
        }
        return true;
    }

    function saveDraft(values: StubFormValues): Promise<void> {
        setLastAction('save');
        return save({
            request: () => draft.saveDraft(toStubContent(values)),
            onSuccess: () => closeForm('Draft saved.'),
            onRefusal: showRefusal,
            onRetry: submitDraft,
        });
    }

    async function confirmIssue(values: StubFormValues): Promise<void> {
        const content = toStubContent(values);
        const { net_cents } = calculateStubTotals(content.lines);
        if (net_cents < 0) return setRefusal(NEGATIVE_NET);

        const period = formatDateRange(content.period_start, content.period_end);
        const isConfirmed = await confirm({
            title: `Issue ${formatMoney(net_cents, currency)} to ${payee.official_name}?`,
            message: `They get the stub for ${period} in the app and by e-mail. It can’t be changed afterwards.`,
            confirmLabel: 'Issue stub',
        });
        if (!isConfirmed) return;
        setLastAction('issue');
        await save({
            request: () => draft.issueDraft(content),
            onSuccess: () => closeForm(`Stub issued to ${payee.official_name}.`, viewAction),
            onRefusal: showRefusal,
            onRetry: submitIssue,
        });
    }

    async function confirmDelete(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Delete this draft?',
            message: 'Its games stay unpaid. The fees and deductions you added are removed.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        setLastAction('delete');
        await save({ request: draft.deleteDraft, onSuccess: () => closeForm('Draft deleted.') });
    }

    function submitDraft(): void {
        void form.handleSubmit(saveDraft)();
    }

    function submitIssue(): void {
        void form.handleSubmit(confirmIssue)();
    }

    return { runningAction: isSaving ? lastAction : null, refusal, submitDraft, submitIssue, confirmDelete };
}
