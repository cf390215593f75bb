import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ListSheet } from './ListSheet';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export interface Option<Value> {
    value: Value;
    label: string;
    description?: string;
}

interface OptionRowProps {
    label: string;
    description?: string;
    isSelected: boolean;
    onPress: () => void;
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactElement {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            onPress={onPress}
            trailing={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'outline'} />}
        />
    );
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
    options: Option<Value>[];
    value?: Value;
    onSelect: (value: Value) => void;
}

/** Picks one option, then closes. A long list is searchable. */
export function OptionSheet<Value>({ options, value, onSelect, ...sheetProps }: OptionSheetProps<Value>): ReactElement {
    const [searchText, setSearchText] = useState('');

    function renderOption(option: Option<Value>): ReactElement {
        const selectOption = (): void => {
            sheetProps.onClose();
            onSelect(option.value);
        };
        const { label, description } = option;
        return (
            <OptionRow
                key={String(option.value)}
                {...{ label, description }}
                isSelected={option.value === value}
                onPress={selectOption}
            />
        );
    }

    if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
        return (
            <Sheet {...sheetProps}>
                <View>{options.map(renderOption)}</View>
            </Sheet>
        );
    }

    const lowerCaseSearch = searchText.toLowerCase();
    const matches = options.filter(({ label, description = '' }) =>
        `${label} ${description}`.toLowerCase().includes(lowerCaseSearch)
    );
    return (
        <ListSheet
            {...sheetProps}
            header={<SearchField label="Search" onSearch={setSearchText} />}
            items={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            empty={<NoMatches />}
        />
    );
}
