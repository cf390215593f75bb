import type { ReactElement } from 'react';
import type { GameImportOptions, GameImportReading } from '../../state/api/endpoints.generated';
import { formatDateTime } from '../../utils/timeFormat';
import { Button, Notice, SelectField, Sheet, Stepper, ListRow, SwitchRow } from '../common';
import { getTimezoneOptions } from '../organization/regionOptions';
import { DATE_ORDER_OPTIONS } from './importText';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

interface DateSheetProps {
    options: GameImportOptions;
    onChange: (changes: GameImportOptions) => void;
    reading: GameImportReading;
    /** The organization's zone, in which the first and last starts are shown. */
    displayTimezone: string;
    onClose: () => void;
}

export function DateSheet({ reading, displayTimezone, options, onChange, onClose }: DateSheetProps): ReactElement {
    const { date_order, year, clock_format, timezone, file_timezones, first_starts_at, last_starts_at } = {
        ...reading,
        ...options,
    };
    const formatStart = (instant: string): string => formatDateTime(instant, displayTimezone);
    return (
        <Sheet title="Dates and times" onClose={onClose}>
            {first_starts_at && last_starts_at && (
                <Notice
                    icon="calendar-range"
                    message={`First game: ${formatStart(first_starts_at)}\nLast game: ${formatStart(last_starts_at)}`}
                />
            )}
            {date_order && (
                <SelectField
                    label="Date order"
                    options={DATE_ORDER_OPTIONS}
                    value={date_order}
                    onChange={(value) => onChange({ date_order: value })}
                />
            )}
            <SelectField
                label="Time zone"
                options={getTimezoneOptions(timezone)}
                value={timezone}
                hint={file_timezones.length > 0 ? 'Only for rows that give no time zone of their own.' : undefined}
                onChange={(value) => onChange({ timezone: value })}
            />
            {year !== null && (
                <ListRow
                    title="Year of the first game"
                    trailing={
                        <Stepper
                            label="Year"
                            value={year}
                            min={MIN_YEAR}
                            max={MAX_YEAR}
                            onChange={(value) => onChange({ year: value })}
                        />
                    }
                />
            )}
            <SwitchRow
                title="Read times as daytime"
                subtitle="Without AM or PM, 1:00 to 6:59 means the afternoon."
                value={clock_format === 'daytime'}
                onChange={(isDaytime) => onChange({ clock_format: isDaytime ? 'daytime' : 'as_written' })}
            />
            <Button label="Done" onPress={onClose} />
        </Sheet>
    );
}
