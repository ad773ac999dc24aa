import type { Kysely } from 'kysely';
import type { Engine } from '../schema';

export async function createLearningTables(_db: Kysely<unknown>, _engine: Engine): Promise<void> {}
