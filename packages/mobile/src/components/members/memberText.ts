import type { Membership, MembershipDetail } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { toEpochMs } from '../../utils/time';

export function getMemberName(membership: Membership): string {
    return membership.display_name ?? membership.invited_email ?? 'Deleted account';
}

export function isCurrentMember({ status }: Membership): boolean {
    return status === 'active' || status === 'invited';
}

/** `upcoming_game_count` includes a game in progress, which a revocation does not change. */
function countUnstartedGames({ upcoming_games, upcoming_game_count }: MembershipDetail, nowMs: number): number {
    return upcoming_game_count - upcoming_games.filter((game) => toEpochMs(game.starts_at) <= nowMs).length;
}

/** What revoking the active `member` does. */
export function describeRevocation(member: MembershipDetail, isSelf: boolean, nowMs: number): string {
    const subject = isSelf ? 'You' : 'They';
    if (member.role === 'assigner') return `${subject} will no longer manage games, officials or pay. No games change.`;

    const gameCount = countUnstartedGames(member, nowMs);
    const gameText =
        gameCount === 0
            ? `${subject} have no games ahead, so no slots reopen.`
            : `${subject} come off ${formatCount(gameCount, 'upcoming game')}, and ${gameCount === 1 ? 'that slot reopens' : 'those slots reopen'}.`;
    return `${gameText} Anything earned stays payable, and its stub is sent by e-mail.`;
}
