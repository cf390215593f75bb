import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { DateOrder, GameImportOptions, GameImportReading, ImportQuestion } from '../../state/api/endpoints.generated';
import { formatDateTime } from '../../utils/timeFormat';
import {
    AppText,
    Button,
    Notice,
    type Option,
    OptionRow,
    RowCard,
    SelectField,
    Sheet,
    Stepper,
    ListRow,
    SwitchRow,
} from '../common';
import { getTimezoneOptions } from '../organization/regionOptions';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

export const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
    { value: 'mdy', label: 'Month first', description: '3/4 is March 4' },
    { value: 'dmy', label: 'Day first', description: '3/4 is April 3' },
];

interface OptionsProps {
    options: GameImportOptions;
    onChange: (changes: GameImportOptions) => void;
}

function Question({ question, options, onChange }: OptionsProps & { question: ImportQuestion }): ReactElement {
    const currentYear = new Date(useNow()).getFullYear();
    const yearOptions = [currentYear - 1, currentYear, currentYear + 1].map((year) => ({ value: year, label: String(year) }));
    const isYear = question.option === 'year';
    const choices: Option<DateOrder | number>[] = isYear ? yearOptions : DATE_ORDER_OPTIONS;
    return (
        <>
            <AppText variant="heading" role="heading">
                {isYear ? 'Which year is the first game in?' : 'Does the day or the month come first?'}
            </AppText>
            <AppText color="secondaryText">{`Row ${question.row_number} of your file says “${question.sample_value}”.`}</AppText>
            <RowCard>
                {choices.map(({ value, ...texts }) => (
                    <OptionRow
                        key={value}
                        {...texts}
                        isSelected={options[question.option] === value}
                        onPress={() => onChange({ [question.option]: value })}
                    />
                ))}
            </RowCard>
        </>
    );
}

/** The questions of an `import_ambiguous` refusal. */
export function DateQuestions({ questions, ...optionsProps }: OptionsProps & { questions: ImportQuestion[] }): ReactElement[] {
    return questions.map((question) => <Question key={question.option} question={question} {...optionsProps} />);
}

interface DateSheetProps extends OptionsProps {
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
