import { readFileSync } from 'node:fs';
import path from 'node:path';

// By the package's own name, so that it is the same from source, from the bundle and once installed.
const root = path.dirname(require.resolve('newsvocab/package.json'));

export const packagePath = (...segments: string[]): string => path.join(root, ...segments);

export const packageVersion = (): string => JSON.parse(readFileSync(packagePath('package.json'), 'utf8')).version;
