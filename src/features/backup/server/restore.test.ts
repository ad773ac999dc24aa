import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createLocation, describeOnEachEngine } from '../../../../test/server/engines';
import { contentsOf, RELEASED_BACKUP } from '../../../../test/server/contents';
import { engineOf, openDatabase } from '../../../shared/server/database/openDatabase';
import { findOrCreateUser } from '../../account/server/users';
import { backUp } from './backUp';
import { restore } from './restore';

const using = async (location, work) => {
  const db = await openDatabase(location);
  return work(db).finally(() => db.destroy());
};

describeOnEachEngine('restore', (engine) => {
  let location, file;
  beforeEach(async () => {
    location = await createLocation(engine);
    file = path.join(location.dataDir, 'copy.backup');
    await using(location, (db) => findOrCreateUser(db, 'present@example.org', 0));
  });
  afterEach(() => location.remove());

  test('gives the same rows in this engine and, through its own backup, in SQLite', async () => {
    const [direct, second] = [await createLocation('sqlite'), await createLocation('sqlite')];
    await restore(direct, RELEASED_BACKUP, new Date());
    await restore(location, RELEASED_BACKUP, new Date());
    await using(location, (db) => backUp(db, engineOf(location), file));
    await restore(second, file, new Date());

    const expected = await using(direct, contentsOf);
    expect(expected.learningRecords.length).toBeGreaterThan(0);
    expect(expected.narrations.length).toBeGreaterThan(0);
    expect(await using(location, contentsOf)).toEqual(expected);
    expect(await using(second, contentsOf)).toEqual(expected);
    await Promise.all([direct.remove(), second.remove()]);
  });

  test('keeps what it replaces, so that a mistaken restore can be taken back', async () => {
    const before = await using(location, contentsOf);
    const { replacedFile } = await restore(location, RELEASED_BACKUP, new Date(0));
    expect(await using(location, contentsOf)).not.toEqual(before);
    await restore(location, replacedFile, new Date(1));
    expect(await using(location, contentsOf)).toEqual(before);
  });

  const rewritten = (change) => (bytes) => gzipSync(change(gunzipSync(bytes).toString()));
  test.each([
    ['cut short', (bytes) => bytes.subarray(0, -5), /damaged/],
    ['with a flipped bit', (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? byte ^ 1 : byte)), /damaged/],
    ['that is empty', () => '', /damaged/],
    ['of plain text', () => 'Dear diary', /not a backup/],
    ['without its last line', rewritten((text) => text.replace(/{"rowCount.*\n/, '')), /end is missing/],
    ['from a newer release', rewritten((text) => text.replace('"migrations":[', '$&"9999-later",')), /newer release/],
    [
      'with a row that does not fit',
      rewritten((text) => text.replace('"table":"versions"', '"table":"users"')),
      /column/,
    ],
  ])('refuses a file %s, and changes nothing', async (_, damage, message) => {
    const before = await using(location, contentsOf);
    writeFileSync(file, damage(readFileSync(RELEASED_BACKUP)));
    await expect(restore(location, file, new Date())).rejects.toHaveProperty('message', expect.stringMatching(message));
    expect(await using(location, contentsOf)).toEqual(before);
  });

  test('names a missing file', async () => {
    await expect(restore(location, file, new Date())).rejects.toThrow(/Cannot read .*copy\.backup: ENOENT/);
  });

  test('refuses a database in use, and changes nothing', async () => {
    await using(location, async (db) => {
      const before = await contentsOf(db);
      await expect(restore(location, RELEASED_BACKUP, new Date())).rejects.toThrow('in use');
      expect(await contentsOf(db)).toEqual(before);
    });
  });

  test('a database from a newer release is refused', async () => {
    await using(location, (db) =>
      db.insertInto('kysely_migration').values({ name: '9999-later', timestamp: new Date().toISOString() }).execute(),
    );
    await expect(openDatabase(location)).rejects.toThrow('newer release');
  });
});
