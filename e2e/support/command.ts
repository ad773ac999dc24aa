import { execFile } from 'node:child_process';
import { packagePath } from '../../src/shared/server/packagePath';

/** Runs a program to its end: `{status, output}`. */
export const run = (program, args, options = {}) =>
  new Promise<{ status: number; output: string }>((resolve) => {
    execFile(program, args, { maxBuffer: 1 << 26, ...options }, (error, stdout, stderr) =>
      resolve({ status: error ? Number(error.code) || 1 : 0, output: stdout + stderr }),
    );
  });

/** Runs `newsvocab` on the database at `location`. */
export const newsvocab = (location, args, env = {}, program = packagePath('dist/server/newsvocab.js')) =>
  run(program, args, {
    cwd: location.dataDir,
    env: {
      PATH: process.env.PATH,
      DATA_DIR: location.dataDir,
      DATABASE_URL: location.databaseUrl,
      SECRET: 'a secret for tests only',
      FEEDS: '',
      ...env,
    },
  });

export const passed = (what: string) => console.log(`ok  ${what}`);
