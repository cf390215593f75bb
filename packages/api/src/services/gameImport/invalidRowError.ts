/** Makes one row invalid without affecting the others. The message is the reason that the assigner sees. */
export class InvalidRowError extends Error {}
