import { eq, getTableColumns, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../db/database.js';
import { selectRecord } from '../db/records.js';
import {
  cvs,
  educationItems,
  experienceItems,
  languageItems,
  linkItems,
  projectItems,
  referenceItems,
  skillItems,
} from '../db/schema/index.js';
import type { CvContent } from './cvSchemas.js';
import { LIST_SECTIONS, type ListSection } from './itemSchemas.js';

const ITEM_TABLES = {
  experience: experienceItems,
  education: educationItems,
  skills: skillItems,
  projects: projectItems,
  languages: languageItems,
  references: referenceItems,
  links: linkItems,
};

type ItemTable = (typeof ITEM_TABLES)[ListSection];

/** A subquery on `cvs` that yields the items of `section` as an array of records, in display order. */
export function selectItems(section: ListSection): SQL {
  const table = ITEM_TABLES[section];
  const { cvId, order, ...fields } = getTableColumns<ItemTable>(table);
  return sql`array(
    select item from ${table}, lateral ${selectRecord(fields)} as item
    where ${cvId} = ${cvs.id} order by ${order}
  )`;
}

/** Runs all `statements` as the common table expressions of one statement, in one round trip. */
async function executeTogether(transaction: Transaction, statements: SQLWrapper[]): Promise<void> {
  const expressions = statements.map(
    (statement, index) => sql`${sql.identifier(`statement_${index}`)} as (${statement.getSQL()})`,
  );
  await transaction.execute(sql`with ${sql.join(expressions, sql`, `)} select`);
}

export async function deleteItems(transaction: Transaction, cvId: string): Promise<void> {
  await executeTogether(
    transaction,
    Object.values(ITEM_TABLES).map(table => transaction.delete(table).where(eq(table.cvId, cvId))),
  );
}

/** Passes `rows` as one JSON parameter: with one per value, building the SQL dominates a save. */
function selectRows(table: ItemTable, rows: ItemTable['$inferInsert'][]): SQL {
  const columns = Object.entries<Column>(getTableColumns(table)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  const rowType = sql.join(columns, sql`, `);
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as item(${rowType})`;
}

export async function insertItems(
  transaction: Transaction,
  cvId: string,
  content: CvContent,
): Promise<void> {
  const inserts = LIST_SECTIONS.filter(section => content[section].length > 0).map(section => {
    const table = ITEM_TABLES[section];
    const rows = content[section].map((item, order) => ({ ...item, cvId, order }));
    return transaction.insert(table).select(selectRows(table, rows));
  });
  if (inserts.length > 0) {
    await executeTogether(transaction, inserts);
  }
}
