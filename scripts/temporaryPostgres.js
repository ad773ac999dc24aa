const { execFileSync } = require('node:child_process');
const { chmodSync, mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { findPostgres } = require('./findProgram');
const { freePort } = require('./freePort');

/** The address of TEST_DATABASE_URL, or of a PostgreSQL that lasts as long as this process; undefined without either. */
async function temporaryPostgres() {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  const programs = findPostgres();
  if (!programs) return undefined;
  const folder = mkdtempSync(path.join(tmpdir(), 'newsvocab-postgres-'));
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'nobody', '--'] : [];
  if (asUser.length > 0) chmodSync(folder, 0o777);
  const data = path.join(folder, 'data');
  const run = (name, ...args) => {
    const [command, ...rest] = [...asUser, path.join(programs, name), '-D', data, ...args];
    execFileSync(command, rest, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  };
  const port = await freePort();
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', '-l', path.join(data, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k "" -N 200`, 'start');
  process.on('SIGINT', () => process.exit(130));
  process.on('exit', () => {
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true, force: true });
  });
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}

module.exports = { temporaryPostgres };
