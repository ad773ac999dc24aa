import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packagePath } from '../src/shared/server/packagePath';
import { createTestServer } from '../test/server/testServer';
import { describeInBrowser, openDevice } from './support/device';
import { eventually } from './support/eventually';

describeInBrowser('the web app', () => {
  let webFolder, api, device;
  beforeAll(async () => {
    webFolder = mkdtempSync(path.join(tmpdir(), 'newsvocab-web-'));
    cpSync(packagePath('dist/web'), webFolder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    [api, device] = await Promise.all([createTestServer('sqlite', { webFolder }), openDevice()]);
  });
  afterAll(async () => {
    await device.close();
    await api.close();
    rmSync(webFolder, { recursive: true });
  });

  function edit(name, from, to) {
    const file = path.join(webFolder, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  }

  test('picks up a new release at the next load, and then starts offline with it', async () => {
    const { page } = device;
    await page.goto(await api.server.listen({ host: '127.0.0.1', port: 0 }));
    await page.evaluate(() => navigator.serviceWorker.ready);

    edit('index.html', '<title>NewsVocab', '<title>Next release');
    edit('service-worker.js', /revision:"\w+"/, 'revision:"next"');
    await page.reload();
    expect(await page.title()).toBe('Next release');

    const cachedPages = () =>
      page.evaluate(async () => {
        const cache = await caches.open((await caches.keys())[0]);
        return (await cache.keys()).map(({ url }) => url).filter((url) => url.includes('index.html'));
      });
    await eventually(async () => expect(await cachedPages()).toEqual([expect.stringMatching(/next$/)]));
    api.server.server.close();
    api.server.server.closeAllConnections();
    await page.reload();
    await page.getByRole('textbox', { name: 'E-mail address' }).waitFor();
    expect(await page.title()).toBe('Next release');
  });
});
