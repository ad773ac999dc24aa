import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { DecodeStream } from 'encoding-sniffer';
import type { Analyser } from '../../../features/language/server/analyser';
import { loadAnalyser } from '../../../features/language/server/loadAnalyser';
import { isLang, LANGUAGES } from '../../../shared/model/languages';
import { OperatorError } from '../../../shared/server/errors';

async function* analysedLines(analyser: Analyser): AsyncGenerator<string> {
  // Two bytes tell UTF-16, and waiting for more would hold up a caller who sends a line at a time.
  const input = process.stdin.pipe(new DecodeStream({ defaultEncoding: 'utf-8', maxBytes: 2 }));
  for await (const text of createInterface({ input, crlfDelay: Infinity })) {
    const analysis = analyser.analyse(text);
    yield `${JSON.stringify({ ...analysis, difficulty: analyser.difficulty([{ ...analysis, text }]) })}\n`;
  }
}

/** Prints a JSON line for each line of standard input. */
export async function analyse({ lang }: { lang: string }): Promise<void> {
  if (!isLang(lang)) throw new OperatorError(`Unknown language "${lang}". The languages are ${LANGUAGES.join(', ')}.`);
  await pipeline(analysedLines(await loadAnalyser(lang)), process.stdout, { end: false }).catch(
    (error: NodeJS.ErrnoException) => {
      // The reader has seen enough, as with `| head`.
      if (error.code !== 'EPIPE') throw error;
    },
  );
}
