// Writes docs/dependencies.md from package-lock.json.
const { writeFileSync } = require('node:fs');
const { packages } = require('../package-lock.json');

const licenceOf = (folder) => {
  const manifest = packages[folder].license ? packages[folder] : require(`../${folder}/package.json`);
  return manifest.license?.type ?? manifest.license ?? manifest.licenses?.[0].type ?? 'not stated';
};

function table(names) {
  const byLicence = new Map();
  for (const name of names) {
    const licence = licenceOf(`node_modules/${name}`);
    byLicence.set(licence, [...(byLicence.get(licence) ?? []), name.split('/node_modules/').at(-1)]);
  }
  const rows = [...byLicence]
    .sort()
    .map(([licence, found]) => `| ${licence} | ${[...new Set(found)].sort().join(', ')} |`);
  return ['| Licence | Packages |', '| --- | --- |', ...rows].join('\n');
}

const { dependencies, devDependencies } = packages[''];
const pulledIn = Object.keys(packages)
  .filter((folder) => folder && !packages[folder].dev && !packages[folder].devOptional)
  .map((folder) => folder.replace('node_modules/', ''))
  .filter((name) => !(name in dependencies));

writeFileSync(
  'docs/dependencies.md',
  `# Licences of dependencies

As each package states it. \`node scripts/listLicences.js\` writes this page; [Licences](licences.md) has data and voices.

## The server

${table(Object.keys(dependencies))}

## What the server's packages pull in

${table(pulledIn)}

## The app and the tools

${table(Object.keys(devDependencies))}
`,
);
