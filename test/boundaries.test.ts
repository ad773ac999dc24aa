import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packagePath } from '../src/shared/server/packagePath';

const SOUND_PROJECT = {
  'src/shared/model/rule.ts': 'export const rule = 1;',
  'src/config/server/wiring.ts': "export * from '../../features/deck/server/route';",
  'src/features/deck/app/screen.ts': "export * from '../../../shared/model/rule';",
  'src/features/deck/server/route.ts': "export * from '../../account/model/rule';",
  'src/features/account/model/rule.ts': 'export const rule = 2;',
};

let project;
beforeEach(() => {
  project = realpathSync(mkdtempSync(path.join(tmpdir(), 'newsvocab-boundaries-')));
  const configs = readdirSync(packagePath()).filter((name) =>
    /^(tsconfig.*|package\.json|metro.*|\.dependency-cruiser.*)$/.test(name),
  );
  for (const name of configs) cpSync(packagePath(name), path.join(project, name));
  symlinkSync(packagePath('node_modules'), path.join(project, 'node_modules'));
  Object.entries(SOUND_PROJECT).forEach(([file, code]) => plant(file, code));
});
afterEach(() => rmSync(project, { recursive: true }));

function plant(file, code) {
  mkdirSync(path.dirname(path.join(project, file)), { recursive: true });
  writeFileSync(path.join(project, file), code);
}

function run(...args) {
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { cwd: project, encoding: 'utf8' });
  return { passed: status === 0, output: stdout + stderr };
}

const tsc = () => run('node_modules/typescript/bin/tsc', '--build');
const cruise = () => run('node_modules/dependency-cruiser/bin/dependency-cruise.mjs', 'src');
const failure = (text) => ({ passed: false, output: expect.stringContaining(text) });

test('tsc refuses server code in the app', () => {
  expect(tsc()).toEqual({ passed: true, output: '' });
  plant('src/features/deck/app/wrong.ts', "export * from '../server/route';");
  expect(tsc()).toEqual(failure('TS6307'));
});

test('dependency-cruiser names each wrong import', () => {
  expect(cruise().passed).toBe(true);
  const mistakes = [
    ['app-imports-server', 'src/features/deck/app/wrong.ts', '../server/route'],
    ['server-imports-app', 'src/features/deck/server/wrong.ts', '../app/screen'],
    ['model-imports-a-runtime', 'src/features/deck/model/wrong.ts', '../server/route'],
    ['node-outside-server', 'src/features/deck/app/files.ts', 'node:fs'],
    ['shared-imports-upwards', 'src/shared/model/wrong.ts', '../../features/account/model/rule'],
    ['feature-imports-config', 'src/features/deck/server/upwards.ts', '../../../config/server/wiring'],
    ['feature-out-of-order', 'src/features/account/app/back.ts', '../../deck/app/screen'],
    ['outside-the-layout', 'src/stray.ts', './shared/model/rule'],
  ];
  for (const [, file, target] of mistakes) plant(file, `import '${target}';`);
  const result = cruise();
  for (const [rule] of mistakes) expect(result).toEqual(failure(rule));
});

test('Metro refuses server code in a phone bundle', () => {
  const resolve = (file) =>
    run(
      '-e',
      `const context = { originModulePath: 'screen.ts', resolveRequest: () => ({ filePath: path.resolve('${file}') }) };
       require('./metro.config').resolver.resolveRequest(context, './planted', 'android');`,
    );
  expect(resolve('src/features/deck/app/screen.ts').passed).toBe(true);
  expect(resolve('src/features/deck/server/route.ts')).toEqual(failure('Server code must stay out of the app'));
});
