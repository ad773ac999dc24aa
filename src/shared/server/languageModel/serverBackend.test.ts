import { setTimeout as sleep } from 'node:timers/promises';
import { startStandInModel } from '../../../../test/model/standInModel';
import { createLanguageModel } from './languageModel';
import { serverBackend } from './serverBackend';

const API_KEY = 'sk-a-secret-key';
const REQUEST = {
  name: 'glossary',
  messages: [
    { role: 'system', content: 'Define.' },
    { role: 'user', content: '{"words": []}' },
  ],
  schema: { type: 'object' },
  maxTokens: 50,
};
const failure = (status, error, headers) => ({ status, headers, body: { error } });

let standIn;
let model;

beforeEach(async () => {
  standIn = await startStandInModel();
  const backend = serverBackend({ baseUrl: standIn.env.LLM_BASE_URL, apiKey: API_KEY, model: 'small' });
  model = createLanguageModel('small', backend, 3);
});
afterEach(() => {
  jest.useRealTimers();
  return standIn.close();
});

const askMany = (count) => Promise.all(Array.from({ length: count }, () => model.ask(REQUEST)));

test('sends the schema and both token limits, several requests at once', async () => {
  standIn.delayMs = 100;
  const [reply] = await askMany(7);
  expect(reply).toMatchObject({ text: '{"words":[]}', ending: 'complete', outputTokens: 3 });
  expect(standIn.mostAtOnce).toBe(3);
  expect(standIn.calls[0]).toMatchObject({
    headers: { authorization: `Bearer ${API_KEY}` },
    body: {
      ...{ model: 'small', max_tokens: 50, max_completion_tokens: 50, reasoning_effort: 'none' },
      response_format: { type: 'json_schema', json_schema: { strict: true, schema: REQUEST.schema } },
    },
  });
});

test('leaves out the parameters that the server refuses, from then on', async () => {
  standIn.intercept = ({ body }) => {
    const param = ['max_tokens', 'temperature'].find((name) => name in body);
    return param && failure(400, { param, message: `'${param}' is not supported. Use 'max_completion_tokens'.` });
  };
  await askMany(3);
  standIn.calls.length = 0;
  await model.ask(REQUEST);
  expect(standIn.calls).toMatchObject([{ body: { max_completion_tokens: 50, reasoning_effort: 'none' } }]);
});

test('after a 429, sends nothing until Retry-After has passed', async () => {
  const times = [];
  standIn.intercept = () =>
    times.push(Date.now()) === 1 ? failure(429, { message: 'Slow down' }, { 'retry-after': '1' }) : undefined;
  const first = model.ask(REQUEST);
  await sleep(700);
  await Promise.all([first, askMany(2)]);
  expect(times).toHaveLength(4);
  expect(times[3] - times[0]).toBeGreaterThanOrEqual(1000);
});

test.each([
  ['server error', failure(503, { message: 'Loading' })],
  ['error inside a 200', failure(200, { message: 'Provider overloaded', code: 502 })],
  ['reply that breaks off', { headers: { 'content-length': '9999', connection: 'close' } }],
])('rides out a passing %s', async (_kind, mishap) => {
  standIn.intercept = () => (standIn.calls.length === 1 ? mishap : undefined);
  expect((await model.ask(REQUEST)).ending).toBe('complete');
});

test.each([
  ['cut-off', { finishReason: 'length' }],
  ['refused', { finishReason: 'content_filter' }],
  ['refused', { body: { choices: [{ message: { content: null, refusal: 'No.' }, finish_reason: 'stop' }] } }],
  ['refused', failure(400, { code: 'context_length_exceeded', message: 'Lower max_tokens.' })],
])('tells a %s answer: %j', async (ending, mishap) => {
  standIn.intercept = () => mishap;
  expect((await model.ask(REQUEST)).ending).toBe(ending);
});

test.each([
  [/quota/, failure(429, { code: 'insufficient_quota', message: 'No credit.' })],
  [/quota/, failure(429, { message: 'Come back tomorrow.' }, { 'retry-after': '86400' })],
  [/Wrong key \[key\].*LLM_API_KEY/, failure(401, { message: `Wrong key\n${API_KEY}` })],
  [/No such model.*LLM_MODEL/, failure(404, { message: 'No such model' })],
  [/did not answer with a chat completion/, { body: '<html>Welcome</html>' }],
])('gives up at once with %s', async (line, mishap) => {
  standIn.intercept = () => mishap;
  await expect(model.ask(REQUEST)).rejects.toThrow(line);
  expect(standIn.calls).toHaveLength(1);
});

test('waits as long as other requests are answered, and gives up after ten silent minutes', async () => {
  const held = [];
  standIn.intercept = () => new Promise((resolve) => held.push(resolve));
  const untilHeld = async (count) => {
    while (held.length < count) await sleep(10);
  };
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'], advanceTimers: true });
  const first = model.ask(REQUEST);
  await untilHeld(1);
  const outcome = jest.fn();
  const second = model.ask(REQUEST).catch((error) => outcome(error.message));
  await untilHeld(2);
  jest.advanceTimersByTime(9 * 60_000);
  held[0](undefined);
  await first;
  await jest.advanceTimersByTimeAsync(9 * 60_000);
  expect(outcome).not.toHaveBeenCalled();
  jest.advanceTimersByTime(61_000);
  await second;
  expect(outcome).toHaveBeenCalledWith(expect.stringContaining('answered nothing for 10 minutes'));
});
