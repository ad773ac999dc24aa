import type { CreateTableBuilder, Kysely } from 'kysely';

export async function createLearningTables(db: Kysely<unknown>): Promise<void> {
  const learnersTable = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'));

  await learnersTable('learningRecords')
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('cardId', 'text')
    .addColumn('json', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('learningRecordsKey', ['userId', 'kind', 'id'])
    .execute();
  await db.schema.createIndex('learningRecordsBySeq').on('learningRecords').columns(['userId', 'seq']).execute();
  await db.schema.createIndex('learningRecordsByCard').on('learningRecords').columns(['userId', 'cardId']).execute();
  await learnersTable('syncMarks')
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('mark', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('syncMarksKey', ['userId', 'seq'])
    .execute();
  await learnersTable('cardAliases')
    .addColumn('alias', 'text', (column) => column.notNull())
    .addColumn('cardId', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('cardAliasesKey', ['userId', 'alias'])
    .execute();
}
