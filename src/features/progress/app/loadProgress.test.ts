import { openTestDatabase } from '../../../../test/phone/sqliteDatabase';
import { wordToSave } from '../../../../test/sync/words';
import { DAY_MS } from '../../../shared/model/time';
import { markRead } from '../../articles/app/readEventWrites';
import { deleteCard, saveCard } from '../../deck/app/cardWrites';
import { rateCard, undoRating } from '../../review/app/reviewWrites';
import { loadProgress } from './loadProgress';

test('cards count in the study language, stories once, and undone ratings not at all', async () => {
  let nowMs = new Date(2027, 0, 1, 12).getTime();
  const db = await openTestDatabase({ clockMs: () => nowMs });
  const save = async (lemma, lang = 'es') => (await saveCard(db, wordToSave(lemma, { lang }))).id;
  const [seen, german, undone] = [await save('visto'), await save('fremd', 'de'), await save('nuevo')];
  await deleteCard(db, await save('borrado'));
  await rateCard(db, seen, 'good');
  nowMs += DAY_MS;
  await rateCard(db, seen, 'good');
  nowMs += 27 * DAY_MS;
  await markRead(db, { storyId: 'story', versionId: 'beginner' });
  nowMs += DAY_MS;
  await markRead(db, { storyId: 'story', versionId: 'advanced' });
  await rateCard(db, german, 'again');
  nowMs += DAY_MS;
  await undoRating(db, (await rateCard(db, undone, 'good')).log);

  const { reviewDays, ...figures } = await loadProgress(db, 'es');
  expect(figures).toMatchObject({
    cardsByStatus: { new: 1, learning: 0, review: 1, mastered: 0 },
    articlesRead: 1,
    totalReviews: 3,
    streak: { days: 2, countsToday: false },
  });
  expect(reviewDays.map(({ reviews }) => reviews)).toEqual([1, ...Array(27).fill(0), 1, 0]);
  expect([reviewDays[0].day, reviewDays[29].day]).toEqual(['2027-01-02', '2027-01-31']);
});
