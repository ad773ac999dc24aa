// `newsvocab`, from a checkout.
const { install, build } = require('./ready');

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`NewsVocab needs Node 20.19 or newer, and this is ${process.versions.node}.`);
  process.exit(1);
}
install();
build();

// A signal to npm ends only the shell between it and us, which would leave a server running unseen.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();

process.argv[1] = require.resolve('../dist/server/newsvocab.js');
require(process.argv[1]);
