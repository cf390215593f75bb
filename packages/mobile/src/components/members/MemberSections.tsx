import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useToast } from '../../hooks/useToast';
import {
    type MemberGame,
    type Membership,
    type MembershipDetail,
    useUpdateMembershipMutation,
} from '../../state/api/endpoints.generated';
import { formatVenue } from '../../utils/gameText';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, ListRow, RowCard, Section, StatusChip } from '../common';
import { type Qualifications, QualificationsCard } from '../qualifications/QualificationsCard';

interface SectionProps {
    member: MembershipDetail;
}

export function OwedCard({ member }: SectionProps): ReactElement {
    const { currency } = useOrganization();
    return (
        <RowCard>
            <ListRow
                icon="wallet-outline"
                title="Owed"
                subtitle="Generate stub"
                trailing={<AppText variant="figure">{formatMoney(member.owed_cents, currency)}</AppText>}
                hasChevron
                onPress={() => router.push(`/stub-editor?userId=${member.user_id}`)}
            />
        </RowCard>
    );
}

export function QualificationsSection({ member }: SectionProps): ReactElement {
    const showToast = useToast();
    const [updateMembership] = useUpdateMembershipMutation();

    function storeChange(change: Qualifications): Promise<Membership> {
        return updateMembership({ id: member.id, updateMembershipRequest: change }).unwrap();
    }

    return (
        <Section title="Qualifications">
            <QualificationsCard value={member} storeChange={storeChange} onChange={() => showToast('Qualifications saved.')} />
        </Section>
    );
}

function GameRow({ game }: { game: MemberGame }): ReactElement {
    const { timezone } = useOrganization();
    return (
        <ListRow
            title={formatDateTime(game.starts_at, timezone)}
            subtitle={`${joinDetails(game.league_event, game.role_name)}\n${formatVenue(game)}`}
            trailing={<StatusChip status={game.status} />}
            onPress={() => router.push(`/game/${game.game_id}`)}
        />
    );
}

export function UpcomingGamesSection({ member }: SectionProps): ReactElement {
    const laterGameCount = member.upcoming_game_count - member.upcoming_games.length;
    return (
        <Section title="Upcoming games">
            <RowCard>
                {member.upcoming_games.map((game) => (
                    <GameRow key={game.assignment_id} game={game} />
                ))}
                {laterGameCount > 0 && <ListRow color="secondaryText" title={`And ${formatCount(laterGameCount, 'later game')}`} />}
                {member.upcoming_game_count === 0 && (
                    <ListRow
                        title="No upcoming games"
                        subtitle="Find an open slot in Games."
                        onPress={() => router.dismissTo('/games')}
                    />
                )}
            </RowCard>
        </Section>
    );
}
