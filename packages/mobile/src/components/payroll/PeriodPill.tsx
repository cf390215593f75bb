import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { useToday } from '../../hooks/useToday';
import { addToDate, getStartOfWeek } from '../../utils/time';
import { formatDate, formatDateRange, formatShortDate } from '../../utils/timeFormat';
import { DateTimeField, HeaderPill, OptionRow, Sheet } from '../common';

interface PeriodPillProps {
    /** The date of the earliest unpaid game. Undefined while it is loading. */
    periodStart: string | undefined;
    /** Undefined means today. */
    periodEnd: string | undefined;
    onChange: (periodEnd: string | undefined) => void;
}

function createPresets(today: string): { label: string; date: string }[] {
    return [
        { label: 'Through today', date: today },
        { label: 'Through last week', date: addToDate(getStartOfWeek(today), -1, 'day') },
        { label: 'Through last month', date: addToDate(`${today.slice(0, 7)}-01`, -1, 'day') },
    ];
}

export function PeriodPill({ periodStart, periodEnd, onChange }: PeriodPillProps): ReactElement {
    const { timezone } = useOrganization();
    const today = useToday(timezone);
    const [isOpen, setIsOpen] = useState(false);
    const endDate = periodEnd ?? today;
    const label =
        periodStart && periodStart < endDate ? formatDateRange(periodStart, endDate) : `Through ${formatShortDate(endDate)}`;

    function selectDate(date: string): void {
        setIsOpen(false);
        onChange(date === today ? undefined : date);
    }

    return (
        <>
            <HeaderPill label={label} accessibilityLabel={`Period: ${label}`} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title="Pay period" subtitle="It starts with the earliest unpaid game." onClose={() => setIsOpen(false)}>
                    <View>
                        {createPresets(today).map((preset) => (
                            <OptionRow
                                key={preset.label}
                                label={preset.label}
                                description={formatDate(preset.date)}
                                isSelected={preset.date === endDate}
                                onPress={() => selectDate(preset.date)}
                            />
                        ))}
                    </View>
                    <DateTimeField mode="date" label="Or pick the last day" value={endDate} onChange={selectDate} />
                </Sheet>
            )}
        </>
    );
}
