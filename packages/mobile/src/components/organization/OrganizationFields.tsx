import { type ReactElement, useMemo } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import type { Organization } from '../../state/api/endpoints.generated';
import { requireText } from '../../utils/forms';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { FormTextField, type Option, SelectField } from '../common';
import { getCurrencyOptions, getTimezoneOptions } from './regionOptions';

/** Only the edit form has `reminders_enabled`. */
export type OrganizationValues = Pick<Organization, 'name' | 'currency' | 'timezone'> & { reminders_enabled?: boolean };

export const ORGANIZATION_FIELD_NAMES: FieldPath<OrganizationValues>[] = ['name', 'currency', 'timezone'];

interface RegionFieldProps {
    control: Control<OrganizationValues>;
    name: 'currency' | 'timezone';
    label: string;
    hint: string;
    getOptions: (selectedValue: string) => Option<string>[];
    disabled?: boolean;
}

function RegionField({ control, name, getOptions, ...fieldProps }: RegionFieldProps): ReactElement {
    const { field, fieldState } = useController({ control, name });
    const { value, onChange } = field;
    const options = useMemo(() => getOptions(value), [getOptions, value]);
    return <SelectField {...fieldProps} options={options} value={value} onChange={onChange} error={fieldState.error?.message} />;
}

interface OrganizationFieldsProps {
    control: Control<OrganizationValues>;
    isCurrencyLocked?: boolean;
}

export function OrganizationFields({ control, isCurrencyLocked }: OrganizationFieldsProps): ReactElement {
    const currencyHint = isCurrencyLocked
        ? 'Fixed, because accepted games or pay stubs already use it.'
        : 'For rates and pay stubs. It’s fixed once a game is accepted.';
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                rules={requireText('Enter your organization’s name.')}
                label="Organization name"
                autoComplete="organization"
                autoCapitalize="words"
                maxLength={MAX_NAME_LENGTH}
            />
            <RegionField
                control={control}
                name="currency"
                label="Currency"
                hint={currencyHint}
                getOptions={getCurrencyOptions}
                disabled={isCurrencyLocked}
            />
            <RegionField
                control={control}
                name="timezone"
                label="Time zone"
                hint="Everyone sees game times in this zone."
                getOptions={getTimezoneOptions}
            />
        </>
    );
}
