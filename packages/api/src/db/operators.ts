import { type RawBuilder, sql } from 'kysely';

/** The operand of `where('id', '=', anyOf(ids))`: one array parameter, valid for an empty or a very long list. */
export function anyOf(ids: Iterable<string>): RawBuilder<string> {
    return sql<string>`any(${[...ids]}::uuid[])`;
}
