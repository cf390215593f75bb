import { type DestinationStream, type Logger, pino } from 'pino';
import { isConnectionError } from '../db/connectionErrors.js';

// These hold codes and schema names. Messages and other fields can quote a row, an address or a URL.
const SAFE_ERROR_FIELDS = ['code', 'constraint', 'table', 'syscall', 'responseCode', 'command'];

function getStackFrames({ stack = '', message }: Error): string[] {
    const messageEndIndex = stack.indexOf(message) + message.length;
    return stack.slice(messageEndIndex).match(/(?<=^ {4}at ).+$/gm) ?? [];
}

/** Describes an error without the values that caused it. */
export function serializeError(error: unknown): object {
    if (!(error instanceof Error)) return { type: typeof error };
    return {
        type: error.constructor.name,
        ...Object.fromEntries(Object.entries(error).filter(([name]) => SAFE_ERROR_FIELDS.includes(name))),
        ...(isConnectionError(error) ? { message: error.message } : { stack: getStackFrames(error) }),
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

/** The production logger: JSON lines on standard output, free of personal data. */
export function createLogger(destination?: DestinationStream): Logger {
    return pino({ serializers: { err: serializeError } }, destination);
}
