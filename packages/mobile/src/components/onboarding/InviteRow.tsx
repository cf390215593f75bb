import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { OwnMembership } from '../../state/session/memberSelectors';
import { ListRow } from '../common';

interface InviteRowProps {
    invite: OwnMembership;
    onOpen: (href: Href) => void;
}

export function InviteRow({ invite: { membership, organization }, onOpen }: InviteRowProps): ReactElement {
    return (
        <ListRow
            icon="email-outline"
            title={organization.name}
            subtitle={`Invited you as an ${membership.role}`}
            onPress={() => onOpen({ pathname: '/invite/[id]', params: { id: membership.id } })}
        />
    );
}
