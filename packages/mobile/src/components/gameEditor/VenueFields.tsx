import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { useGetGameSuggestionsQuery } from '../../state/api/endpoints.generated';
import { FormTextField, TextField } from '../common';
import { type GameForm, isSameName } from './gameForm';
import { SuggestionChips } from './SuggestionChips';

export function VenueFields({ form }: { form: GameForm }): ReactElement {
    const { id: orgId } = useOrganization();
    const venues = useGetGameSuggestionsQuery({ orgId }).data?.venues ?? [];
    const { field, fieldState } = useController({ control: form.control, name: 'venue_name' });
    const { value, onChange } = field;

    function changeVenue(text: string): void {
        const venue = venues.find(({ name }) => isSameName(name, text));
        if (venue && !isSameName(text, value)) form.setValue('venue_address', venue.address, { shouldDirty: true });
        onChange(text);
    }

    return (
        <>
            <TextField
                label="Venue"
                placeholder="To be announced"
                value={value}
                onChangeText={changeVenue}
                error={fieldState.error?.message}
                maxLength={200}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('venue_address')}
            />
            <SuggestionChips names={venues.map(({ name }) => name)} typedText={value} onPick={changeVenue} />
            <FormTextField
                control={form.control}
                name="venue_address"
                label="Address"
                maxLength={300}
                autoCapitalize="words"
                autoComplete="off"
            />
        </>
    );
}
