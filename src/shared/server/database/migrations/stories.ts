import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey();

async function createContentTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('stories')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sourceKey', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('sections', 'text', required)
    .addColumn('lang', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('sourceName', 'text', required)
    .addColumn('sourceUrl', 'text')
    .addColumn('author', 'text')
    .addColumn('licenceName', 'text')
    .addColumn('licenceUrl', 'text')
    .addColumn('publishedAt', 'text', required)
    .addColumn('fetchedAt', 'text', required)
    .addColumn('releasedAt', 'text')
    .addColumn('withdrawnAt', 'text')
    .addColumn('isSample', 'bigint', required)
    .execute();
  await db.schema.createIndex('storiesByFetch').on('stories').column('fetchedAt').execute();
  await db.schema
    .createTable('versions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('storyId', 'text', (column) => column.notNull().references('stories.id'))
    .addColumn('lang', 'text', required)
    .addColumn('level', 'text', required)
    .addColumn('publishDate', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('wordCount', 'bigint', required)
    .addColumn('readingMinutes', 'bigint', required)
    .addColumn('paragraphs', 'text', required)
    .addColumn('analysis', 'text', required)
    .execute();
  await db.schema.createIndex('versionsByStory').on('versions').columns(['storyId', 'lang', 'level']).execute();
  await db.schema.createIndex('versionsByDay').on('versions').columns(['lang', 'publishDate']).execute();
  await db.schema
    .createTable('glossaries')
    .addColumn('versionId', 'text', (column) => column.notNull().references('versions.id').onDelete('cascade'))
    .addColumn('nativeLang', 'text', required)
    .addColumn('glossary', 'text', required)
    .addPrimaryKeyConstraint('glossariesKey', ['versionId', 'nativeLang'])
    .execute();
  await db.schema
    .createTable('contentState')
    .addColumn('id', 'bigint', primaryKey)
    .addColumn('revision', 'bigint', required)
    .addColumn('lastPublishedAt', 'text')
    .execute();
}

async function createPipelineTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('modelReplies')
    .addColumn('task', 'text', required)
    .addColumn('requestHash', 'text', required)
    .addColumn('reply', 'text', required)
    .addColumn('createdAtMs', 'bigint', required)
    .addPrimaryKeyConstraint('modelRepliesKey', ['task', 'requestHash'])
    .execute();
  await db.schema
    .createTable('setbacks')
    .addColumn('task', 'text', required)
    .addColumn('storyId', 'text', (column) => column.notNull().references('stories.id'))
    .addColumn('model', 'text', required)
    .addColumn('tries', 'bigint', required)
    .addColumn('reason', 'text', required)
    .addColumn('triedAtMs', 'bigint', required)
    .addPrimaryKeyConstraint('setbacksKey', ['task', 'model'])
    .execute();
  await db.schema
    .createTable('leases')
    .addColumn('name', 'text', primaryKey)
    .addColumn('holder', 'text', required)
    .addColumn('host', 'text', required)
    .addColumn('pid', 'bigint', required)
    .addColumn('expiresAtMs', 'bigint', required)
    .execute();
}

export async function createStoryTables(db: Kysely<unknown>): Promise<void> {
  await createContentTables(db);
  await createPipelineTables(db);
}
