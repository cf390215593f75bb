import { type ReactElement, useState } from 'react';
import type { UpdateMembershipRequest } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectOrganizationRoles } from '../../state/rates/roleSelectors';
import { formatCount } from '../../utils/text';
import { type IconName, ListRow, RowCard } from '../common';
import { DailyLimitSheet, LeaguesSheet, RolesSheet, VenuesSheet } from './QualificationSheets';
import { formatNames, getRoleNames } from './qualificationText';
import type { DraftSheetProps } from './useSheetDraft';

const DEFAULT_GAMES_PER_DAY = 4;

/** An unset field is left as it is. */
export type Qualifications = UpdateMembershipRequest;

type SheetName = 'Roles' | 'Leagues' | 'Venues' | 'Daily limit';

interface QualificationsCardProps {
    value: Qualifications;
    /** Called with the one field that was edited. */
    onChange: (change: Qualifications) => void;
    /** If set, `onChange` is called only after this request has stored the change. */
    storeChange?: (change: Qualifications) => Promise<unknown>;
}

export function QualificationsCard({ value, onChange, storeChange }: QualificationsCardProps): ReactElement {
    const {
        qualified_role_ids: roleIds,
        qualified_leagues: leagues,
        qualified_venues: venues,
        max_games_per_day: gameLimit,
    } = value;
    const roles = useAppSelector(selectOrganizationRoles);
    const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

    function getSheetProps<Value>(field: keyof Qualifications, initialValue: Value): DraftSheetProps<Value> {
        return {
            initialValue,
            storeValue: storeChange && ((newValue) => storeChange({ [field]: newValue })),
            onDone: (newValue) => onChange({ [field]: newValue }),
            onClose: () => setOpenSheet(null),
        };
    }

    function renderRow(title: SheetName, icon: IconName, text = 'No change'): ReactElement {
        return <ListRow icon={icon} title={title} subtitle={text} onPress={() => setOpenSheet(title)} />;
    }

    return (
        <>
            <RowCard>
                {renderRow('Roles', 'whistle-outline', roleIds && formatNames(getRoleNames(roleIds, roles), 'roles'))}
                {renderRow('Leagues', 'trophy-outline', leagues && formatNames(leagues, 'leagues'))}
                {renderRow('Venues', 'map-marker-outline', venues && formatNames(venues, 'venues'))}
                {renderRow('Daily limit', 'calendar-today', gameLimit ? `${formatCount(gameLimit, 'game')} a day` : undefined)}
            </RowCard>
            {openSheet === 'Roles' && <RolesSheet {...getSheetProps('qualified_role_ids', roleIds ?? [])} />}
            {openSheet === 'Leagues' && <LeaguesSheet {...getSheetProps('qualified_leagues', leagues ?? [])} />}
            {openSheet === 'Venues' && <VenuesSheet {...getSheetProps('qualified_venues', venues ?? [])} />}
            {openSheet === 'Daily limit' && (
                <DailyLimitSheet {...getSheetProps('max_games_per_day', gameLimit ?? DEFAULT_GAMES_PER_DAY)} />
            )}
        </>
    );
}
