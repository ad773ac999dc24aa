import { sql } from 'kysely';
import pg from 'pg';
import { describeOnEachEngine } from '../../../../test/server/engines';
import { createTestServer } from '../../../../test/server/testServer';

const cards = Array.from({ length: 50 }, (_, index) => ({
  id: `card ${index}`,
  lang: 'es',
  lemma: `w${index}`,
  note: 'x'.repeat(2000),
  updatedAt: '2024-05-02T08:00:00Z',
}));

/** SQLite's own limit on the file's size fails a write as a full disk does. */
async function withFullDisk({ db }, attempt) {
  await sql`PRAGMA max_page_count = 1`.execute(db);
  return attempt().finally(() => sql`PRAGMA max_page_count = 1000000`.execute(db));
}

/** Holds the sync up once it has written its records, and then ends every connection of the server. */
async function withLostConnections({ location }, attempt) {
  const client = new pg.Client(location.databaseUrl);
  await client.connect();
  await client.query('BEGIN; LOCK "syncMarks" IN SHARE MODE');
  const reply = attempt();
  const blocked = `SELECT 1 FROM pg_locks WHERE relation = '"syncMarks"'::regclass AND NOT granted`;
  while ((await client.query(blocked)).rowCount === 0);
  await client.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
  );
  return reply.finally(() => client.end());
}

describeOnEachEngine('an outage of the database', (engine) => {
  const [withOutage, cause] = engine === 'sqlite' ? [withFullDisk, /full/] : [withLostConnections, /connection/i];
  let api;
  beforeAll(async () => (api = await createTestServer(engine)));
  afterAll(() => api.close());
  afterEach(() => jest.restoreAllMocks());

  test('gives a 5xx, stores nothing, logs the cause and mends without a restart', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { token } = await api.signIn('ana@example.com');
    const sync = (body) => api.request('POST', '/sync', { token, body });

    const failed = await withOutage(api, () => sync({ cards, profile: { theme: 'dark' } }));

    expect(failed).toMatchObject({ status: 500, body: { error: 'server_error' } });
    expect(logged.mock.calls).toEqual([[expect.stringMatching(cause)]]);
    expect((await sync({})).body).toMatchObject({ cards: [], profile: { theme: 'system' } });
    expect((await sync({ cards })).body.cards).toHaveLength(50);
  });
});
