import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { useGetGameSuggestionsQuery, useListLeagueTemplatesQuery } from '../../state/api/endpoints.generated';
import { spacing } from '../../styles/theme';
import { formatMoney } from '../../utils/money';
import { ChipScroller, ChoiceChip, FormMoneyField, SwitchRow } from '../common';
import type { TemplateValues } from './templateValues';

const MAX_SUGGESTION_COUNT = 12;

/** The leagues of the organization's games that contain `typedName` and have no template. */
export function LeagueSuggestions({
    typedName,
    onPick,
}: {
    typedName: string;
    onPick: (name: string) => void;
}): ReactElement | null {
    const { id: orgId } = useOrganization();
    const leagues = useGetGameSuggestionsQuery({ orgId }).data?.leagues ?? [];
    const templates = useListLeagueTemplatesQuery({ orgId }).data?.items ?? [];
    const searchText = typedName.trim().toLowerCase();
    const excludedNames = new Set([searchText, ...templates.map((template) => template.name.toLowerCase())]);
    const matches = leagues.filter(
        (league) => league.toLowerCase().includes(searchText) && !excludedNames.has(league.toLowerCase())
    );
    if (matches.length === 0) return null;
    return (
        <ChipScroller>
            {matches.slice(0, MAX_SUGGESTION_COUNT).map((league) => (
                <ChoiceChip key={league} label={league} onPress={() => onPick(league)} />
            ))}
        </ChipScroller>
    );
}

export function TemplateRateField({ control, index }: { control: Control<TemplateValues>; index: number }): ReactElement {
    const { currency } = useOrganization();
    const role = useWatch({ control, name: `rates.${index}.role` });
    const { value: isEnabled, onChange } = useController({ control, name: `rates.${index}.isEnabled` }).field;
    const baseRate = formatMoney(role.base_rate_cents, currency);
    return (
        <View>
            <SwitchRow
                title={role.name}
                subtitle={isEnabled ? `Instead of the base rate of ${baseRate}` : `Pays the base rate of ${baseRate}`}
                value={isEnabled}
                onChange={onChange}
            />
            {isEnabled && (
                <View style={styles.rate}>
                    <FormMoneyField
                        control={control}
                        name={`rates.${index}.rate_cents`}
                        label={`${role.name} rate`}
                        currency={currency}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    rate: { paddingBottom: spacing.md },
});
