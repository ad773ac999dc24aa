/** esbuild's options for server code. The language benchmark shares them, so that it times what ships. */
export const SERVER_BUNDLE = {
  bundle: true,
  packages: 'external',
  external: ['newsvocab/package.json'],
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  logLevel: 'warning',
};
