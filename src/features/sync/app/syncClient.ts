import type { LocalDatabase } from '../../../shared/app/database/types';
import type { SyncStatus } from '../../../shared/app/syncStatusSlice';
import { toIsoTime } from '../../../shared/model/time';
import { MAX_PAGE_ROWS, replyEnvelopeSchema, type SyncReply, type SyncRequest } from '../model/protocol';
import { applyReply, loadBookmark } from './applyReply';
import { EMPTY_BATCH, loadBatch, loadWaiting, type Batch } from './waitingChanges';

export interface SyncNeeds {
  db: LocalDatabase;
  /** `POST /sync`. Rejects on any failure. */
  send(request: SyncRequest): Promise<SyncReply>;
  onStatus(change: Partial<SyncStatus>): void;
}

const MIN_PAGE_ROWS = 100;
const FIRST_PAGE_ROWS = 1000;
const PAGE_GROWTH = 3;
const QUICK_REPLY_MS = 1500;

/** Sizes pages to the connection, so that a slow one still ends each request before the time-out. */
function paced(send: SyncNeeds['send']): { rows(): number; send: SyncNeeds['send'] } {
  let rows = FIRST_PAGE_ROWS;
  return {
    rows: () => rows,
    async send(request) {
      const startedMs = Date.now();
      try {
        const reply = await send(request);
        if (reply.hasMore && Date.now() - startedMs < QUICK_REPLY_MS)
          rows = Math.min(rows * PAGE_GROWTH, MAX_PAGE_ROWS);
        return reply;
      } catch (error) {
        rows = Math.max(Math.floor(rows / PAGE_GROWTH), MIN_PAGE_ROWS);
        throw error;
      }
    },
  };
}

/**
 * Gives a function that exchanges pages until neither side has more, and resolves to the number of refused changes.
 * Run one at a time.
 */
export function createSyncClient({ db, send, onStatus }: SyncNeeds): () => Promise<number> {
  const link = paced(send);
  // Kept over a failure, so that the progress goes on from where it stood.
  let receivedRows = 0;

  async function exchange(batch: Batch, since: string | null): Promise<{ batch: Batch; reply: SyncReply }> {
    const reply = await link.send({ ...batch.changes, since, limit: link.rows() });
    // A captive portal's page, or another learner's reply, must not pass for an acknowledgement.
    if (replyEnvelopeSchema.parse(reply).profile.userId !== db.userId)
      throw new Error('The reply is for another learner.');
    await db.correctClock(Date.parse(reply.serverTime));
    return { batch, reply };
  }

  function progressAfter({ cards, reviewLogs, readEvents, hasMore, remaining }: SyncReply): number | null {
    receivedRows = hasMore ? receivedRows + cards.length + reviewLogs.length + readEvents.length : 0;
    return hasMore ? receivedRows / (receivedRows + remaining) : null;
  }

  return async () => {
    let bookmark = await loadBookmark(db);
    let mayHaveMoreToSend = true;
    let nextPage: ReturnType<typeof exchange> | undefined;
    for (;;) {
      const { batch, reply } = await (nextPage ?? exchange(await loadBatch(db, link.rows()), bookmark.since));
      const { since, hasMore } = reply;
      // With nothing to send, the next page travels while this one is stored. Its failure is met above.
      nextPage = hasMore && !mayHaveMoreToSend ? exchange(EMPTY_BATCH, since) : undefined;
      nextPage?.catch(() => undefined);

      if (hasMore || receivedRows > 0) await db.loadInBulk(hasMore);
      bookmark = { since, lastSyncedAt: hasMore ? bookmark.lastSyncedAt : toIsoTime(db.nowMs()) };
      await db.write((transaction) => applyReply(transaction, batch, reply, bookmark), 'sync');

      const { sendable, ...waiting } = await loadWaiting(db);
      onStatus({ ...waiting, downloadProgress: progressAfter(reply), lastSyncedAt: bookmark.lastSyncedAt });
      if (!hasMore && !sendable) return waiting.waitingCount;
      mayHaveMoreToSend = sendable;
    }
  };
}
