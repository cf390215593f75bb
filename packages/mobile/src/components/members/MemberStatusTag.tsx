import type { ReactElement } from 'react';
import type { MembershipStatus } from '../../state/api/endpoints.generated';
import { StatusChip, Tag } from '../common';

export function MemberStatusTag({ status }: { status: MembershipStatus }): ReactElement {
    switch (status) {
        case 'active':
            return <Tag label="Active" tone="success" icon="check" />;
        case 'invited':
            return <Tag label="Invited" tone="warning" icon="email-outline" />;
        case 'declined':
            return <StatusChip status="declined" />;
        case 'revoked':
            return <Tag label="Inactive" tone="neutral" icon="cancel" />;
    }
}
