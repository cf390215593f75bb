const numberFormat = new Intl.NumberFormat('en-US');

// On Hermes, localeCompare creates a collator for each comparison.
const collator = new Intl.Collator();

export function compareNames(first: string, second: string): number {
    return collator.compare(first, second);
}

export function formatNumber(value: number): string {
    return numberFormat.format(value);
}

/** "1 game", "2,692 games" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
    return text.replaceAll(' ', '\u00a0');
}

/** Joins the parts that have text: "Referee · $45.00". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
    const words = name.trim().split(/\s+/);
    const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
    return outerWords.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}
