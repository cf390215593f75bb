import { getMinorUnitsPerUnit } from '../../utils/money';

const MIN_PLAUSIBLE_RATE_UNITS = 3;

/** 4500 for 45 USD cents, which was probably typed as whole dollars. Null for a plausible rate and for 0. */
export function getIntendedRate(rateCents: number, currency: string): number | null {
    const minorUnitsPerUnit = getMinorUnitsPerUnit(currency);
    const isImplausible = minorUnitsPerUnit > 1 && rateCents > 0 && rateCents < MIN_PLAUSIBLE_RATE_UNITS * minorUnitsPerUnit;
    return isImplausible ? rateCents * minorUnitsPerUnit : null;
}
