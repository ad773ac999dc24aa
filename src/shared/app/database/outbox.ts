import type { ChangeKind } from '../../model/changeKinds';
import { insertRows } from './bulk';
import type { Transaction } from './types';

/** Queues things for upload, in the transaction that changes them. A refused one gets another try. */
export async function enqueue(transaction: Transaction, kind: ChangeKind, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const entries = ids.map((id) => ({ kind, id }));
  await insertRows(
    transaction,
    'outbox',
    ['kind', 'id'],
    entries,
    'DO UPDATE SET revision = revision + 1, refusal = NULL',
  );
  transaction.touch('outbox');
}
