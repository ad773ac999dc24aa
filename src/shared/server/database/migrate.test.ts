import Sqlite from 'better-sqlite3';
import { createLocation } from '../../../../test/server/engines';
import { openDatabase, sqliteFile } from './openDatabase';

test('a first start on SQLite that stops half way leaves nothing, so the next one succeeds', async () => {
  const location = await createLocation('sqlite');
  const file = new Sqlite(sqliteFile(location.dataDir));
  file.exec('create table sessions (obstacle text)');
  await expect(openDatabase(location)).rejects.toThrow('already exists');
  file.exec('drop table sessions').close();

  const db = await openDatabase(location);
  expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);
  await db.destroy().finally(location.remove);
});
