import type { LocalDatabase } from '../../../shared/app/database/types';
import { loadProfile, storeProfile } from '../../account/app/profileStorage';
import { isOnboarded } from '../../account/model/profile';
import { storeReadEvents, type StoredReadEvent } from '../../articles/app/readEventWrites';
import { selectCards, storeCards } from '../../deck/app/cardTable';
import { cardIdOf } from '../../deck/model/card';
import { storeReviewLogs } from '../../review/app/reviewLogTable';
import type { ReviewLog } from '../../review/model/reviewLog';
import { mergedWithOwn } from './applyReply';
import { enqueueEverything } from './waitingChanges';

/**
 * Copies a learner's data to their new user id and queues it all, for an account that a restored backup lost.
 * Safe to repeat, so erase `earlier` only afterwards.
 */
export async function adoptEarlierData(db: LocalDatabase, earlier: LocalDatabase): Promise<void> {
  const { userId } = db;
  const rekeyed = new Map(
    (await selectCards(earlier, '')).map((card) => [
      card.id,
      { ...card, userId, id: cardIdOf(userId, card.lang, card.lemma) },
    ]),
  );
  const logs = (await earlier.all<ReviewLog>('SELECT * FROM reviewLogs')).flatMap((log) => {
    const card = rekeyed.get(log.cardId);
    return card ? [{ ...log, cardId: card.id }] : [];
  });
  const readEvents = await earlier.all<StoredReadEvent>('SELECT * FROM readEvents');
  const profile = await loadProfile(earlier);

  await db.write(async (transaction) => {
    await storeReviewLogs(transaction, logs);
    await storeCards(transaction, await mergedWithOwn(transaction, [...rekeyed.values()]));
    await storeReadEvents(transaction, readEvents);
    if (!isOnboarded(await loadProfile(transaction))) await storeProfile(transaction, { ...profile, userId });
    await enqueueEverything(transaction);
  });
}
