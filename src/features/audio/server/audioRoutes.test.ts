import { describeOnEachEngine } from '../../../../test/server/engines';
import { createTestServer } from '../../../../test/server/testServer';
import { audioRoutes } from './audioRoutes';
import { loadAudio, NARRATION_KEEP_DAYS, pruneNarrations, saveNarration } from './narrationStore';

const NOW = new Date('2027-01-05T12:00:00Z');
const mp3 = Buffer.from(Array.from({ length: 1000 }, (_, at) => at % 256));
const timings = [{ paragraph: -1, sentence: 0, startSeconds: 0.05, endSeconds: 1.5 }];

async function insertVersion(db) {
  const text = { title: 'News', lang: 'en' };
  const source = { sourceKey: 'key', sourceName: 'Courier', category: 'general', publishedAt: '', fetchedAt: '' };
  await db
    .insertInto('stories')
    .values({ id: 'story', ...text, ...source, sections: '[]', isSample: 0 })
    .execute();
  const body = { wordCount: 0, readingMinutes: 1, paragraphs: '[]', analysis: '{}' };
  await db
    .insertInto('versions')
    .values({ id: 'version', storyId: 'story', level: 'beginner', publishDate: '2027-01-05', ...text, ...body })
    .execute();
}

describeOnEachEngine('narration', (engine) => {
  let api;
  let audioUrl: string;
  const get = (range?: string) => api.request('GET', audioUrl, { headers: range ? { range } : {} });

  beforeAll(async () => {
    api = await createTestServer(engine, { content: ({ db }) => audioRoutes(db) });
    await insertVersion(api.db);
  });
  beforeEach(async () => {
    await saveNarration(api.db, 'version', { mp3, timings }, NOW);
    ({ audioUrl } = await loadAudio(api.db, 'version'));
  });
  afterAll(() => api.close());

  test.each([undefined, 'bytes=0-1,500-501', 'pages=1-2', 'nonsense'])(
    'is served whole, with no session, for range %s',
    async (range) =>
      expect(await get(range)).toMatchObject({
        status: 200,
        headers: { 'content-type': 'audio/mpeg', 'accept-ranges': 'bytes', 'content-length': '1000' },
        body: mp3,
      }),
  );

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=250-', 250, 999],
    ['bytes=-10', 990, 999],
    ['bytes=900-5000', 900, 999],
  ])('is served in part for %s', async (range, start, end) => {
    const { status, headers, body } = await get(range);
    expect([status, headers['content-range'], body]).toEqual([
      206,
      `bytes ${start}-${end}/1000`,
      mp3.subarray(start, end + 1),
    ]);
  });

  test('a range past the end is refused', async () =>
    expect(await get('bytes=1000-')).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */1000' } }));

  test('an unknown file is not found', async () =>
    expect((await api.request('GET', '/audio/x%00.mp3')).status).toBe(404));

  test('a second narration of a version changes nothing', async () => {
    await saveNarration(api.db, 'version', { mp3: Buffer.from('other'), timings: [] }, NOW);
    expect(await loadAudio(api.db, 'version')).toEqual({ audioUrl, timings });
  });

  test('is pruned once it is old', async () => {
    const lastKeptMs = NOW.getTime() + NARRATION_KEEP_DAYS * 86_400_000;
    expect(await pruneNarrations(api.db, new Date(lastKeptMs))).toBe(0);
    expect(await pruneNarrations(api.db, new Date(lastKeptMs + 1))).toBe(1);
    expect([await loadAudio(api.db, 'version'), (await get()).status]).toEqual([null, 404]);
  });
});
