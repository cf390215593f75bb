import { Blob } from 'node:buffer';
import type { PickedFile } from '../../src/services/types';
import { pressControl, type renderApp } from './renderApp';

type TestServices = Awaited<ReturnType<typeof renderApp>>['services'];

export function createCsvFile(lines: string[]): PickedFile {
    const content = new Blob([lines.join('\n')], { type: 'text/csv' });
    return {
        name: 'list.csv',
        size: content.size,
        appendTo: (formData, fieldName) => formData.append(fieldName, content, 'list.csv'),
    };
}

/** Presses the button that opens the file picker, and picks `file`. */
export async function pickFile(services: TestServices, file: PickedFile) {
    jest.mocked(services.files.pickSpreadsheet).mockResolvedValueOnce(file);
    await pressControl(/^Choose a (roster )?file/);
}
