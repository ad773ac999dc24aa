import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const { TEST_MODEL_GGUF, TEST_MODEL_URL, TEST_MODEL_NAME } = process.env;

const colour = expect.stringMatching(/^(red|green|blue)$/);
const schemaValid = { answer: { colours: [colour, colour] } };

describe.each([
  ['The embedded back end', TEST_MODEL_GGUF, { LLM_MODEL: TEST_MODEL_GGUF }],
  ['The OpenAI-compatible back end', TEST_MODEL_URL, { LLM_BASE_URL: TEST_MODEL_URL, LLM_MODEL: TEST_MODEL_NAME }],
])('%s', (_name, isAtHand, settings) => {
  (isAtHand ? test : test.skip)(
    'gets a schema-valid reply from a real model, and knows a cut-off one',
    async () => {
      const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', 'test/model/askOnce.ts'], {
        env: { PATH: process.env.PATH, ...settings },
      });
      expect(JSON.parse(stdout)).toMatchObject({
        first: schemaValid,
        afterUnloading: schemaValid,
        withoutRoom: { rejection: { kind: 'cut-off' } },
      });
    },
    240_000,
  );
});
