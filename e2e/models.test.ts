import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { createLocation } from '../test/server/engines';
import { startSite } from '../test/sources/loopbackSite';

const { TEST_MODEL_GGUF, TEST_MODEL_URL, TEST_MODEL_NAME } = process.env;
const TIMEOUT_MS = 240_000;

const colour = expect.stringMatching(/^(red|green|blue)$/);
const schemaValid = { answer: { colours: [colour, colour] } };
const ANSWERS = { first: schemaValid, afterUnloading: schemaValid, withoutRoom: { rejection: { kind: 'cut-off' } } };

async function ask(settings) {
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', 'test/model/askOnce.ts'], {
    env: { PATH: process.env.PATH, ...settings },
  });
  const lines = stdout.trim().split('\n');
  return { answers: JSON.parse(lines.pop()), progress: lines };
}

(TEST_MODEL_URL ? test : test.skip)(
  'the OpenAI-compatible back end gets a schema-valid reply from a real model, and knows a cut-off one',
  async () => {
    expect((await ask({ LLM_BASE_URL: TEST_MODEL_URL, LLM_MODEL: TEST_MODEL_NAME })).answers).toMatchObject(ANSWERS);
  },
  TIMEOUT_MS,
);

(TEST_MODEL_GGUF ? test : test.skip)(
  'the embedded back end downloads a real model once, with progress, and gets the same from it',
  async () => {
    const model = readFileSync(TEST_MODEL_GGUF);
    const hub = await startSite({
      '/maker/small/resolve/main/small.gguf': (response) =>
        response.writeHead(200, { 'content-length': model.length }).end(model),
    });
    const { dataDir, remove } = await createLocation('sqlite');
    try {
      const settings = { LLM_MODEL: 'hf:maker/small/small.gguf', HF_ENDPOINT: hub.origin, DATA_DIR: dataDir };
      const { answers, progress } = await ask(settings);
      expect(answers).toMatchObject(ANSWERS);
      expect(
        progress.filter((line) => /Downloading hf:maker\/small\/small.gguf: (\d+) of \1 MB/.test(line)),
      ).toHaveLength(1);
    } finally {
      await hub.close();
      await remove();
    }
  },
  TIMEOUT_MS,
);
