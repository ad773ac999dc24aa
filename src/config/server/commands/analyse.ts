import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import type { Analyser } from '../../../features/language/server/analyser';
import { loadAnalyser } from '../../../features/language/server/loadAnalyser';
import { isLang, LANGUAGES } from '../../../shared/model/languages';
import { OperatorError } from '../../../shared/server/errors';

async function* analysedLines(analyser: Analyser): AsyncGenerator<string> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    const text = lineNumber === 1 ? line.replace(/^\uFEFF/, '') : line;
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
