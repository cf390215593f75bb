const MAX_EXCERPT_LENGTH = 60;
// createCsv writes an apostrophe before text that a spreadsheet would run as a formula.
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;

/** Removes the differences that come from how a file was saved, and the characters that PostgreSQL cannot store. */
export function cleanCellText(text: string): string {
    return text
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(/[^\S\n ]/g, ' ')
        .replace(/(?!\n)[\p{Control}\p{Surrogate}]/gu, '')
        .trim()
        .replace(FORMULA_ESCAPE, '');
}

/** The form in which headers and keywords are compared: without case, spaces or punctuation. */
export function normalizeKeyword(text: string): string {
    return text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^\p{Letter}\p{Number}]/gu, '');
}

/** Shortens a cell for a message or a sample. */
export function getExcerpt(text: string): string {
    return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}
