import { execFile } from 'node:child_process';
import { packagePath } from '../../src/shared/server/packagePath';

/** Runs a program to its end: `{status, output}`. */
export const run = (program, args, options = {}) =>
  new Promise<{ status: number; output: string }>((resolve) => {
    execFile(program, args, { maxBuffer: 1 << 26, ...options }, (error, stdout, stderr) =>
      resolve({ status: error ? Number(error.code) || 1 : 0, output: stdout + stderr }),
    );
  });

export const BUILT_PROGRAM = packagePath('dist/server/newsvocab.js');

/** Process options for the database at `location`, with nothing of the developer's own settings. */
export const processAt = (location, env) => ({
  cwd: location.dataDir,
  env: {
    PATH: process.env.PATH,
    DATA_DIR: location.dataDir,
    DATABASE_URL: location.databaseUrl,
    SECRET: 'a secret for tests only',
    FEEDS: '',
    // A file that is not there, so that nothing fetches the default model.
    LLM_MODEL: 'no-model.gguf',
    ...env,
  },
});

/** Runs `newsvocab` on the database at `location`. */
export const newsvocab = (location, args, env = {}, program = BUILT_PROGRAM) =>
  run(program, args, processAt(location, env));

export const passed = (what: string) => console.log(`ok  ${what}`);
