import * as DocumentPicker from 'expo-document-picker';
import type { FileService } from '../../src/services/types';

function downloadFile(fileName: string, content: Blob): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}

export const browserFiles: FileService = {
    // The browser's print dialog saves the page as a PDF.
    async sharePdf(_fileName, html) {
        const frame = document.createElement('iframe');
        frame.hidden = true;
        frame.srcdoc = html;
        frame.onload = () => frame.contentWindow?.print();
        document.body.append(frame);
    },

    shareCsv: async (fileName, content) => downloadFile(fileName, new Blob([content], { type: 'text/csv' })),

    async pickSpreadsheet() {
        const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
        const file = assets?.[0]?.file;
        if (!file) return null;
        return { name: file.name, size: file.size, appendTo: (formData, fieldName) => formData.append(fieldName, file) };
    },
};
