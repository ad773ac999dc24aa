import { existsSync } from 'node:fs';
import path from 'node:path';
import { backUp } from '../../../features/backup/server/backUp';
import { engineOf, openDatabase, sqliteFile } from '../../../shared/server/database/openDatabase';
import { OperatorError } from '../../../shared/server/errors';
import { loadSettings } from '../settings';

export async function backup(file: string): Promise<void> {
  const settings = loadSettings();
  const engine = engineOf(settings);
  const database = sqliteFile(settings.dataDir);
  // Opening would make an empty database, and its backup would pass for the real one.
  if (engine === 'sqlite' && !existsSync(database)) {
    throw new OperatorError(`There is no database in DATA_DIR (${settings.dataDir}).`);
  }
  if (['', '-wal', '-shm'].some((suffix) => path.resolve(file) === database + suffix)) {
    throw new OperatorError(`${file} is the database itself. Give the backup another name.`);
  }
  const db = await openDatabase(settings);
  const rowCount = await backUp(db, engine, file).finally(() => db.destroy());
  console.log(`Wrote ${rowCount} rows to ${file}.`);
}
