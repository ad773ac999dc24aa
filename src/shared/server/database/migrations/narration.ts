import { type Kysely, sql } from 'kysely';
import type { Engine } from '../schema';

export async function createNarrationTables(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await db.schema
    .createTable('narrations')
    .addColumn('versionId', 'text', (column) => column.primaryKey().references('versions.id').onDelete('cascade'))
    .addColumn('fileId', 'text', (column) => column.notNull())
    .addColumn('createdAtMs', 'bigint', (column) => column.notNull())
    .addColumn('timings', 'text', (column) => column.notNull())
    .addColumn('sizeBytes', 'bigint', (column) => column.notNull())
    // Last, so that SQLite reaches the other columns without walking through the audio.
    .addColumn('mp3', engine === 'postgres' ? 'bytea' : 'blob', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('narrationsByFile').on('narrations').column('fileId').execute();
  // Stored uncompressed, a range is read without the rest of the file.
  if (engine === 'postgres') await sql`alter table narrations alter column mp3 set storage external`.execute(db);
}
