const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const onPath = (name) => (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name));

/** CHROMIUM_PATH, or a Chromium or Chrome in the usual places. */
const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find((file) => file && existsSync(file));

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const installed = existsSync(debian) ? readdirSync(debian).map((version) => `${debian}/${version}/bin/initdb`) : [];
  const initdb = [...installed, ...onPath('initdb')].find((file) => existsSync(file));
  return initdb && path.dirname(initdb);
}

module.exports = { findChromium, findPostgres };
