import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import type { OfficiatingRole } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { formatMoney } from '../../utils/money';
import { AppText, ListRow, RowCard, Section } from '../common';
import type { RoleDraft } from './useRoleForm';

const SUGGESTED_ROLE_NAMES = ['Referee', 'Umpire', 'Linesman', 'Scorekeeper', 'Timekeeper'];

interface RoleTableProps {
    roles: OfficiatingRole[];
    /** Lists the common role names that are not in `roles`. */
    hasSuggestions: boolean;
    onEdit: (role: RoleDraft) => void;
}

export function RoleTable({ roles, hasSuggestions, onEdit }: RoleTableProps): ReactElement {
    const { currency } = useOrganization();
    const usedNames = new Set(roles.map((role) => role.name.toLowerCase()));
    const suggestedNames = SUGGESTED_ROLE_NAMES.filter((name) => !usedNames.has(name.toLowerCase()));

    function renderRole(role: OfficiatingRole): ReactElement {
        return (
            <ListRow
                key={role.id}
                title={role.name}
                subtitle={role.base_rate_cents === 0 ? 'Volunteer' : null}
                trailing={<AppText variant="figure">{formatMoney(role.base_rate_cents, currency)}</AppText>}
                hasChevron
                onPress={() => onEdit(role)}
            />
        );
    }

    function renderAddRow(title: string, name: string): ReactElement {
        return (
            <ListRow
                key={title}
                icon="plus"
                color="primary"
                title={title}
                aria-label={name ? `Add ${name}` : 'Add role'}
                hasChevron={false}
                onPress={() => onEdit({ name, base_rate_cents: 0 })}
            />
        );
    }

    return (
        <View style={layout.stack}>
            {roles.length > 0 && (
                <Section title="Base rate per game">
                    <RowCard>
                        {roles.map(renderRole)}
                        {!hasSuggestions && renderAddRow('Add role', '')}
                    </RowCard>
                </Section>
            )}
            {hasSuggestions && (
                <Section title={roles.length > 0 ? 'Add another role' : 'Add your first role'}>
                    <RowCard>
                        {suggestedNames.map((name) => renderAddRow(name, name))}
                        {renderAddRow('Add role with another name', '')}
                    </RowCard>
                </Section>
            )}
        </View>
    );
}
