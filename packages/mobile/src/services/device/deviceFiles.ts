import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { FileService } from '../types';

// iOS ignores the page margins of the HTML's style sheet. The unit is points.
const IOS_PAGE_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

export const deviceFiles: FileService = {
    async sharePdf(fileName, html) {
        const { uri } = await Print.printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
        // expo-print picks a random name, which the recipient would see.
        const namedFile = new File(Paths.cache, fileName);
        await new File(uri).move(namedFile, { overwrite: true });
        await Sharing.shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async shareCsv(fileName, content) {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(content);
        await Sharing.shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },

    async pickSpreadsheet() {
        // No type filter: Android's file providers give CSV files many different media types.
        const { assets } = await DocumentPicker.getDocumentAsync();
        const asset = assets?.[0];
        if (!asset) return null;
        const part = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
        return {
            name: asset.name,
            size: asset.size,
            // React Native's FormData takes a file reference, which the DOM typings do not describe.
            appendTo: (formData, fieldName) => formData.append(fieldName, part as unknown as Blob),
        };
    },
};
