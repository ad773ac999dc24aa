// Usage: tsx buildLexicons.ts LISTS_FOLDER [LANG...]
import { keyOf, type Grammar } from '../../../src/features/language/server/tagger/grammar';
import { assetPath } from '../../../src/features/language/server/tagger/taggedLanguage';
import { buildAutomaton } from './automaton';
import { grammarsOf } from './grammars';
import { readRows, writtenLexemes, type Lexeme, type Lists } from './lexeme';
import { arabicLexemes } from './lexemes/ar';
import { germanLexemes } from './lexemes/de';
import { spanishLexemes } from './lexemes/es';
import { frenchLexemes } from './lexemes/fr';
import { hindiLexemes } from './lexemes/hi';
import { portugueseLexemes } from './lexemes/pt';
import { russianLexemes } from './lexemes/ru';
import { lexiconRecords } from './lexiconRecords';
import { writeAsset } from './writeAsset';

const SOURCES: Record<string, (lists: Lists, written: readonly Lexeme[]) => Iterable<Lexeme>> = {
  es: spanishLexemes,
  fr: frenchLexemes,
  de: germanLexemes,
  pt: portugueseLexemes,
  ru: russianLexemes,
  hi: hindiLexemes,
  ar: arabicLexemes,
};

function readLists(folder: string, grammar: Grammar): Lists {
  const frequencies = new Map<string, number>();
  for (const [word = '', count] of readRows(folder, `frequencies-${grammar.lang}`)) {
    const key = keyOf(grammar, word);
    frequencies.set(key, (frequencies.get(key) ?? 0) + Number(count));
  }
  // The list is case-folded, which spells out "ß".
  return { folder, frequencies, frequency: (word) => frequencies.get(keyOf(grammar, word).replaceAll('ß', 'ss')) ?? 0 };
}

const [folder, ...langs] = process.argv.slice(2);
if (!folder) throw new Error('Usage: buildLexicons.ts LISTS_FOLDER [LANG...]');
for (const grammar of grammarsOf(langs)) {
  const lists = readLists(folder, grammar);
  const written = writtenLexemes(grammar.lang);
  const lexemes = [...written, ...(SOURCES[grammar.lang]?.(lists, written) ?? [])];
  const records = lexiconRecords(lexemes, grammar, lists);
  console.error(`${grammar.lang}: ${lexemes.length} lexemes, ${records.size} spellings`);
  writeAsset(assetPath(grammar.lang, 'lexicon'), buildAutomaton(records));
}
