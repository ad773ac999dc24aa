// Everything that guards a change. Arguments go to Jest, and then nothing else runs: `npm test -- sync`.
const { spawnSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync } = require('node:fs');
const { findChromium } = require('./findProgram');
const { install, build } = require('./ready');
const { temporaryPostgres } = require('./temporaryPostgres');

const RESULTS = '.cache/jest-results.json';
const jestArguments = process.argv.slice(2);
const failedSteps = [];
const counts = { passed: 0, failed: 0, skipped: 0 };

function step(name, script, ...args) {
  console.log(`\n== ${name}`);
  if (spawnSync(process.execPath, [script, ...args], { stdio: 'inherit' }).status !== 0) failedSteps.push(name);
}

function jest(name, ...args) {
  rmSync(RESULTS, { force: true });
  step(
    name,
    'node_modules/jest/bin/jest.js',
    ...jestArguments,
    '--json',
    `--outputFile=${RESULTS}`,
    '--passWithNoTests',
    '--silent',
    ...args,
  );
  const results = JSON.parse(readFileSync(RESULTS, 'utf8'));
  counts.passed += results.numPassedTests;
  counts.failed += results.numFailedTests + results.numRuntimeErrorTestSuites;
  counts.skipped += results.numPendingTests;
}

function missingTools() {
  const { TEST_DATABASE_URL, TEST_MODEL_GGUF, TEST_MODEL_URL, TEST_VOICES_DIR } = process.env;
  return [
    [findChromium(), 'the browser tests', 'install Chromium, or set CHROMIUM_PATH'],
    [TEST_DATABASE_URL, 'the server tests on PostgreSQL', 'install PostgreSQL, or set TEST_DATABASE_URL'],
    [TEST_MODEL_GGUF, 'the embedded back end on a real model', 'set TEST_MODEL_GGUF, as .ci/run does'],
    [TEST_MODEL_URL, 'the hosted back end on a real model', 'set TEST_MODEL_URL and TEST_MODEL_NAME, as .ci/run does'],
    [TEST_VOICES_DIR, 'narration with a real voice', 'set TEST_VOICES_DIR, as .ci/run does'],
  ].filter(([found]) => !found);
}

async function main() {
  install();
  build();
  mkdirSync('.cache', { recursive: true });
  process.env.FEEDS = '';
  process.env.TEST_DATABASE_URL = (await temporaryPostgres()) ?? '';

  if (jestArguments.length === 0) {
    step('ESLint', 'node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.');
    step('Types', 'node_modules/typescript/bin/tsc', '--build');
    step('Boundaries', 'node_modules/dependency-cruiser/bin/dependency-cruise.mjs', 'src');
    step('Phone bundles', 'scripts/bundlePhones.mjs');
  }
  jest('Rules, server and phones', '--selectProjects', 'node', 'ios', 'android');
  jest('The built product', '--maxWorkers=2', '--selectProjects', 'e2e');

  console.log();
  const missing = missingTools();
  for (const [, tests, remedy] of missing) console.log(`Skipped ${tests}: ${remedy}.`);
  const skipsFail = process.env.CI === 'true' && jestArguments.length === 0;
  if (skipsFail && (missing.length > 0 || counts.skipped > 0)) failedSteps.push('Skipped tests, with CI=true');
  for (const name of failedSteps) console.log(`Failed: ${name}`);
  console.log(`${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`);
  process.exit(failedSteps.length > 0 ? 1 : 0);
}

main();
