import type { ReactElement } from 'react';
import { ChipScroller, ChoiceChip } from '../common';
import { isSameName } from './gameForm';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionChipsProps {
    names: string[];
    typedText: string;
    onPick: (name: string) => void;
}

/** The `names` that contain `typedText`, until it equals one of them. */
export function SuggestionChips({ names, typedText, onPick }: SuggestionChipsProps): ReactElement | null {
    const searchText = typedText.trim().toLowerCase();
    const matches = names.filter((name) => name.toLowerCase().includes(searchText));
    if (matches.length === 0 || matches.some((name) => isSameName(name, typedText))) return null;
    return (
        <ChipScroller>
            {matches.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
                <ChoiceChip key={name} label={name} onPress={() => onPick(name)} />
            ))}
        </ChipScroller>
    );
}
