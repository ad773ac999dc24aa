import { parseSettings } from './settings';

test('the defaults are local, and blank values count as unset', () => {
  expect(parseSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
    databaseUrl: undefined,
    storiesPerDay: 5,
    llmConcurrency: 1,
  });
});

test('blank FEEDS means none, which differs from leaving it unset', () => {
  expect(parseSettings({ FEEDS: '' }).feeds).toEqual([]);
  expect(parseSettings({}).feeds).not.toEqual([]);
});

test('lists are read as people type them', () => {
  expect(parseSettings({ LANGUAGES: 'EN, es  es,' }).languages).toEqual(['en', 'es']);
});

test.each([
  ['true', 1],
  ['2', 2],
  ['false', false],
  ['127.0.0.1, 192.0.2.0/24', ['127.0.0.1', '192.0.2.0/24']],
])('TRUST_PROXY=%s', (TRUST_PROXY, trustProxy) => {
  expect(parseSettings({ TRUST_PROXY }).trustProxy).toEqual(trustProxy);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ PORT: '70000' }, 'PORT must be a whole number'],
  [{ LANGUAGES: 'en,it' }, 'LANGUAGES must be a list from en, es'],
  [{ FEEDS: 'file:///feed.xml' }, 'FEEDS must be an http'],
  [{ TRUST_PROXY: 'nginx' }, 'TRUST_PROXY must be'],
  [{ SMTP_URL: 'mail.example.org' }, 'SMTP_URL must be an smtp'],
  [{ STORIES_PER_DAY: '2.5' }, 'STORIES_PER_DAY must be'],
  [{ DATABASE_URL: 'mysql://localhost/news' }, 'DATABASE_URL must be a postgres'],
  [{ DATABASE_URL: 'postgres://localhost/news' }, 'SECRET is required'],
  [{ LLM_BASE_URL: 'http://127.0.0.1:11434/v1' }, 'LLM_MODEL is required'],
])('%j is named', (environment, message) => {
  expect(() => parseSettings(environment)).toThrow(message);
});
