import { useForm, type UseFormReturn } from 'react-hook-form';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { useRecordId } from '../../hooks/useRecordId';
import { useSave } from '../../hooks/useSave';
import {
    type LeagueTemplate,
    type OfficiatingRole,
    type SavedLeagueTemplate,
    useApplyLeagueTemplateMutation,
    useCreateLeagueTemplateMutation,
    useDeleteLeagueTemplateMutation,
    useUpdateLeagueTemplateMutation,
} from '../../state/api/endpoints.generated';
import { showFieldErrors } from '../../utils/forms';
import { formatCount } from '../../utils/text';
import {
    createTemplateValues,
    hasSameContent,
    type TemplateContent,
    type TemplateValues,
    toTemplateContent,
} from './templateValues';
import { useRateCheck } from './useRateCheck';

interface TemplateForm {
    form: UseFormReturn<TemplateValues>;
    submitForm: () => Promise<void>;
    confirmDeletion: () => Promise<void>;
    isSaving: boolean;
}

export function useTemplateForm(roles: OfficiatingRole[], template?: LeagueTemplate): TemplateForm {
    const organization = useOrganization();
    const newTemplateId = useRecordId();
    const confirm = useConfirm();
    const checkRate = useRateCheck();
    const { save, isSaving } = useSave();
    const [createTemplate] = useCreateLeagueTemplateMutation();
    const [updateTemplate] = useUpdateLeagueTemplateMutation();
    const [applyTemplate] = useApplyLeagueTemplateMutation();
    const [deleteTemplate] = useDeleteLeagueTemplateMutation();
    const form = useForm({ defaultValues: createTemplateValues(roles, template) });
    const closeForm = useCloseForm(form.formState.isDirty);
    const id = template?.id ?? newTemplateId;

    async function storeTemplate(content: TemplateContent): Promise<SavedLeagueTemplate> {
        if (!template) {
            const stored = await createTemplate({
                createLeagueTemplateRequest: { id, org_id: organization.id, ...content },
            }).unwrap();
            // A retried create returns what the first attempt stored.
            if (hasSameContent(stored, content)) return stored;
        }
        return updateTemplate({ id, updateLeagueTemplateRequest: content }).unwrap();
    }

    async function offerToApply({ name, applicable_game_count: gameCount }: SavedLeagueTemplate): Promise<void> {
        const question = {
            title: `Update ${formatCount(gameCount, 'upcoming game')}?`,
            message: `The template is saved. ${name} games with nobody assigned can take its duration and crew. Others stay as they are.`,
            confirmLabel: `Update ${formatCount(gameCount, 'game')}`,
            cancelLabel: 'Not now',
        };
        if (gameCount === 0 || !(await confirm(question))) return closeForm('Template saved.');
        await save({
            request: () => applyTemplate({ id }).unwrap(),
            onSuccess: (result) => closeForm(`Template saved and ${formatCount(result.updated_game_count, 'game')} updated.`),
        });
    }

    /** Writes each confirmed rate to the form. Resolves to false if the user dismisses a question. */
    async function checkChangedRates({ rates }: TemplateValues): Promise<boolean> {
        for (const [index, { role, isEnabled, rate_cents }] of rates.entries()) {
            const fieldName = `rates.${index}.rate_cents` as const;
            const isUnchanged = rate_cents === form.formState.defaultValues?.rates?.[index]?.rate_cents;
            if (!isEnabled || isUnchanged) continue;
            const checkedCents = await checkRate(role.name, rate_cents);
            if (checkedCents === null) return false;
            form.setValue(fieldName, checkedCents, { shouldDirty: true });
        }
        return true;
    }

    async function saveValues(values: TemplateValues): Promise<void> {
        if (!(await checkChangedRates(values))) return;
        await save({
            request: () => storeTemplate(toTemplateContent(form.getValues(), roles)),
            onSuccess: (saved) => {
                form.reset(form.getValues());
                void offerToApply(saved);
            },
            onRefusal: (failure) => showFieldErrors(failure, form.setError, ['name']),
            onRetry: submitForm,
        });
    }

    function submitForm(): Promise<void> {
        return form.handleSubmit(saveValues)();
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Delete this template?',
            message:
                'Its games keep their duration and crew, and accepted games keep their rate. Other slots go back to base rates.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await save({ request: () => deleteTemplate({ id }).unwrap(), onSuccess: () => closeForm('Template deleted.') });
    }

    return { form, submitForm, confirmDeletion, isSaving };
}
