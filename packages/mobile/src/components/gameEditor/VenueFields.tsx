import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { type GameSuggestions, useGetGameSuggestionsQuery } from '../../state/api/endpoints.generated';
import { FormTextField, TextField } from '../common';
import { type GameForm, isSameName } from './gameForm';
import { SuggestionChips } from './SuggestionChips';

type Venue = GameSuggestions['venues'][number];

export function VenueFields({ form }: { form: GameForm }): ReactElement {
    const { id: orgId } = useOrganization();
    const venues = useGetGameSuggestionsQuery({ orgId }).data?.venues ?? [];
    const { field, fieldState } = useController({ control: form.control, name: 'venue_name' });
    const { value, onChange } = field;

    const address = useWatch({ control: form.control, name: 'venue_address' });
    const findVenue = (text: string): Venue | undefined => venues.find(({ name }) => isSameName(name, text));
    const venue = findVenue(value);
    const addressVenue = address === '' ? undefined : venues.find((other) => other.address === address);

    function setAddress(newAddress: string): void {
        form.setValue('venue_address', newAddress, { shouldDirty: true });
    }

    function changeVenue(text: string): void {
        const newVenue = findVenue(text);
        // Typing "Park North" matches "Park" first, whose address must not remain.
        const isAddressAutofilled = address === venue?.address && address !== form.formState.defaultValues?.venue_address;
        if (newVenue && newVenue !== venue) setAddress(newVenue.address);
        else if (!newVenue && isAddressAutofilled) setAddress('');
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
                hint={addressVenue && !venue ? `This is the address of ${addressVenue.name}.` : undefined}
                maxLength={300}
                autoCapitalize="words"
                autoComplete="off"
            />
        </>
    );
}
