import { getLocales } from 'expo-localization';

const MAX_AMOUNT_CENTS = 100_000_000;

interface CurrencyFormat {
    numberFormat: Intl.NumberFormat;
    minorUnitsPerUnit: number;
}

// Creating an Intl.NumberFormat is slow on Hermes.
const formatsByCurrency = new Map<string, CurrencyFormat>();

function getCurrencyFormat(currency: string): CurrencyFormat {
    let format = formatsByCurrency.get(currency);
    if (!format) {
        const options = { style: 'currency', currency, numberingSystem: 'latn' } as const;
        const numberFormat = new Intl.NumberFormat(getLocales()[0].languageTag, options);
        format = { numberFormat, minorUnitsPerUnit: 10 ** (numberFormat.resolvedOptions().maximumFractionDigits ?? 2) };
        formatsByCurrency.set(currency, format);
    }
    return format;
}

/** 100 for USD, 1 for JPY. */
export function getMinorUnitsPerUnit(currency: string): number {
    return getCurrencyFormat(currency).minorUnitsPerUnit;
}

/** "$45.00" for 4500 USD, "¥4,500" for 4500 JPY, "−$5.00" for -500 USD. */
export function formatMoney(amountCents: number, currency: string): string {
    const { numberFormat, minorUnitsPerUnit } = getCurrencyFormat(currency);
    const text = numberFormat.format(Math.abs(amountCents) / minorUnitsPerUnit);
    return amountCents < 0 ? `−${text}` : text;
}

function extractDigits(text: string): string {
    return text.replace(/\D/g, '');
}

/** Reads the minor units from a money field whose text changed from `previousText` to `typedText`. */
export function parseMoneyDigits(typedText: string, previousText: string): number {
    const digits = extractDigits(typedText);
    const previousDigits = extractDigits(previousText);
    // Where the symbol follows the number ("45,00 €"), backspace removes the symbol and no digit.
    const removedOnlySymbol = digits === previousDigits && typedText === previousText.slice(0, -1);
    const amountCents = Number(removedOnlySymbol ? digits.slice(0, -1) : digits);
    return amountCents > MAX_AMOUNT_CENTS ? Number(previousDigits) : amountCents;
}
