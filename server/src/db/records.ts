import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A subquery that yields one record. `to_json` gives it the keys of `fields`. */
export function selectRecord(fields: Record<string, SQLWrapper>): SQL {
  const columns = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select ${sql.join(columns, sql`, `)})`;
}
