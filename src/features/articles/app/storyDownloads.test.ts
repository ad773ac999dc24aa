import { openTestDatabase } from '../../../../test/phone/sqliteDatabase';
import { completed, storyOf, versionOf } from '../../../../test/reader/versions';
import { RequestError } from '../../../shared/app/http/httpClient';
import { DAY_MS } from '../../../shared/model/time';
import { loadVersion } from './storyCache';
import { downloadLatestStories, downloadVersions } from './storyDownloads';

const bare = (id) =>
  versionOf(['Lluvia', 'Llueve en Lima.'], {
    id,
    sourceArticleId: `story of ${id}`,
    known: { Lima: { pos: 'PROPN' } },
  });

let db, nowMs, served, asked, changed;

const http = {
  async get(url, { headers }) {
    const data = served[url.replace(/^\/(versions\/)?|\?.*/g, '')] ?? new RequestError('Not found.', 404);
    const etag = JSON.stringify(data);
    const status = headers['If-None-Match'] === etag ? 304 : 200;
    asked.push(`${url} ${data.status ?? status}`);
    if (data instanceof Error) throw data;
    return { status, data, headers: { etag } };
  },
};
function download(ids, order = {}) {
  [asked, changed] = [[], []];
  return downloadVersions({ db, http }, { ids, nativeLang: 'en', withAudio: false, ...order }, (id) =>
    changed.push(id),
  );
}
function list(...ids) {
  served.articles = { articles: ids.map((id) => storyOf([bare(id)])), hasMore: false };
  return downloadLatestStories({ db, http }, 'es');
}
const kept = async () => (await db.all('SELECT id FROM versions ORDER BY id')).map(({ id }) => id);

beforeEach(async () => {
  [nowMs, asked] = [Date.now(), []];
  served = { a: completed(bare('a')), b: completed(bare('b')), c: completed(bare('c')) };
  db = await openTestDatabase({ clockMs: () => nowMs });
});
afterEach(() => db.close());

test('a version is asked for again only while it lacks something', async () => {
  served.b = bare('b');
  expect(await download(['a', 'b'])).toMatchObject({ awaitsText: true });
  expect(await download(['a', 'b'])).toMatchObject({ awaitsText: true });
  expect([asked, changed]).toEqual([['/versions/b?native=en 304'], []]);

  served.b = completed(bare('b'));
  served.b.glossary.paragraphs[0] = [null, 2, null];
  expect(await download(['a', 'b'])).toMatchObject({ awaitsText: true });
  // A name may stay without a meaning.
  served.b.glossary.paragraphs[0] = [1, 2, null];
  expect(await download(['a', 'b'])).toMatchObject({ awaitsText: false });
  expect(changed).toEqual(['b']);

  await download(['a', 'b']);
  expect(asked).toEqual([]);
  await download(['a'], { withAudio: true });
  expect(asked).toEqual(['/versions/a?native=en 304']);
});

test("another native language gets the text at once, but never the earlier language's meanings", async () => {
  await download(['a']);
  expect(await loadVersion(db, { id: 'a', nativeLang: 'fr' })).toEqual(bare('a'));
  served.a = completed(bare('a'), 'fr');
  await download(['a'], { nativeLang: 'fr' });
  for (const nativeLang of ['en', 'fr']) {
    expect((await loadVersion(db, { id: 'a', nativeLang })).glossary.nativeLang).toBe(nativeLang);
  }
});

test('what leaves the latest days is dropped with its look-ups, and what came from Archive a day later', async () => {
  await list('a', 'b');
  await download(['a', 'b', 'c']);
  await db.write((transaction) => transaction.run("INSERT INTO lookups VALUES ('a', 'en', 0, 2, 'a city', '')"));
  await list('b');
  expect(await kept()).toEqual(['b', 'c']);
  expect(await db.all('SELECT * FROM lookups')).toEqual([]);
  nowMs += DAY_MS + 1;
  await list('d', 'b');
  expect(await kept()).toEqual(['b']);
});

test('a withdrawn version is dropped', async () => {
  await download(['a']);
  delete served.a;
  expect(await download(['a'], { withAudio: true })).toMatchObject({ withdrawnIds: ['a'] });
  expect(await kept()).toEqual([]);
});

test('a malformed version is not stored, and does not hold up the others', async () => {
  served.a = { id: 'a' };
  await expect(download(['a', 'b', 'c'])).rejects.toThrow();
  expect(await kept()).toEqual(['b', 'c']);
});
