import { type Expression, type SqlBool, sql } from 'kysely';
import type { SlotInput } from '../../schemas/game.schema.js';
import type { LeagueTemplate } from '../../schemas/leagueTemplate.schema.js';
import { groupBy } from '../../utils/collections.js';
import { isInLeague } from '../games/gameConditions.js';
import { planGameUpdate } from '../games/planGame.js';
import { toSlotInputs } from '../games/planSlots.js';
import { applyPlans } from '../games/savePlans.js';
import type { ScheduleScope } from '../games/scope.js';
import { loadGamesWhere, type StoredGame } from '../games/storedGame.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';

/** Selects the league's upcoming games that have no pending or accepted official and differ from the template. */
function isApplicable({ name, duration_min, crew_role_ids }: LeagueTemplate, now: Date): Expression<SqlBool> {
    const crewRoleIds = sql`ARRAY(
        SELECT officiating_role_id FROM assignments WHERE game_id = games.id AND is_current ORDER BY slot_index
    )`;
    const hasOtherCrew = crew_role_ids.length > 0 ? sql`${crewRoleIds} <> ${crew_role_ids}::uuid[]` : sql`false`;
    return sql<SqlBool>`
        games.status = 'scheduled' AND games.ends_at > ${now} AND ${isInLeague(name)}
        AND NOT EXISTS (SELECT FROM assignments WHERE game_id = games.id AND status IN ('pending', 'accepted'))
        AND (games.duration_min <> ${duration_min} OR ${hasOtherCrew})
    `;
}

/** Reuses the game's slots of the same role, so that a decline stays visible. A template without a crew keeps all slots. */
function buildSlots(game: StoredGame, crewRoleIds: string[]): SlotInput[] {
    const currentSlots = toSlotInputs(game);
    if (crewRoleIds.length === 0) return currentSlots;
    const slotsByRoleId = groupBy(currentSlots, (slot) => slot.officiating_role_id);
    return crewRoleIds.map((roleId) => slotsByRoleId.get(roleId)?.shift() ?? { officiating_role_id: roleId });
}

export async function countApplicableGames({ db, organization, now }: ScheduleScope, template: LeagueTemplate): Promise<number> {
    const { game_count } = await db
        .selectFrom('games')
        .select((eb) => eb.fn.countAll<number>().as('game_count'))
        .where('org_id', '=', organization.id)
        .where(isApplicable(template, now))
        .executeTakeFirstOrThrow();
    return game_count;
}

/** Returns the number of games changed. */
export async function applyTemplateToGames(write: OrganizationWrite, template: LeagueTemplate): Promise<number> {
    const games = await loadGamesWhere(write.db, write.organization.id, () => isApplicable(template, write.now));
    const plans = games.map((game) =>
        planGameUpdate(game, { duration_min: template.duration_min, slots: buildSlots(game, template.crew_role_ids) }, write.now)
    );
    await applyPlans(write, plans);
    return plans.length;
}
