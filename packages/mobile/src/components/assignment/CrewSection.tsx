import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/hooks';
import { type CrewSlot, selectCrew } from '../../state/schedule/scheduleSelectors';
import { selectUser } from '../../state/session/memberSelectors';
import { Avatar, ListRow, RowCard, Section, StatusChip } from '../common';

function CrewRow({ slot }: { slot: CrewSlot }): ReactElement {
    const isUser = useAppSelector((state) => selectUser(state)?.id === slot.user_id);
    const { display_name: name, role_name: roleName, status } = slot;
    // The slots of a canceled game are all removed; the screen says so once, above the crew.
    const chip = status !== 'removed' && <StatusChip status={status} />;
    const avatar = <Avatar name={name} />;
    if (name === null) return <ListRow leading={avatar} title={roleName} trailing={chip} />;
    return <ListRow leading={avatar} title={isUser ? `${name} (you)` : name} subtitle={roleName} trailing={chip} />;
}

export function CrewSection({ gameId }: { gameId: string }): ReactElement {
    const crew = useAppSelector((state) => selectCrew(state, gameId));
    return (
        <Section title="Crew">
            <RowCard>
                {crew.map((slot) => (
                    <CrewRow key={slot.id} slot={slot} />
                ))}
            </RowCard>
        </Section>
    );
}
