import { TEXT_FIELDS } from '../../schemas/game.schema.js';
import type { ImportOutcome } from '../../schemas/import.schema.js';
import type { GamePlan } from '../games/gamePlan.js';
import { planCancellation, planGameUpdate, planNewGame } from '../games/planGame.js';
import type { ScheduleScope } from '../games/scope.js';
import type { GameFields, StoredGame } from '../games/storedGame.js';
import { getExcerpt } from '../tables/cellText.js';
import { type GameDefaults, getLeagueKey, getVenueAddress } from './gameDefaults.js';
import { getTextKey } from './gameTexts.js';
import { toEpochMinute } from './matching.js';
import type { CanceledRow, GameRow } from './scheduleRows.js';

/** What one row does. An unticked row keeps its plan, so that the preview can show what it would have changed. */
export interface RowPlan {
    row_number: number;
    outcome: ImportOutcome;
    reason?: string;
    is_excluded?: boolean;
    plan?: GamePlan;
}

type RowOutcome = Omit<RowPlan, 'row_number'>;

const COMPLETED_OUTCOME: RowOutcome = { outcome: 'skipped', reason: 'This game is marked complete, so it stays as it is' };

export function planCreation(row: GameRow, defaults: GameDefaults, { organization, now }: ScheduleScope): RowOutcome {
    const { league_event = defaults.fallback.name, venue_name = '' } = row.texts;
    const template = defaults.templateByLeague.get(getLeagueKey(league_event)) ?? defaults.fallback;
    const game = {
        org_id: organization.id,
        ...row.texts,
        starts_at: row.startsAt,
        duration_min: row.durationMin ?? template.duration_min,
        league_event,
        venue_name,
        venue_address: row.texts.venue_address ?? getVenueAddress(defaults, venue_name),
        slots: template.crew_role_ids.map((roleId) => ({ officiating_role_id: roleId })),
    };
    return { outcome: 'created', plan: planNewGame(game, now) };
}

/** Returns only the fields in which the row differs from the game. */
function getChangedFields(row: GameRow, game: StoredGame, defaults: GameDefaults): Partial<GameFields> {
    const changedTextFields = TEXT_FIELDS.filter((field) => {
        const text = row.texts[field];
        return text !== undefined && text !== game[field] && getTextKey(field, text) !== getTextKey(field, game[field]);
    });
    const fields: Partial<GameFields> = Object.fromEntries(changedTextFields.map((field) => [field, row.texts[field]]));
    if (toEpochMinute(row.startsAt) !== toEpochMinute(game.starts_at)) fields.starts_at = row.startsAt;
    if (row.durationMin !== undefined && row.durationMin !== game.duration_min) fields.duration_min = row.durationMin;

    // The old venue's address would send the crew to the wrong place.
    if (fields.venue_name !== undefined && row.texts.venue_address === undefined) {
        fields.venue_address = getVenueAddress(defaults, fields.venue_name);
    }
    return fields;
}

export function planUpdate(row: GameRow, game: StoredGame, defaults: GameDefaults, now: Date): RowOutcome {
    const fields = getChangedFields(row, game, defaults);
    if (game.status === 'canceled' && !fields.starts_at) {
        return { outcome: 'skipped', reason: 'This game was canceled here, and stays canceled until its start changes' };
    }
    if (Object.keys(fields).length === 0) return { outcome: 'unchanged' };
    if (game.status === 'completed') return COMPLETED_OUTCOME;
    return { outcome: 'updated', plan: planGameUpdate(game, fields, now) };
}

export function planCanceledRow(row: CanceledRow, game: StoredGame | undefined): RowOutcome {
    if (!game) return { outcome: 'skipped', reason: `${getExcerpt(row.status)}, and not on your schedule` };
    if (game.status === 'canceled') return { outcome: 'unchanged' };
    if (game.status === 'completed') return COMPLETED_OUTCOME;
    return { outcome: 'updated', plan: planCancellation(game) };
}
