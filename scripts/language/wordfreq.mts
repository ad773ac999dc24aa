import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { decode } from '@msgpack/msgpack';
import { frequencyKey } from '../../src/features/language/server/frequency';
import type { Lang } from '../../src/shared/model/languages';
import { fetchSource } from './assetFiles.mts';

/** Zipf frequencies from wordfreq, whose files list the words of each centibel below certainty. */
export function readWordfreq(lang: Lang): Map<string, number> {
  const file = `${lang === 'hi' ? 'small' : 'large'}_${lang}.msgpack.gz`;
  const packed = readFileSync(path.join(fetchSource('pypi', 'wordfreq', '3.1.1'), 'wordfreq', 'data', file));
  const [, ...buckets] = decode(gunzipSync(packed)) as string[][];
  const frequencies = new Map<string, number>();
  buckets.forEach((words, centibels) => {
    for (const word of words) {
      const key = frequencyKey(lang, word);
      if (/^[\p{L}\p{M}']+$/u.test(key) && !frequencies.has(key)) frequencies.set(key, 9 - centibels / 100);
    }
  });
  return frequencies;
}
