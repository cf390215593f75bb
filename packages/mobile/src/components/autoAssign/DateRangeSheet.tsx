import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useToday } from '../../hooks/useToday';
import { type AssignmentProposalRequest, useListGameDaysQuery } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { addToDate } from '../../utils/time';
import { formatDate } from '../../utils/timeFormat';
import { Button, ChipScroller, ChoiceChip, DateTimeField, FieldRow, Section, Sheet } from '../common';

const MAX_DAY_COUNT = 31;
const MAX_SUGGESTION_COUNT = 14;

export type DateRange = Pick<AssignmentProposalRequest, 'start_date' | 'end_date'>;

interface DateRangeSheetProps {
    initialRange: DateRange;
    /** Called after `onClose`. */
    onSubmit: (range: DateRange) => void;
    onClose: () => void;
}

function validateRange({ start_date, end_date }: DateRange): string | undefined {
    if (end_date < start_date) return 'The end can’t be before the start.';
    return end_date >= addToDate(start_date, MAX_DAY_COUNT, 'day') ? `Choose at most ${MAX_DAY_COUNT} days.` : undefined;
}

export function DateRangeSheet({ initialRange, onSubmit, onClose }: DateRangeSheetProps): ReactElement {
    const { id: orgId, timezone } = useOrganization();
    const [range, setRange] = useState(initialRange);
    const { data } = useListGameDaysQuery({ orgId, startDate: useToday(timezone), hasOpenSlots: 'true' });
    const openDays = data?.days.slice(0, MAX_SUGGESTION_COUNT) ?? [];
    const error = validateRange(range);

    function submitRange(newRange: DateRange): void {
        onClose();
        onSubmit(newRange);
    }

    function setStartDate(date: string): void {
        setRange({ start_date: date, end_date: range.end_date < date ? date : range.end_date });
    }

    return (
        <Sheet title="Days to assign" onClose={onClose}>
            {openDays.length > 0 && (
                <Section title="Days with open slots">
                    <ChipScroller>
                        {openDays.map(({ date, open_slot_count }) => (
                            <ChoiceChip
                                key={date}
                                label={joinDetails(formatDate(date), formatCount(open_slot_count, 'slot'))}
                                onPress={() => submitRange({ start_date: date, end_date: date })}
                            />
                        ))}
                    </ChipScroller>
                </Section>
            )}
            <FieldRow>
                <DateTimeField mode="date" label="From" value={range.start_date} onChange={setStartDate} />
                <DateTimeField
                    mode="date"
                    label="Through"
                    value={range.end_date}
                    error={error}
                    onChange={(date) => setRange({ ...range, end_date: date })}
                />
            </FieldRow>
            <Button label="Propose crews" disabled={error !== undefined} onPress={() => submitRange(range)} />
        </Sheet>
    );
}
