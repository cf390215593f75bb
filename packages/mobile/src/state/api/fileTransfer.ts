import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from '../../services/types';
import type { AppThunk } from '../store';
import { sendRequest } from './request';

// A whole season takes longer to upload and store than the usual 15 seconds.
const UPLOAD_TIMEOUT_MS = 120_000;

function requestOrThrow<Data>(config: AxiosRequestConfig): AppThunk<Promise<Data>> {
    return async (dispatch, getState, extra) => {
        const result = await sendRequest<Data>(config, { dispatch, getState, extra });
        if ('error' in result) throw result.error;
        return result.response.data;
    };
}

/** Downloads a CSV route and opens the share sheet. The bytes are passed on undecoded, which keeps the byte-order mark. */
export function shareCsvDownload(url: string, params: object, fileName: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const content = await dispatch(requestOrThrow<ArrayBuffer>({ url, params, responseType: 'arraybuffer' }));
        await services.files.shareCsv(fileName, new Uint8Array(content));
    };
}

interface Upload {
    url: string;
    file: PickedFile | null;
    fields: Record<string, string>;
    /** `fraction` runs from 0 to 1. */
    onProgress?: (fraction: number) => void;
}

export function uploadForm<Data>({ url, file, fields, onProgress }: Upload): AppThunk<Promise<Data>> {
    const formData = new FormData();
    Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
    file?.appendTo(formData, 'file');
    return requestOrThrow<Data>({
        url,
        method: 'POST',
        data: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
}
