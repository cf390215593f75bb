export const CODE_LENGTH = 6;

/** Reads the code from the input's text. Digits that do not fit after `previousCode` start a new code. */
export function parseCode(typedText: string, previousCode: string): string {
    const digits = typedText.replace(/\D/g, '');
    const startsNewCode = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
    const codeDigits = startsNewCode ? digits.slice(previousCode.length) : digits;
    return codeDigits.slice(0, CODE_LENGTH);
}
