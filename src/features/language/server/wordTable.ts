import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { packagePath } from '../../../shared/server/packagePath';

const TAB = 9;
const CODE_UNITS = 0x10000;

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

  // Where the rows of each first character begin, which spares every search its longest steps.
  const firstRows = new Uint32Array(CODE_UNITS + 1).fill(size);
  for (let row = 0, code = 0; row < size; row = firstFrom(row, size, 0, code)) {
    const next = codeAt(row, 0) + 1;
    firstRows.fill(row, code, next);
    code = next;
  }

  function matchAt(text: string, start: number, visit: (row: number, end: number) => void): void {
    let low = firstRows[text.charCodeAt(start)] ?? 0;
    let high = firstRows[text.charCodeAt(start) + 1] ?? 0;
    for (let depth = 0; low < high && start + depth < text.length; depth++) {
      const code = text.charCodeAt(start + depth);
      if (code <= TAB) return;
      if (depth > 0) {
        low = firstFrom(low, high, depth, code);
        high = firstFrom(low, high, depth, code + 1);
      }
      for (; low < high && codeAt(low, depth + 1) === TAB; low++) visit(low, start + depth + 1);
    }
  }

  /** Negative if the row's word sorts before `word`, and 0 if it is `word`. */
  function compare(row: number, word: string): number {
    for (let depth = 0; depth < word.length; depth++) {
      const code = codeAt(row, depth);
      if (code === TAB) return -1;
      if (code !== word.charCodeAt(depth)) return code - word.charCodeAt(depth);
    }
    return codeAt(row, word.length) - TAB;
  }

  function rowsOf(word: string): number[] {
    const end = firstRows[word.charCodeAt(0) + 1] ?? 0;
    let low = firstRows[word.charCodeAt(0)] ?? 0;
    for (let high = end; low < high;) {
      const middle = (low + high) >>> 1;
      if (compare(middle, word) < 0) low = middle + 1;
      else high = middle;
    }
    const rows: number[] = [];
    while (low < end && compare(low, word) === 0) rows.push(low++);
    return rows;
  }

  const fields = (row: number): string[] =>
    data.slice(data.indexOf('\t', rowStarts[row]) + 1, (rowStarts[row + 1] ?? 0) - 1).split('\t');

  return { has: (word) => rowsOf(word).length > 0, get: (word) => rowsOf(word).map(fields), matchAt, fields, size };
}
