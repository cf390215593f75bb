import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import {
    type PayLineContent,
    type PayStubDetail,
    type StubPreview,
    useLazyPreviewStubQuery,
} from '../../state/api/endpoints.generated';
import { calculateStubTotals } from '../../state/pay/payTotals';
import { type Action, AppText, Button, ButtonRow, IconButton, Notice, Screen, ScreenScroll, StackHeader } from '../common';
import { type Period, PeriodFields } from '../pay/PeriodFields';
import { GameLines } from './GameLines';
import { ManualLines } from './ManualLines';
import { RunningTotals } from './RunningTotals';
import { createFormValues, type StubFormValues } from './stubFormValues';
import { UnpaidNotices } from './UnpaidNotices';
import { type Refusal, useStubActions } from './useStubActions';

interface StubFormProps {
    /** A stored draft, or the pre-filled lines of a new stub. */
    source: PayStubDetail | StubPreview;
    /** Replaces the form with the stored draft. */
    onReload: () => void;
}

export function StubForm({ source, onReload }: StubFormProps): ReactElement {
    const { id: orgId, currency } = useOrganization();
    const userId = source.user_id;
    const draft = 'id' in source ? source : null;
    const form = useForm<StubFormValues>({ defaultValues: createFormValues(source) });
    const [period, gameLines, manualLines] = useWatch({ control: form.control, name: ['period', 'gameLines', 'manualLines'] });
    const { runningAction, refusal, submitDraft, submitIssue, confirmDelete } = useStubActions(form, source, draft);
    const [previewStub] = useLazyPreviewStubQuery();
    const { save: loadPreview, isSaving: isFilling } = useSave();

    function setGameLines(lines: PayLineContent[]): void {
        form.setValue('gameLines', lines, { shouldDirty: true });
    }

    /** The period and its games change together, so that a failed request leaves them consistent. */
    function fillPeriod(newPeriod: Period): void {
        void loadPreview({
            isReadOnly: true,
            request: () =>
                previewStub({ orgId, userId, periodStart: newPeriod.period_start, periodEnd: newPeriod.period_end }).unwrap(),
            onSuccess: (preview) => {
                form.setValue('period', newPeriod, { shouldDirty: true });
                setGameLines(preview.lines);
            },
        });
    }

    function getRefusalAction({ code }: Refusal): Action | undefined {
        if (code === 'stub_changed') return { label: 'Reload', onPress: onReload };
        const hasStaleLine = code === 'assignment_paid' || code === 'invalid_base_line';
        return hasStaleLine ? { label: 'Update games', onPress: () => fillPeriod(period) } : undefined;
    }

    const lines = [...gameLines, ...manualLines];
    const isDisabled = isFilling || lines.length === 0;
    const deleteButton = draft && (
        <IconButton icon="trash-can-outline" label="Delete draft" color="onHeader" onPress={confirmDelete} />
    );
    const footer = (
        <>
            {refusal && <Notice tone="error" message={refusal.message} action={getRefusalAction(refusal)} />}
            <RunningTotals totals={calculateStubTotals(lines)} currency={currency} />
            <ButtonRow>
                <Button
                    variant="outlined"
                    label="Save draft"
                    disabled={isDisabled}
                    loading={runningAction === 'save'}
                    onPress={submitDraft}
                />
                <Button label="Issue" disabled={isDisabled} loading={runningAction === 'issue'} onPress={submitIssue} />
            </ButtonRow>
        </>
    );
    return (
        <Screen
            header={<StackHeader isForm title={draft ? 'Draft stub' : 'Generate stub'} trailing={deleteButton} />}
            footer={footer}
        >
            <ScreenScroll>
                <AppText variant="heading" role="heading">
                    {source.official_name}
                </AppText>
                <PeriodFields period={period} onChange={fillPeriod} />
                <UnpaidNotices userId={userId} period={period} gameLines={gameLines} onFillPeriod={fillPeriod} />
                <GameLines lines={gameLines} currency={currency} onChange={setGameLines} />
                <ManualLines form={form} currency={currency} />
            </ScreenScroll>
        </Screen>
    );
}
