import { build } from 'esbuild';

await build({
  entryPoints: { newsvocab: 'src/config/server/main.ts', speechProcess: 'src/features/audio/server/speechProcess.ts' },
  outdir: 'dist/server',
  bundle: true,
  packages: 'external',
  external: ['newsvocab/package.json'],
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  logLevel: 'warning',
});
