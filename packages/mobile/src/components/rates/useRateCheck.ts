import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { formatMoney } from '../../utils/money';
import { getIntendedRate } from './rateCheck';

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
