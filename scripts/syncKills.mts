// Kills the built server with SIGKILL, again and again, while devices write, and checks that every change that it
// acknowledged is still there. PostgreSQL is taken from TEST_DATABASE_URL.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startServer } from '../e2e/support/server';
import { downloadAll } from '../test/sync/device';

const WRITERS_PER_LEARNER = 2;
const LEARNERS = 4;
const REVIEWS_PER_REQUEST = 5;

const { values } = parseArgs({
  options: { kills: { type: 'string', default: '100' }, engine: { type: 'string', default: 'sqlite' } },
});
const server = await startServer({ engine: values.engine });
const tally = { acknowledged: 0, cutOff: 0, storedButNotAcknowledged: 0 };

function newChanges() {
  const [lemma, now] = [randomUUID(), new Date().toISOString()];
  const review = () => ({ id: randomUUID(), cardId: lemma, rating: 'again', reviewedAt: now });
  return {
    cards: [{ id: lemma, lang: 'es', lemma, updatedAt: now }],
    reviewLogs: Array.from({ length: REVIEWS_PER_REQUEST }, review),
    readEvents: [{ versionId: lemma, finishedAt: now }],
  };
}

async function writeUntilCutOff({ token, acknowledged }) {
  for (let since; ;) {
    const changes = newChanges();
    const reply = await server.request('POST', '/sync', { token, body: { ...changes, since } }).catch(() => null);
    if (!reply) return void tally.cutOff++;
    assert.deepEqual([reply.status, reply.body.rejected, reply.body.reset], [200, [], undefined]);
    acknowledged.push(changes.cards[0].lemma);
    since = reply.body.since;
  }
}

/** Every acknowledged request is there, and every other one is there whole or not at all. */
async function check({ token, acknowledged }) {
  const { cards, reviewLogs, readEvents } = await downloadAll(
    async (body) => (await server.request('POST', '/sync', { token, body })).body,
  );
  const stored = new Set(cards.map(({ lemma }) => lemma));
  assert.deepEqual(
    acknowledged.filter((lemma) => !stored.has(lemma)),
    [],
  );
  assert.ok(cards.every(({ lapses }) => lapses === REVIEWS_PER_REQUEST));
  assert.deepEqual([reviewLogs.length, readEvents.length], [cards.length * REVIEWS_PER_REQUEST, cards.length]);
  tally.acknowledged += acknowledged.length;
  tally.storedButNotAcknowledged += cards.length - acknowledged.length;
}

try {
  const learners = [];
  for (let kill = 0; kill < Number(values.kills); kill++) {
    for (let index = 0; index < LEARNERS; index++) {
      learners.push({ ...(await server.signIn(`${randomUUID()}@example.com`)), acknowledged: [] });
    }
    const writers = learners.slice(-LEARNERS).flatMap((learner) => Array(WRITERS_PER_LEARNER).fill(learner));
    const killed = setTimeout(200 + Math.random() * 400).then(() => server.stop('SIGKILL'));
    await Promise.all([...writers.map(writeUntilCutOff), killed]);
    await server.start();
  }
  for (const learner of learners) await check(learner);
  assert.ok(tally.acknowledged > 0, 'the server acknowledged nothing');
  console.log(`${values.kills} kills on ${values.engine} lost nothing. Requests:`, tally);
} finally {
  await server.close();
}
