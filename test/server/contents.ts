import { TABLES } from '../../src/features/backup/server/tables';
import { packagePath } from '../../src/shared/server/packagePath';

export const RELEASED_BACKUP = packagePath('test/releases/0.1.0/server.backup');

/** Every row of every table, in a form that compares equal across engines. */
export async function contentsOf(db) {
  const contents = {};
  for (const table of TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    contents[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}
