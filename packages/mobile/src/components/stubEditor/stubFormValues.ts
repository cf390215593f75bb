import type {
    PayLineContent,
    PayLineInput,
    PayStubDetail,
    StubPreview,
    UpdateStubRequest,
} from '../../state/api/endpoints.generated';
import type { Period } from '../pay/PeriodFields';

export type ManualLine = Pick<PayLineInput, 'kind' | 'label' | 'amount_cents'>;

export interface StubFormValues {
    period: Period;
    /** Base rates and cancellation fees, whose amounts are fixed by their assignments. */
    gameLines: PayLineContent[];
    manualLines: ManualLine[];
}

export type StubContent = Omit<UpdateStubRequest, 'version'>;

export function createFormValues({ period_start, period_end, lines }: StubPreview | PayStubDetail): StubFormValues {
    return {
        period: { period_start, period_end },
        gameLines: lines.filter((line) => line.assignment_id !== null),
        manualLines: lines
            .filter((line) => line.assignment_id === null)
            .map(({ kind, label, amount_cents }) => ({ kind, label, amount_cents })),
    };
}

export function toStubContent({ period, gameLines, manualLines }: StubFormValues): StubContent {
    const lines = gameLines.map(({ kind, label, amount_cents, assignment_id }) => ({ kind, label, amount_cents, assignment_id }));
    return { ...period, lines: [...lines, ...manualLines] };
}
