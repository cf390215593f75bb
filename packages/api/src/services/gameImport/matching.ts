import { setImmediate } from 'node:timers/promises';
import { TEXT_FIELDS } from '../../schemas/game.schema.js';
import { groupBy } from '../../utils/collections.js';
import { mapInChunks } from '../../utils/eventLoop.js';
import { DAY_MS, MINUTE_MS } from '../../utils/time.js';
import type { StoredGame } from '../games/storedGame.js';
import type { GameColumns } from './gameColumns.js';
import { type GameTexts, getTextKey, type TextField } from './gameTexts.js';
import type { ScheduleRow } from './scheduleRows.js';

/** Leagues reuse game numbers each season, so a game farther than this from a row's date is another game. */
export const MATCH_WINDOW_MS = 120 * DAY_MS;

const TEAM_FIELDS: TextField[] = ['home_team', 'away_team'];
const VENUE_AND_TEAM_FIELDS: TextField[] = ['venue_name', 'playing_field_name', ...TEAM_FIELDS];

/** A row or a stored game, reduced to what matching compares. `keys` has only the columns that the file has. */
interface Entry<Source> {
    source: Source;
    timeMs: number;
    startMinute: number | null;
    durationMin?: number;
    isCanceled: boolean;
    keys: Partial<Record<TextField, string>>;
}

type RowEntry = Entry<ScheduleRow>;
type GameEntry = Entry<StoredGame>;

/** Entries with equal keys may match. Null leaves an entry out. */
type KeyFunction = (entry: Entry<unknown>) => string | null;

/** Files have no seconds, so starts are compared by the minute. */
export function toEpochMinute(instant: Date): number {
    return Math.floor(instant.getTime() / MINUTE_MS);
}

/** The center of the row's match window. */
export function getRowTime(row: ScheduleRow, now: Date): Date {
    if (row.kind === 'game') return row.startsAt;
    return row.startsAt ?? (row.date ? new Date(row.date) : now);
}

function createKeys(texts: GameTexts | StoredGame, fields: TextField[]): Entry<unknown>['keys'] {
    return Object.fromEntries(fields.map((field) => [field, getTextKey(field, texts[field])]));
}

function joinKeys({ keys }: Entry<unknown>, fields: readonly TextField[]): string {
    return fields.map((field) => keys[field]).join('\n');
}

const getIdenticalKey: KeyFunction = (entry) => `${entry.startMinute} ${entry.isCanceled} ${joinKeys(entry, TEXT_FIELDS)}`;

const getNumberKey: KeyFunction = (entry) => entry.keys.game_number || null;

const getLeagueStartKey: KeyFunction = (entry) =>
    `${entry.startMinute} ${joinKeys(entry, ['league_event', ...VENUE_AND_TEAM_FIELDS])}`;

// A start alone does not identify a game.
const getStartKey: KeyFunction = (entry) => {
    const venueAndTeams = joinKeys(entry, VENUE_AND_TEAM_FIELDS);
    return venueAndTeams.trim() ? `${entry.startMinute} ${venueAndTeams}` : null;
};

const getFixtureKey: KeyFunction = (entry) =>
    joinKeys(entry, TEAM_FIELDS).trim() ? joinKeys(entry, ['league_event', ...TEAM_FIELDS]) : null;

function getDistance(row: RowEntry, game: GameEntry): number {
    return Math.abs(row.timeMs - game.timeMs);
}

function canMatch(row: RowEntry, game: GameEntry): boolean {
    if (row.source.skipReason && joinKeys(row, TEAM_FIELDS) !== joinKeys(game, TEAM_FIELDS)) return false;
    const [rowNumberKey, gameNumberKey] = [row.keys.game_number, game.keys.game_number];
    const hasOtherNumber = rowNumberKey && gameNumberKey && rowNumberKey !== gameNumberKey;
    return !hasOtherNumber && getDistance(row, game) <= MATCH_WINDOW_MS;
}

function hasSameTimes(row: RowEntry, game: GameEntry): boolean {
    return row.startMinute === game.startMinute && (row.durationMin === undefined || row.durationMin === game.durationMin);
}

function findNearestGame(row: RowEntry, games: GameEntry[]): GameEntry | undefined {
    const sameTimeGame = games.find((game) => hasSameTimes(row, game) && canMatch(row, game));
    if (sameTimeGame) return sameTimeGame;
    const candidates = games.filter((game) => canMatch(row, game));
    return candidates.sort((first, second) => getDistance(row, first) - getDistance(row, second))[0];
}

class Matcher {
    readonly gameByRow = new Map<ScheduleRow, StoredGame>();

    constructor(
        private readonly unmatchedRows: Set<RowEntry>,
        private readonly unmatchedGames: Set<GameEntry>
    ) {}

    /** Gives each unmatched row the nearest unmatched game with its key. */
    async matchNearest(getKey: KeyFunction): Promise<void> {
        const gamesByKey = await this.groupGames(getKey);
        await mapInChunks([...this.unmatchedRows], (row) => {
            const candidates = gamesByKey.get(getKey(row)) ?? [];
            const game = findNearestGame(row, candidates);
            if (!game) return;
            candidates.splice(candidates.indexOf(game), 1);
            this.addMatch(row, game);
        });
    }

    /** Matches where a key has exactly one row and one game left. A completed game cannot have moved, so it is no candidate. */
    async matchUnique(getKey: KeyFunction): Promise<void> {
        const gamesByKey = await this.groupGames(getKey);
        for (const [key, [row, otherRow]] of groupBy(this.unmatchedRows, getKey)) {
            if (!row || otherRow) continue;
            const candidates = gamesByKey.get(key) ?? [];
            const [game, otherGame] = candidates.filter((game) => game.source.status !== 'completed' && canMatch(row, game));
            if (game && !otherGame) this.addMatch(row, game);
        }
    }

    private async groupGames(getKey: KeyFunction): Promise<Map<string | null, GameEntry[]>> {
        const gamesByKey = groupBy(this.unmatchedGames, getKey);
        gamesByKey.delete(null);
        await setImmediate();
        return gamesByKey;
    }

    private addMatch(row: RowEntry, game: GameEntry): void {
        this.gameByRow.set(row.source, game.source);
        this.unmatchedRows.delete(row);
        this.unmatchedGames.delete(game);
    }
}

/** Pairs rows with stored games, one to one, from the most specific key to the least. */
export async function matchRows(
    rows: ScheduleRow[],
    games: StoredGame[],
    columns: GameColumns,
    now: Date
): Promise<Map<ScheduleRow, StoredGame>> {
    const fields = TEXT_FIELDS.filter((field) => columns[field] !== null);
    // A file can list a game as postponed and again at its new time. The game then moves, so ordinary rows are matched first.
    const orderedRows = [...rows.filter((row) => row.kind === 'game'), ...rows.filter((row) => row.kind === 'canceled')];
    const rowEntries = await mapInChunks(orderedRows, (row) => ({
        source: row,
        timeMs: getRowTime(row, now).getTime(),
        startMinute: row.startsAt && toEpochMinute(row.startsAt),
        durationMin: row.kind === 'game' ? row.durationMin : undefined,
        isCanceled: row.kind === 'canceled',
        keys: createKeys(row.texts, fields),
    }));
    const gameEntries = await mapInChunks(games, (game) => ({
        source: game,
        timeMs: game.starts_at.getTime(),
        startMinute: toEpochMinute(game.starts_at),
        durationMin: game.duration_min,
        isCanceled: game.status === 'canceled',
        keys: createKeys(game, fields),
    }));

    const matcher = new Matcher(new Set(rowEntries), new Set(gameEntries));
    await matcher.matchNearest(getIdenticalKey);
    await matcher.matchNearest(getNumberKey);
    await matcher.matchNearest(getLeagueStartKey);
    await matcher.matchNearest(getStartKey);
    await matcher.matchUnique(getFixtureKey);
    return matcher.gameByRow;
}
