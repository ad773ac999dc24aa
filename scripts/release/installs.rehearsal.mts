// Installs the committed package outside the checkout, from `npm pack`'s file and from a git URL, and uses each.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SPANISH_BEGINNER } from '../../e2e/support/device';
import { startServer } from '../../e2e/support/server';
import { packagePath } from '../../src/shared/server/packagePath';
import { startStandInModel } from '../../test/model/standInModel';
import { LIBRARY_STORY, storyFile } from '../../test/model/stories';
import { newsvocab, passed, run } from '../../e2e/support/command';

const scratch = mkdtempSync(path.join(tmpdir(), 'newsvocab-install-'));

async function npm(cwd: string, ...args: string[]) {
  const { status, output } = await run('npm', args, { cwd });
  assert.equal(status, 0, output);
}

async function installAndUse(name: string, source: string) {
  const folder = path.join(scratch, name);
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  await npm(folder, 'install', source);
  for (const unwanted of ['react-native', 'react', 'expo']) {
    assert.ok(!existsSync(path.join(folder, 'node_modules', unwanted)), `${unwanted} was installed`);
  }

  const program = path.join(folder, 'node_modules/.bin/newsvocab');
  const [server, model] = [await startServer({ program }), await startStandInModel()];
  try {
    const page = await (await fetch(server.url)).text();
    assert.equal((await fetch(server.url + /src="([^"]+)"/.exec(page)?.[1])).status, 200);
    const learner = await server.signIn('ana@example.org', SPANISH_BEGINNER);
    const stories = async () => (await server.request('GET', '/articles?lang=es', learner)).body.articles;
    assert.equal((await stories()).length, 3);

    writeFileSync(path.join(server.location.dataDir, 'story.txt'), storyFile(LIBRARY_STORY));
    const { status, output } = await newsvocab(server.location, ['publish', 'story.txt'], model.env, program);
    assert.equal(status, 0, output);
    assert.equal((await stories()).length, 4);
  } finally {
    await Promise.all([server.close(), model.close()]);
  }
  passed(`from ${name}: no React Native; serves the app and the sample edition; publishes`);
}

try {
  await npm(packagePath(), 'pack', '--pack-destination', scratch);
  const packed = path.join(scratch, readdirSync(scratch)[0] ?? '');
  console.log(`The packed file is ${(statSync(packed).size / 1e6).toFixed(1)} MB.`);
  await installAndUse('file', packed);
  await installAndUse('git', `git+${pathToFileURL(packagePath())}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
