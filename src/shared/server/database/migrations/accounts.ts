import type { Kysely } from 'kysely';

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('profiles')
    .addColumn('userId', 'text', (column) => column.primaryKey().references('users.id').onDelete('cascade'))
    .addColumn('studyLang', 'text')
    .addColumn('nativeLang', 'text')
    .addColumn('defaultLevel', 'text', (column) => column.notNull())
    .addColumn('theme', 'text', (column) => column.notNull())
    .addColumn('textSize', 'bigint', (column) => column.notNull())
    .addColumn('dailyNewLimit', 'bigint', (column) => column.notNull())
    .addColumn('timezone', 'text', (column) => column.notNull())
    .addColumn('showReadings', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('profilesByLanguages').on('profiles').columns(['studyLang', 'nativeLang']).execute();
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await db.schema
    .createTable('signInCodes')
    .addColumn('addressHash', 'text', (column) => column.primaryKey())
    .addColumn('codeHash', 'text', (column) => column.notNull())
    .addColumn('expiresAtMs', 'bigint', (column) => column.notNull())
    .addColumn('tries', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema
    .createTable('rateLimits')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('used', 'bigint', (column) => column.notNull())
    .addColumn('resetsAtMs', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('rateLimitsByReset').on('rateLimits').column('resetsAtMs').execute();
}
