import type { ReactElement } from 'react';
import type { ImportHeader } from '../../state/api/endpoints.generated';
import { Button, ListRow, type Option, SelectField, Sheet, Stepper } from '../common';
import type { TableOptions } from './useImportSession';

const MAX_HEADER_ROW_NUMBER = 99;

interface TableReading {
    header_row_number: number;
    headers: ImportHeader[];
    columns: Record<string, number | null>;
}

interface ColumnMappingProps {
    /** The label of each field, in display order. */
    fieldLabels: Record<string, string>;
    reading: TableReading;
    missingFields?: string[];
    options: TableOptions;
    onChange: (changes: TableOptions) => void;
}

/** "7 matched, 2 not used" */
export function formatColumnSummary({ headers, columns }: TableReading): string {
    const usedIndexes = new Set(Object.values(columns));
    const matchedCount = headers.filter((header) => usedIndexes.has(header.column_index)).length;
    const unusedCount = headers.length - matchedCount;
    return unusedCount === 0 ? `${matchedCount} matched` : `${matchedCount} matched, ${unusedCount} not used`;
}

function toColumnOption({ column_index, name, sample_value }: ImportHeader): Option<number | null> {
    return { value: column_index, label: name || `Column ${column_index + 1}`, description: sample_value ?? 'Empty' };
}

export function ColumnMapping({ fieldLabels, reading, missingFields = [], options, onChange }: ColumnMappingProps): ReactElement {
    const columnOptions = [{ value: null, label: 'Not used' }, ...reading.headers.map(toColumnOption)];
    const columns = { ...reading.columns, ...options.columns };

    function renderField([field, label]: [string, string]): ReactElement {
        const columnIndex = columns[field] ?? null;
        const sampleValue = reading.headers.find((header) => header.column_index === columnIndex)?.sample_value;
        return (
            <SelectField
                key={field}
                label={label}
                options={columnOptions}
                value={columnIndex}
                hint={sampleValue ? `Such as “${sampleValue}”` : undefined}
                error={columnIndex === null && missingFields.includes(field) ? 'Choose the column that holds this.' : undefined}
                onChange={(value) => onChange({ columns: { ...options.columns, [field]: value } })}
            />
        );
    }

    const headerRowStepper = (
        <Stepper
            label="Header row"
            value={options.header_row_number ?? reading.header_row_number}
            min={1}
            max={MAX_HEADER_ROW_NUMBER}
            onChange={(rowNumber) => onChange({ header_row_number: rowNumber, columns: undefined })}
        />
    );
    return (
        <>
            <ListRow title="Header row" subtitle="The row that names the columns" trailing={headerRowStepper} />
            {Object.entries(fieldLabels).map(renderField)}
        </>
    );
}

export function ColumnSheet({ onClose, ...mappingProps }: ColumnMappingProps & { onClose: () => void }): ReactElement {
    return (
        <Sheet title="Columns" subtitle="Choose where your file has each detail." onClose={onClose}>
            <ColumnMapping {...mappingProps} />
            <Button label="Done" onPress={onClose} />
        </Sheet>
    );
}
