import { wordToSave } from '../../../../test/sync/words';
import { newCard } from '../../deck/model/cardChanges';
import { replayed } from './replay';

const card = newCard('0ef82afa-f8f7-4fe3-9a07-1ec72a055999', wordToSave('puente'), Date.parse('2027-03-01'));
const log = (id, date, rating, undoes = null) => {
  const day = `2027-03-0${date}`;
  return { id, rating, undoes, day, reviewedAt: `${day}T09:00:00.000Z` };
};

test('goes by time, then id, not by arrival', () => {
  const logs = [log('c', 2, 'again'), log('z', 1, 'good'), log('b', 2, 'good')];
  const expected = { status: 'learning', lapses: 1, dueAt: '2027-03-02T09:10:00.000Z', introducedOn: '2027-03-01' };
  expect(replayed(card, logs)).toMatchObject(expected);
  expect(replayed(card, logs.reverse())).toMatchObject(expected);
});

test('skips an undo and the rating that it takes back', () => {
  expect(replayed(card, [log('b', 1, 'good', 'a'), log('a', 2, 'good')])).toEqual(card);
});

test('starts at the revival', () => {
  const revived = { ...card, resetAt: '2027-03-02T09:00:00.000Z' };
  const schedule = replayed(revived, [log('a', 1, 'again'), log('b', 2, 'good')]);
  expect(schedule).toMatchObject({ lapses: 0, intervalDays: 1, introducedOn: '2027-03-02' });
});
