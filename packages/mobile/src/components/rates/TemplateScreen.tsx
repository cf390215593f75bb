import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { type LeagueTemplate, useListLeagueTemplatesQuery } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { requireText } from '../../utils/forms';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import {
    Button,
    EmptyState,
    FormTextField,
    IconButton,
    QueryScreen,
    RowCard,
    Screen,
    ScreenScroll,
    Section,
    StackHeader,
} from '../common';
import { DurationField } from '../gameEditor/DurationField';
import { CrewCountEditor } from './CrewCountEditor';
import { LeagueSuggestions, TemplateRateField } from './TemplateFields';
import { useTemplateForm } from './useTemplateForm';

const EDIT_TITLE = 'Edit template';

function TemplateEditor({ template }: { template?: LeagueTemplate }): ReactElement {
    const roles = useAppSelector(selectActiveRoles);
    const { form, submitForm, confirmDeletion, isSaving } = useTemplateForm(roles, template);
    const { control } = form;
    const [name, rates] = useWatch({ control, name: ['name', 'rates'] });

    const deleteButton = template && (
        <IconButton icon="trash-can-outline" label="Delete template" color="onHeader" onPress={confirmDeletion} />
    );
    return (
        <Screen
            header={<StackHeader isForm title={template ? EDIT_TITLE : 'New template'} trailing={deleteButton} />}
            footer={<Button label="Save template" loading={isSaving} onPress={submitForm} />}
        >
            <ScreenScroll>
                <FormTextField
                    control={control}
                    name="name"
                    label="League or age group"
                    hint="Applies to games with this league or event name."
                    rules={requireText('Enter the league’s name, such as U12 Girls.')}
                    maxLength={MAX_NAME_LENGTH}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <LeagueSuggestions
                    typedName={name}
                    onPick={(league) => form.setValue('name', league, { shouldDirty: true, shouldValidate: true })}
                />
                <Controller
                    control={control}
                    name="duration_min"
                    render={({ field }) => <DurationField value={field.value} onChange={field.onChange} />}
                />
                <Section title="Crew">
                    <Controller
                        control={control}
                        name="crew_role_ids"
                        render={({ field }) => <CrewCountEditor roles={roles} value={field.value} onChange={field.onChange} />}
                    />
                </Section>
                <Section title="Different rates for this league">
                    <RowCard>
                        {rates.map(({ role }, index) => (
                            <TemplateRateField key={role.id} control={control} index={index} />
                        ))}
                    </RowCard>
                </Section>
            </ScreenScroll>
        </Screen>
    );
}

export function NewTemplateScreen(): ReactElement {
    return <TemplateEditor />;
}

export function EditTemplateScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { id: orgId } = useOrganization();
    const query = useListLeagueTemplatesQuery({ orgId });
    // The editor keeps the template that it opened with, so that a refetch after a deletion does not unmount it.
    const [template, setTemplate] = useState<LeagueTemplate>();
    const loadedTemplate = query.data?.items.find((item) => item.id === id);
    if (loadedTemplate && !template) setTemplate(loadedTemplate);

    if (template) return <TemplateEditor template={template} />;
    if (!query.data) return <QueryScreen title={EDIT_TITLE} isForm query={query} />;
    return (
        <Screen header={<StackHeader isForm title={EDIT_TITLE} />}>
            <ScreenScroll>
                <EmptyState icon="file-question-outline" title="No longer here" message="This template has been deleted." />
            </ScreenScroll>
        </Screen>
    );
}
