// `newsvocab`, from a checkout.
const { install, build } = require('./ready');

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`NewsVocab needs Node 20.19 or newer, and this is ${process.versions.node}.`);
  process.exit(1);
}
install();
build();
process.argv[1] = require.resolve('../dist/server/newsvocab.js');
require(process.argv[1]);
