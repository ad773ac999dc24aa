import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';
import { readBackupFile, writeBackupFile } from './backupFile';

const folder = mkdtempSync(path.join(tmpdir(), 'newsvocab-'));
afterAll(() => rmSync(folder, { recursive: true }));

const ROWS = [{ table: 'notes', row: { text: 'one\u2028two\u2029three' } }];
const write = (file: string) => writeBackupFile(file, [], Readable.from(ROWS));

test('replaces an earlier backup, and keeps each row on one line', async () => {
  const file = path.join(folder, 'nightly');
  await write(file);
  await write(file);
  expect(gunzipSync(readFileSync(file)).toString()).not.toMatch(/[\u2028\u2029]/);
  expect(await Readable.from(readBackupFile(file, [])).toArray()).toEqual(ROWS);
});

test('replaces no other file, nor a folder', async () => {
  const file = path.join(folder, '.env');
  writeFileSync(file, 'PORT=8080');
  await expect(write(file)).rejects.toThrow('not an earlier backup');
  expect(readFileSync(file, 'utf8')).toBe('PORT=8080');
  await expect(write(folder)).rejects.toThrow('not a file');
});
