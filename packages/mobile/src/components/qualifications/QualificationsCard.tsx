import { type ReactElement, useState } from 'react';
import type { UpdateMembershipRequest } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectOrganizationRoles } from '../../state/rates/roleSelectors';
import { formatCount } from '../../utils/text';
import { type IconName, ListRow, RowCard } from '../common';
import { DailyLimitSheet, LeaguesSheet, RolesSheet, VenuesSheet } from './QualificationSheets';
import { formatNames, getRoleNames } from './qualificationText';

const DEFAULT_GAMES_PER_DAY = 4;

/** An unset field is left as it is. */
export type Qualifications = UpdateMembershipRequest;

type SheetName = 'Roles' | 'Leagues' | 'Venues' | 'Daily limit';

interface QualificationsCardProps {
    value: Qualifications;
    /** Called with the one field that was edited. */
    onChange: (change: Qualifications) => void;
    disabled?: boolean;
}

export function QualificationsCard({ value, onChange, disabled }: QualificationsCardProps): ReactElement {
    const {
        qualified_role_ids: roleIds,
        qualified_leagues: leagues,
        qualified_venues: venues,
        max_games_per_day: gameLimit,
    } = value;
    const roles = useAppSelector(selectOrganizationRoles);
    const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
    const closeSheet = (): void => setOpenSheet(null);

    function renderRow(title: SheetName, icon: IconName, text = 'No change'): ReactElement {
        return <ListRow icon={icon} title={title} subtitle={text} disabled={disabled} onPress={() => setOpenSheet(title)} />;
    }

    return (
        <>
            <RowCard>
                {renderRow('Roles', 'whistle-outline', roleIds && formatNames(getRoleNames(roleIds, roles), 'roles'))}
                {renderRow('Leagues', 'trophy-outline', leagues && formatNames(leagues, 'leagues'))}
                {renderRow('Venues', 'map-marker-outline', venues && formatNames(venues, 'venues'))}
                {renderRow('Daily limit', 'calendar-today', gameLimit ? `${formatCount(gameLimit, 'game')} a day` : undefined)}
            </RowCard>
            {openSheet === 'Roles' && (
                <RolesSheet
                    initialValue={roleIds ?? []}
                    onDone={(ids) => onChange({ qualified_role_ids: ids })}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'Leagues' && (
                <LeaguesSheet
                    initialValue={leagues ?? []}
                    onDone={(names) => onChange({ qualified_leagues: names })}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'Venues' && (
                <VenuesSheet
                    initialValue={venues ?? []}
                    onDone={(names) => onChange({ qualified_venues: names })}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'Daily limit' && (
                <DailyLimitSheet
                    initialValue={gameLimit ?? DEFAULT_GAMES_PER_DAY}
                    onDone={(gameCount) => onChange({ max_games_per_day: gameCount })}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
