import { randomUUID } from 'node:crypto';
import '../../../../test/phone/sqliteMocks';
import { readValue, writeValue } from './keyValues';
import { openLocalDatabase } from './localDatabase';

const put = (db, key, value) => db.write((transaction) => writeValue(transaction, key, value));

test('keeps data over a restart, apart for each learner, until erased', async () => {
  const userId = randomUUID();
  const first = await openLocalDatabase(userId);
  await put(first, 'word', 'puente');
  await first.close();
  await expect(first.all('SELECT 1')).rejects.toThrow('closed');

  const [again, other] = [await openLocalDatabase(userId), await openLocalDatabase(randomUUID())];
  expect([await readValue(again, 'word'), await readValue(other, 'word')]).toEqual(['puente', null]);
  await again.erase();
  expect(await readValue(await openLocalDatabase(userId), 'word')).toBeNull();
});

test('runs overlapping writes in turn, and shows nothing of one that fails', async () => {
  const db = await openLocalDatabase(randomUUID());
  const heard = jest.fn();
  db.onChange(heard);
  const count = (topic, fail = false) =>
    db.write(async (transaction) => {
      await writeValue(transaction, 'count', (await readValue(transaction, 'count')) + 1);
      transaction.touch(topic);
      if (fail) throw new Error('no room');
    });

  const turns = await Promise.allSettled([
    count('cards'),
    count('reads', true),
    readValue(db, 'count'),
    count('profile'),
  ]);

  expect(turns.map((turn) => turn.reason?.message ?? turn.value)).toEqual([undefined, 'no room', 1, undefined]);
  expect(await readValue(db, 'count')).toBe(2);
  expect(heard.mock.calls).toEqual([
    [['cards'], 'local'],
    [['profile'], 'local'],
  ]);
});

test('remembers how far the clock is off', async () => {
  const db = await openLocalDatabase(randomUUID());
  await db.correctClock(Date.now() - 7_200_000);
  await db.close();
  const again = await openLocalDatabase(db.userId);
  expect((Date.now() - again.nowMs()) / 3_600_000).toBeCloseTo(2, 2);
});

test('refuses the data of a newer release', async () => {
  const db = await openLocalDatabase(randomUUID());
  await db.write((transaction) => transaction.run('PRAGMA user_version = 99'));
  await db.close();
  await expect(openLocalDatabase(db.userId)).rejects.toThrow('newer release');
});
