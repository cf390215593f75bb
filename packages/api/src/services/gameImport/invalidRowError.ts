/** Makes one row invalid and leaves the others alone. The message is the reason that the assigner sees. */
export class InvalidRowError extends Error {}
