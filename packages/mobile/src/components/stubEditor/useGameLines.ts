import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { type PayLineContent, useLazyPreviewStubQuery } from '../../state/api/endpoints.generated';
import type { Period } from '../pay/PeriodFields';
import type { StubFormValues } from './stubFormValues';

interface GameLineActions {
    isLoading: boolean;
    /** Replaces the game lines with the unpaid games of `period`, except those left off. */
    changePeriod: (period: Period) => void;
    leaveOffLine: (line: PayLineContent) => void;
    /** Adds every unpaid game of the current period, including those left off. */
    addAllGames: () => void;
}

export function useGameLines(form: UseFormReturn<StubFormValues>, userId: string): GameLineActions {
    const { id: orgId } = useOrganization();
    const [previewStub] = useLazyPreviewStubQuery();
    const { save: loadPreview, isSaving: isLoading } = useSave();
    const omittedIdsRef = useRef(new Set<PayLineContent['assignment_id']>());

    function setGameLines(lines: PayLineContent[]): void {
        const includedLines = lines.filter((line) => !omittedIdsRef.current.has(line.assignment_id));
        form.setValue('gameLines', includedLines, { shouldDirty: true });
    }

    function changePeriod(period: Period): void {
        void loadPreview({
            isReadOnly: true,
            request: () => previewStub({ orgId, userId, periodStart: period.period_start, periodEnd: period.period_end }).unwrap(),
            // The period and its games are set together, so that a failed request leaves them consistent.
            onSuccess: (preview) => {
                form.setValue('period', period, { shouldDirty: true });
                setGameLines(preview.lines);
            },
        });
    }

    function leaveOffLine(line: PayLineContent): void {
        omittedIdsRef.current.add(line.assignment_id);
        setGameLines(form.getValues('gameLines'));
    }

    function addAllGames(): void {
        omittedIdsRef.current.clear();
        changePeriod(form.getValues('period'));
    }

    return { isLoading, changePeriod, leaveOffLine, addAllGames };
}
