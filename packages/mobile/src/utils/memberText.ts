import type { MemberRole } from '../state/api/endpoints.generated';

export const MEMBER_ROLE_LABELS: Record<MemberRole, string> = { official: 'Official', assigner: 'Assigner' };
