import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import type { PayStubDetail, StubPreview } from '../../state/api/endpoints.generated';
import { calculateStubTotals } from '../../state/pay/payTotals';
import { type Action, AppText, Button, ButtonRow, IconButton, Notice, Screen, ScreenScroll, StackHeader } from '../common';
import { PeriodFields } from '../pay/PeriodFields';
import { GameLines } from './GameLines';
import { ManualLines } from './ManualLines';
import { RunningTotals } from './RunningTotals';
import { createFormValues, type StubFormValues } from './stubFormValues';
import { UnpaidNotices } from './UnpaidNotices';
import { useGameLines } from './useGameLines';
import { type Refusal, useStubActions } from './useStubActions';

interface StubFormProps {
    /** A stored draft, or the pre-filled lines of a new stub. */
    source: PayStubDetail | StubPreview;
    /** Replaces the form with the stored draft. */
    onReload: () => void;
}

export function StubForm({ source, onReload }: StubFormProps): ReactElement {
    const { currency } = useOrganization();
    const userId = source.user_id;
    const draft = 'id' in source ? source : null;
    const form = useForm<StubFormValues>({ defaultValues: createFormValues(source) });
    const [period, gameLines, manualLines] = useWatch({ control: form.control, name: ['period', 'gameLines', 'manualLines'] });
    const { runningAction, refusal, submitDraft, submitIssue, confirmDelete } = useStubActions(form, source, draft);
    const { isLoading, changePeriod, leaveOffLine, addAllGames } = useGameLines(form, userId);

    function getRefusalAction({ code }: Refusal): Action | undefined {
        if (code === 'stub_changed') return { label: 'Reload', onPress: onReload };
        const hasStaleLine = code === 'assignment_paid' || code === 'invalid_base_line';
        return hasStaleLine ? { label: 'Update games', onPress: () => changePeriod(period) } : undefined;
    }

    const lines = [...gameLines, ...manualLines];
    const isDisabled = isLoading || lines.length === 0;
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
                <PeriodFields period={period} onChange={changePeriod} />
                <UnpaidNotices
                    userId={userId}
                    period={period}
                    gameLines={gameLines}
                    onChangePeriod={changePeriod}
                    onAddAllGames={addAllGames}
                />
                <GameLines lines={gameLines} currency={currency} onLeaveOff={leaveOffLine} />
                <ManualLines form={form} currency={currency} />
            </ScreenScroll>
        </Screen>
    );
}
