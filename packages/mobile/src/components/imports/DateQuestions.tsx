import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { DateOrder, GameImportOptions, ImportQuestion } from '../../state/api/endpoints.generated';
import { AppText, type Option, OptionRow, RowCard } from '../common';
import { DATE_ORDER_OPTIONS } from './importText';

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
