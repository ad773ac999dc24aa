import { randomUUID } from 'node:crypto';
import { newCard } from '../../src/features/deck/model/cardChanges';
import { DAY_MS, toIsoTime, utcDay } from '../../src/shared/model/time';
import { wordToSave } from '../../test/sync/words';

/**
 * Puts cards into the learner's deck on the server, oldest first. Each is a lemma, or `{lemma, ...fields, reviews}`
 * with reviews as `[rating, daysAgo]`.
 */
export async function giveCards(server, { user, token }, words) {
  const nowMs = Date.now();
  const reviewLogs = [];
  const cards = words.map((word, index) => {
    const { lemma, note = '', reviews = [], ...fields } = typeof word === 'string' ? { lemma: word } : word;
    const card = { ...newCard(user.id, wordToSave(lemma, fields), nowMs - 100 * DAY_MS + index), note };
    for (const [rating, daysAgo] of reviews) {
      const reviewedAt = toIsoTime(nowMs - daysAgo * DAY_MS);
      const intervals = { prevInterval: 0, newInterval: 0 };
      reviewLogs.push({ id: randomUUID(), cardId: card.id, rating, reviewedAt, day: utcDay(reviewedAt), ...intervals });
    }
    return card;
  });
  const { body } = await server.request('POST', '/sync', { token, body: { cards, reviewLogs, readEvents: [] } });
  if (body.rejected?.length !== 0) throw new Error(`The server refused the cards: ${JSON.stringify(body)}`);
}
