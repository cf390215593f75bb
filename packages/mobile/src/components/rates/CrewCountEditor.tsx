import type { ReactElement } from 'react';
import { ListRow, RowCard, Stepper } from '../common';
import { getRoleCount, MAX_CREW_SIZE, type NamedRole, setRoleCount } from './crew';

interface CrewCountEditorProps {
    roles: NamedRole[];
    /** The role id of each slot, in slot order. */
    value: string[];
    onChange: (roleIds: string[]) => void;
}

/** A card with a stepper per role. */
export function CrewCountEditor({ roles, value, onChange }: CrewCountEditorProps): ReactElement {
    function renderRole({ id, name }: NamedRole): ReactElement {
        const count = getRoleCount(value, id);
        const stepper = (
            <Stepper
                label={name}
                value={count}
                min={0}
                max={count + MAX_CREW_SIZE - value.length}
                onChange={(newCount) => onChange(setRoleCount(value, id, newCount))}
            />
        );
        return <ListRow key={id} title={name} trailing={stepper} />;
    }

    return <RowCard>{roles.map(renderRole)}</RowCard>;
}
