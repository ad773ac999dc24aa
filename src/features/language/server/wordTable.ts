import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { packagePath } from '../../../shared/server/packagePath';

const TAB = 9;

/** Rows of tab-separated fields, sorted by their first field, the word. A word may have several rows. */
export interface WordTable {
  has(word: string): boolean;
  /** The other fields of each of the word's rows. */
  get(word: string): string[][];
  /** Visits every row whose word stands in `text` at `start`, shortest first. */
  matchAt(text: string, start: number, visit: (row: number, end: number) => void): void;
  fields(row: number): string[];
  size: number;
}

export const languageAssetPath = (name: string): string => packagePath('assets', 'language', `${name}.br`);

export const readLanguageAsset = (name: string): Buffer => brotliDecompressSync(readFileSync(languageAssetPath(name)));

/** Searches the file's text in place: a Map of the same rows takes ten times the memory and the time to load. */
export function loadWordTable(name: string): WordTable {
  const data = readLanguageAsset(name).toString();
  const offsets = [0];
  for (let at = data.indexOf('\n'); at >= 0; at = data.indexOf('\n', at + 1)) offsets.push(at + 1);
  const rowStarts = Uint32Array.from(offsets);
  const size = rowStarts.length - 1;
  const codeAt = (row: number, depth: number): number => data.charCodeAt((rowStarts[row] ?? 0) + depth);

  function firstFrom(low: number, high: number, depth: number, code: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (codeAt(middle, depth) < code) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function matchAt(text: string, start: number, visit: (row: number, end: number) => void): void {
    let low = 0;
    let high = size;
    for (let depth = 0; low < high && start + depth < text.length; depth++) {
      const code = text.charCodeAt(start + depth);
      if (code <= TAB) return;
      low = firstFrom(low, high, depth, code);
      high = firstFrom(low, high, depth, code + 1);
      for (; low < high && codeAt(low, depth + 1) === TAB; low++) visit(low, start + depth + 1);
    }
  }

  function rowsOf(word: string): number[] {
    const rows: number[] = [];
    matchAt(word, 0, (row, end) => end === word.length && rows.push(row));
    return rows;
  }

  const fields = (row: number): string[] =>
    data.slice(data.indexOf('\t', rowStarts[row]) + 1, (rowStarts[row + 1] ?? 0) - 1).split('\t');

  return { has: (word) => rowsOf(word).length > 0, get: (word) => rowsOf(word).map(fields), matchAt, fields, size };
}
