// The server's limits that more than one screen applies.
export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PAGE_SIZE = 200;
