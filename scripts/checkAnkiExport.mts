// Proves the deck export with Anki's own importer: `npx tsx scripts/checkAnkiExport.mts`.
// Needs PyPI's `anki` in .cache/venv.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { ankiExport } from '../src/features/deck/model/ankiExport';
import { newCard } from '../src/features/deck/model/cardChanges';
import { AWKWARD_CARDS, awkwardText } from '../test/deck/awkwardText';
import { wordToSave } from '../test/sync/words';

const RANDOM_CARDS = 2000;

const random = fc.sample(fc.record({ lemma: awkwardText, definition: awkwardText, note: awkwardText }), {
  numRuns: RANDOM_CARDS,
  seed: 1,
});
const userId = randomUUID();
const cards = [...AWKWARD_CARDS, ...random].map((fields) => ({
  ...newCard(userId, wordToSave('camión'), 0),
  ...fields,
  id: randomUUID(),
}));
const expected = cards.map(({ id, lemma, reading, definition, contextSentence, example, note }) => ({
  id,
  front: lemma,
  back: [reading, definition, contextSentence, example, note].filter(Boolean),
}));

const input = JSON.stringify({ file: ankiExport('es', cards), expected });
const run = spawnSync('.cache/venv/bin/python', ['scripts/importIntoAnki.py'], {
  input,
  stdio: ['pipe', 'inherit', 'inherit'],
});
if (run.error) console.error(`Cannot run Python in .cache/venv: ${run.error.message}`);
process.exitCode = run.status ?? 1;
