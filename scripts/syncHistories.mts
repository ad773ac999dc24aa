// Runs many random three-device histories against the real server. PostgreSQL is taken from TEST_DATABASE_URL.
import { parseArgs } from 'node:util';
import { createTestServer } from '../test/server/testServer';
import { runHistories } from '../test/sync/history';

const { values } = parseArgs({
  options: {
    count: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    engine: { type: 'string', default: 'sqlite' },
    concurrent: { type: 'boolean', default: false },
  },
});

const api = await createTestServer(values.engine);
try {
  const count = Number(values.count);
  const tally = await runHistories(api, { firstSeed: Number(values.seed), count, concurrent: values.concurrent });
  console.log(`${count} histories converged on ${values.engine}.`, tally);
} finally {
  await api.close();
}
