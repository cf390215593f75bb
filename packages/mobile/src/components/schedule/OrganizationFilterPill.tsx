import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
    organizationFilterChosen,
    selectFilteredOrgId,
    selectHasSeveralOrganizations,
} from '../../state/schedule/organizationFilterSlice';
import { selectOfficialOrganizations } from '../../state/session/memberSelectors';
import { HeaderPill, type Option, OptionSheet } from '../common';

const ALL_OPTION: Option<string | null> = { value: null, label: 'All organizations' };

/** Chooses the organization that Schedule and Pay show. Renders nothing for an official of a single organization. */
export function OrganizationFilterPill(): ReactElement | null {
    const dispatch = useAppDispatch();
    const organizations = useAppSelector(selectOfficialOrganizations);
    const hasSeveralOrganizations = useAppSelector(selectHasSeveralOrganizations);
    const orgId = useAppSelector(selectFilteredOrgId);
    const [isOpen, setIsOpen] = useState(false);
    if (!hasSeveralOrganizations) return null;

    const options = [ALL_OPTION, ...organizations.map(({ id, name }) => ({ value: id, label: name }))];
    const { label } = options.find(({ value }) => value === orgId) ?? ALL_OPTION;
    return (
        <>
            <HeaderPill label={label} accessibilityLabel={`Organization: ${label}`} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet
                    title="Show games of"
                    options={options}
                    value={orgId}
                    onSelect={(value) => dispatch(organizationFilterChosen(value))}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
