const TABLES = ['profiles', 'learningRecords', 'syncMarks', 'cardAliases'];

const betweenSyncs = (db, userId, work) =>
  db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ id: userId }).where('id', '=', userId).execute();
    return work(transaction);
  });

/** Copies one learner's rows. Gives a function that puts them back, as restoring a backup would. */
export async function backUpLearner(db, userId) {
  const copies = new Map();
  await betweenSyncs(db, userId, async (transaction) => {
    for (const table of TABLES) {
      copies.set(table, await transaction.selectFrom(table).selectAll().where('userId', '=', userId).execute());
    }
  });
  return () =>
    betweenSyncs(db, userId, async (transaction) => {
      for (const [table, rows] of copies) {
        await transaction.deleteFrom(table).where('userId', '=', userId).execute();
        if (rows.length > 0) await transaction.insertInto(table).values(rows).execute();
      }
    });
}
