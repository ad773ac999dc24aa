// Makes both release bundles and compiles them to Hermes bytecode, which catches what only a browser accepts.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

const outdir = '.cache/phone-bundles';
const { status } = spawnSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'export', '--platform', 'android', '--platform', 'ios', '--output-dir', outdir],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_DOTENV: '1',
    },
  },
);
if (status !== 0) process.exit(1);

const bytecode = readdirSync(outdir, { recursive: true }).filter((file) => file.endsWith('.hbc'));
if (bytecode.length !== 2) {
  console.error(`Expected Hermes bytecode for two platforms, and found ${bytecode.length}.`);
  process.exit(1);
}
