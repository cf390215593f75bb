/** The browser stand-ins' keys in local storage. The screenshot script sets them too. */
export const STORAGE_KEYS = {
    session: 'dev/session',
    apiUrl: 'dev/apiUrl',
    isPushRefused: 'dev/isPushRefused',
} as const;
