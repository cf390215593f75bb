const NETWORK_ERROR_CODES = new Set([
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'EHOSTUNREACH',
    'ENETUNREACH',
    'ENOTFOUND',
    'EAI_AGAIN',
]);
// SQLSTATE: connection exceptions other than a protocol violation, shutdown and start-up, too many connections.
const UNAVAILABLE_SQLSTATE = /^(0800\d|57P0[123]|53300)$/;
// pg gives these errors no code.
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether `error` means that PostgreSQL is unreachable, as opposed to a query being wrong. */
export function isConnectionError(error: unknown): boolean {
    if (!(error instanceof Error)) return false;
    const code = 'code' in error ? String(error.code) : '';
    const isMissingUnixSocket = code === 'ENOENT' && 'syscall' in error && error.syscall === 'connect';
    return (
        NETWORK_ERROR_CODES.has(code) ||
        UNAVAILABLE_SQLSTATE.test(code) ||
        isMissingUnixSocket ||
        DRIVER_MESSAGE.test(error.message)
    );
}
