import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { formatMoney, getMinorUnitsPerUnit } from '../../utils/money';

const MIN_PLAUSIBLE_RATE_UNITS = 3;

/** 4500 for 45 USD cents, which was probably typed as whole dollars. Null for a plausible rate and for 0. */
export function getIntendedRate(rateCents: number, currency: string): number | null {
    const minorUnitsPerUnit = getMinorUnitsPerUnit(currency);
    const isImplausible = minorUnitsPerUnit > 1 && rateCents > 0 && rateCents < MIN_PLAUSIBLE_RATE_UNITS * minorUnitsPerUnit;
    return isImplausible ? rateCents * minorUnitsPerUnit : null;
}

/** Resolves to the rate to save, or to null if the user dismisses the question. */
type CheckRate = (roleName: string, rateCents: number) => Promise<number | null>;

export function useRateCheck(): CheckRate {
    const confirm = useConfirm();
    const { currency } = useOrganization();

    return async (roleName, rateCents) => {
        const intendedCents = getIntendedRate(rateCents, currency);
        if (intendedCents === null) return rateCents;

        const typedText = formatMoney(rateCents, currency);
        const intendedText = formatMoney(intendedCents, currency);
        const isIntended = await confirm({
            title: `Did you mean ${intendedText}?`,
            message: `You entered ${typedText} a game for ${roleName}.`,
            confirmLabel: `Use ${intendedText}`,
            cancelLabel: `Keep ${typedText}`,
        });
        if (isIntended === null) return null;
        return isIntended ? intendedCents : rateCents;
    };
}
