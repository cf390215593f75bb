import type { RequestHandler } from 'express';
import multer from 'multer';
import { createFieldError } from '../errors.js';
import { createLimitError, MAX_FILE_BYTES } from '../services/tables/limits.js';

const readSingleFile = multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 } }).single('file');

/** Reads a multipart body into memory. The bytes of its `file` part become `body.file`. */
export const readUploadBody: RequestHandler = (request, response, next) => {
    readSingleFile(request, response, (error: unknown) => {
        if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') return next(createLimitError('file_size'));
        if (error) return next(createFieldError('file', 'The upload couldn’t be read. Choose one file and try again.'));
        request.body = { ...request.body, file: request.file?.buffer };
        next();
    });
};
