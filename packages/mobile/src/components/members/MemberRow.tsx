import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { Membership } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectOrganizationRoles } from '../../state/rates/roleSelectors';
import { selectUserId } from '../../state/session/sessionSlice';
import { MEMBER_ROLE_LABELS } from '../../utils/memberText';
import { joinDetails } from '../../utils/text';
import { Avatar, CardSegment, ListRow } from '../common';
import { summarizeQualifications } from '../qualifications/qualificationText';
import { MemberStatusTag } from './MemberStatusTag';
import { getMemberName } from './memberText';

interface MemberRowProps {
    member: Membership;
    isFirst: boolean;
    isLast: boolean;
}

export const MemberRow = memo(function MemberRow({ member, ...position }: MemberRowProps): ReactElement {
    const roles = useAppSelector(selectOrganizationRoles);
    const isSelf = useAppSelector(selectUserId) === member.user_id;
    const isActive = member.status === 'active';
    const name = getMemberName(member);
    const qualifications = isActive && member.role === 'official' && summarizeQualifications(member, roles);
    return (
        <CardSegment {...position}>
            <ListRow
                leading={<Avatar name={isActive ? name : null} />}
                title={isSelf ? `${name} (you)` : name}
                subtitle={joinDetails(MEMBER_ROLE_LABELS[member.role], qualifications)}
                trailing={!isActive && <MemberStatusTag status={member.status} />}
                onPress={() => router.push(`/member/${member.id}`)}
            />
        </CardSegment>
    );
});
