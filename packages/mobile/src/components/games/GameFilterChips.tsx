import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useGetGameSuggestionsQuery } from '../../state/api/endpoints.generated';
import { compareNames } from '../../utils/text';
import { ChipScroller, ChoiceChip, type IconName, OptionSheet } from '../common';

export interface GameFilters {
    leagueEvent?: string;
    venueName?: string;
    hasOpenSlots?: 'true';
}

interface NameFilterProps {
    label: string;
    icon: IconName;
    allLabel: string;
    names: string[];
    value: string | undefined;
    onChange: (name: string | undefined) => void;
}

function NameFilter({ label, icon, allLabel, names, value, onChange }: NameFilterProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const sortedNames = [...names].sort(compareNames);
    const options = [{ value: undefined, label: allLabel }, ...sortedNames.map((name) => ({ value: name, label: name }))];
    return (
        <>
            <ChoiceChip label={value ?? label} icon={icon} selected={value !== undefined} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet title={label} options={options} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
}

interface GameFilterChipsProps {
    filters: GameFilters;
    onChange: (filters: GameFilters) => void;
}

export function GameFilterChips({ filters, onChange }: GameFilterChipsProps): ReactElement {
    const { id: orgId } = useOrganization();
    const { data: suggestions } = useGetGameSuggestionsQuery({ orgId });
    return (
        <ChipScroller>
            <ChoiceChip
                label="Open slots"
                selected={filters.hasOpenSlots !== undefined}
                onPress={() => onChange({ ...filters, hasOpenSlots: filters.hasOpenSlots ? undefined : 'true' })}
            />
            <NameFilter
                label="League"
                icon="trophy-outline"
                allLabel="All leagues"
                names={suggestions?.leagues ?? []}
                value={filters.leagueEvent}
                onChange={(leagueEvent) => onChange({ ...filters, leagueEvent })}
            />
            <NameFilter
                label="Venue"
                icon="map-marker-outline"
                allLabel="All venues"
                names={suggestions?.venues.map(({ name }) => name) ?? []}
                value={filters.venueName}
                onChange={(venueName) => onChange({ ...filters, venueName })}
            />
        </ChipScroller>
    );
}
