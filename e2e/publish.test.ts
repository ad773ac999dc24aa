import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { packagePath } from '../src/shared/server/packagePath';
import { startStandInModel } from '../test/model/standInModel';
import { FERRY_STORY, LIBRARY_STORY, storyFile } from '../test/model/stories';
import { createDatabase, createLocation, describeOnEachEngine } from '../test/server/engines';
import { changeProfile } from '../src/features/account/server/profiles';
import { findOrCreateUser } from '../src/features/account/server/users';

let standIn;
let location;

function newsvocab(args, env = {}) {
  const child = spawn(process.execPath, [packagePath('dist/server/newsvocab.js'), ...args], {
    cwd: location.dataDir,
    env: {
      ...{ DATA_DIR: 'data', DATABASE_URL: location.databaseUrl, SECRET: 'a secret for tests only' },
      ...{ ...standIn.env, LANGUAGES: 'en,es', ...env },
    },
  });
  const ended = Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return Object.assign(
    ended.then(([stdout, stderr, [status]]) => ({ stdout, stderr, status })),
    { kill: () => child.kill('SIGKILL') },
  );
}

function writeStories() {
  writeFileSync(path.join(location.dataDir, 'library.txt'), storyFile(LIBRARY_STORY));
  writeFileSync(path.join(location.dataDir, 'ferry.txt'), storyFile(FERRY_STORY));
}

beforeEach(async () => void (standIn = await startStandInModel()));
afterEach(() => standIn.close());

describeOnEachEngine('newsvocab publish', (engine) => {
  let db;
  let close;
  const publish = (env) => newsvocab(['publish', 'library.txt', 'ferry.txt'], { DATA_DIR: '.', ...env });
  const count = async (table) => (await db.selectFrom(table).selectAll().execute()).length;

  async function expectEverythingOnce() {
    expect([await count('stories'), await count('versions'), await count('glossaries')]).toEqual([2, 12, 6]);
    const answered = standIn.calls.filter((call) => !call.wasKilled).map(({ body }) => JSON.stringify(body));
    expect(answered).toHaveLength(new Set(answered).size);
    const lemmas = standIn.calls
      .filter(({ name, wasKilled }) => name === 'glossary' && !wasKilled)
      .flatMap(({ task }) => task.words.map(({ lemma }) => lemma));
    expect(lemmas.filter((lemma) => lemma === 'biblioteca')).toHaveLength(1);
  }

  beforeEach(async () => {
    ({ db, location, close } = await createDatabase(engine));
    const { id } = await findOrCreateUser(db, 'learner@example.com', Date.now());
    await changeProfile(db, id, { studyLang: 'es', nativeLang: 'en' });
    writeStories();
  });
  afterEach(() => close());

  test('killed again and again, it publishes each version once and repeats no finished call', async () => {
    let status = null;
    let kills = 0;
    while (status === null) {
      const killAt = standIn.calls.length + 5;
      const running = publish({ LLM_CONCURRENCY: '1' });
      standIn.intercept = (call) => {
        if (standIn.calls.length !== killAt) return undefined;
        call.wasKilled = true;
        kills++;
        running.kill();
        return running.then(() => undefined);
      };
      ({ status } = await running);
    }
    expect(status).toBe(0);
    expect(kills).toBeGreaterThan(3);
    await expectEverythingOnce();
  }, 180_000);

  test('run twice at once, it does the work once', async () => {
    standIn.delayMs = 100;
    const runs = await Promise.all([publish(), publish()]);
    expect(runs.map(({ status }) => status)).toEqual([0, 0]);
    await expectEverythingOnce();
    expect(runs.map(({ stdout }) => stdout).join('')).toMatch(
      /Published: \d+ versions.*Rejections: .*tokens in.*Time: /s,
    );
  });

  test('withdraw takes a story back for good', async () => {
    const [, id] = /^Story (\S+): Ferry/m.exec((await publish()).stdout);
    const withdraw = (name) => newsvocab(['withdraw', name], { DATA_DIR: '.' });
    expect(await withdraw(id)).toMatchObject({ status: 0, stdout: expect.stringContaining('Ferry strike ends') });
    expect(await publish()).toMatchObject({ status: 0, stdout: expect.stringMatching(/withdrawn\nNothing new/) });
    expect(await count('versions')).toBe(6);
    expect(await withdraw('nope')).toMatchObject({
      status: 1,
      stderr: 'newsvocab: No story has the id or address "nope".\n',
    });
  });
});

describe('newsvocab publish', () => {
  const oneLine = (pattern) => expect.stringMatching(new RegExp(`^newsvocab: .*${pattern}.*\n$`));

  beforeEach(async () => {
    location = await createLocation('sqlite');
    writeStories();
  });
  afterEach(() => location.remove());

  test('--dry-run prints a line for each item, asks no model and stores nothing', async () => {
    const { stdout, status } = await newsvocab(['publish', '--dry-run', 'ferry.txt', 'ferry.txt']);
    const item = {
      title: FERRY_STORY[0].source,
      url: null,
      lang: 'en',
      paragraphs: FERRY_STORY.slice(1).map((line) => line.source),
    };
    expect(
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toEqual([
      { ...item, skipped: null },
      { ...item, skipped: expect.stringContaining('duplicate') },
    ]);
    expect([status, standIn.calls, readdirSync(location.dataDir)]).toEqual([0, [], ['ferry.txt', 'library.txt']]);
  });

  test('a model that cannot be reached gives one line, and a later run finishes the story', async () => {
    const closed = await startStandInModel();
    await closed.close();
    const unreachable = await newsvocab(['publish', 'ferry.txt'], { LLM_BASE_URL: closed.env.LLM_BASE_URL });
    expect(unreachable).toEqual({ status: 1, stdout: '', stderr: oneLine('cannot be reached.*LLM_BASE_URL') });
    expect((await newsvocab(['publish'])).stdout).toContain('Published: 6 versions of 1 story');
  });

  test('a server that refuses every request gives one line', async () => {
    standIn.intercept = () => ({ status: 400, body: { error: { message: 'Unknown model' } } });
    expect(await newsvocab(['publish', 'ferry.txt'])).toEqual({
      status: 1,
      stdout: '',
      stderr: oneLine('Unknown model'),
    });
  });

  test('a model that answers nonsense gives one line', async () => {
    standIn.intercept = () => ({ content: 'Bananas!' });
    expect(await newsvocab(['publish', 'ferry.txt'])).toMatchObject({ status: 1, stderr: oneLine('not JSON') });
  });

  test.each([
    ['missing.gguf', 'no such file'],
    ['ferry.txt', 'Cannot load the model ferry.txt'],
  ])('%s as the embedded model gives one line', async (LLM_MODEL, cause) => {
    const failed = await newsvocab(['publish', 'ferry.txt'], { LLM_BASE_URL: '', LLM_MODEL });
    expect(failed).toEqual({ status: 1, stdout: '', stderr: oneLine(`${cause}.*Set LLM_MODEL`) });
  });

  test.each([
    ['is missing', null, 'story.txt'],
    ['is empty', '', 'empty'],
    ['is too short', 'A headline\n\nThe whole story.', 'No story could be taken'],
  ])('a file that %s gives one line', async (_fault, content, cause) => {
    if (content !== null) writeFileSync(path.join(location.dataDir, 'story.txt'), content);
    expect(await newsvocab(['publish', 'story.txt'])).toEqual({ status: 1, stdout: '', stderr: oneLine(cause) });
  });

  test('with nothing to do, it succeeds', async () => {
    expect(await newsvocab(['publish'])).toEqual({ status: 0, stdout: 'Nothing new to publish.\n', stderr: '' });
  });
});
