// Runs a folder's scripts of one kind on the built product, all or those named: `runEach.js bench bench sync reader`.
const { spawnSync } = require('node:child_process');
const { readdirSync } = require('node:fs');
const { install, build } = require('./ready');
const { temporaryPostgres } = require('./temporaryPostgres');

async function main(folder, kind, ...named) {
  const suffix = `.${kind}.mts`;
  const known = readdirSync(folder).flatMap((file) => (file.endsWith(suffix) ? [file.slice(0, -suffix.length)] : []));
  const unknown = named.find((name) => !known.includes(name));
  if (unknown) {
    console.error(`There is no "${unknown}". Choose from ${known.join(', ')}.`);
    process.exit(1);
  }
  install();
  build();
  const env = { ...process.env, FEEDS: '', TEST_DATABASE_URL: (await temporaryPostgres()) ?? '' };
  const failed = (named.length > 0 ? named : known).filter((name) => {
    console.log(`\n## ${name}\n`);
    return (
      spawnSync(process.execPath, ['--import', 'tsx', `${folder}/${name}${suffix}`], { stdio: 'inherit', env })
        .status !== 0
    );
  });
  if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
  process.exit(failed.length > 0 ? 1 : 0);
}

main(...process.argv.slice(2));
