import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

export function writeAsset(file: string, parts: readonly ArrayBufferView[]): void {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength)));
  const packed = brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } });
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.part`, packed);
  renameSync(`${file}.part`, file);
  console.error(
    `${path.basename(file)}: ${Math.round(packed.length / 1e3)} kB, ${Math.round(bytes.length / 1e3)} kB loaded`,
  );
}
