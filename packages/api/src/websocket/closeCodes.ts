/** The app signs out on `unauthenticated` and reconnects on any other code. */
export const CLOSE_CODES = {
    goingAway: 1001,
    tryAgainLater: 1013,
    invalidMessage: 4400,
    unauthenticated: 4401,
    authenticationTimeout: 4408,
} as const;
