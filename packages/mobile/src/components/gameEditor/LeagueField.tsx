import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { type LeagueTemplate, useGetGameSuggestionsQuery, useListLeagueTemplatesQuery } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { requireText } from '../../utils/forms';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { TextField } from '../common';
import { createUnfilledSlots, findTemplate, type GameForm } from './gameForm';
import { SuggestionChips } from './SuggestionChips';

export function LeagueField({ form }: { form: GameForm }): ReactElement {
    const { id: orgId } = useOrganization();
    const activeRoles = useAppSelector(selectActiveRoles);
    const templates = useListLeagueTemplatesQuery({ orgId }).data?.items ?? [];
    const usedLeagues = useGetGameSuggestionsQuery({ orgId }).data?.leagues ?? [];
    const rules = requireText('Enter a league or event.');
    const { field, fieldState } = useController({ control: form.control, name: 'league_event', rules });
    const { value, onChange, ref: registerInput } = field;

    function applyTemplate(template: LeagueTemplate): void {
        // Applying a template would remove the assigned officials.
        if (form.getValues('slots').some((slot) => slot.user_id)) return;
        form.setValue('duration_min', template.duration_min, { shouldDirty: true });
        form.setValue('slots', createUnfilledSlots(template.crew_role_ids, activeRoles), { shouldDirty: true });
    }

    function changeLeague(text: string): void {
        const template = findTemplate(templates, text);
        if (template && template !== findTemplate(templates, value)) applyTemplate(template);
        onChange(text);
    }

    const names = [...templates.map(({ name }) => name), ...usedLeagues.filter((league) => !findTemplate(templates, league))];
    return (
        <>
            <TextField
                label="League or event"
                value={value}
                onChangeText={changeLeague}
                onInputRef={registerInput}
                error={fieldState.error?.message}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <SuggestionChips names={names} typedText={value} onPick={changeLeague} />
        </>
    );
}
