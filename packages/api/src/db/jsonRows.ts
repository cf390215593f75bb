import { type Expression, type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';

// The format of Date.prototype.toJSON.
const INSTANT_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

function formatColumn([name, field]: [string, z.ZodType]): string {
    const isInstant = field.safeParse(new Date(0)).success;
    return isInstant ? `to_char(source."${name}" AT TIME ZONE 'UTC', ${INSTANT_FORMAT}) AS "${name}"` : `source."${name}"`;
}

/**
 * Returns a function that turns a query into a `json[]` expression. Like `schema.parse`, it keeps only the fields that
 * the flat `schema` names. `sortColumns` are columns of the query, each optionally followed by DESC.
 */
export function createJsonRowsSelector(
    schema: z.ZodObject,
    sortColumns: string[]
): (source: Expression<unknown>) => RawBuilder<unknown> {
    const columns = sql.raw(Object.entries(schema.shape).map(formatColumn).join(', '));
    const order = sql.raw(sortColumns.map((column) => `source.${column}`).join(', '));
    return (source) =>
        sql`ARRAY(SELECT row_to_json(item) FROM (SELECT ${columns} FROM ${source} AS source ORDER BY ${order}) AS item)`;
}
