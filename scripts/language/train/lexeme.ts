import { readFileSync } from 'node:fs';
import path from 'node:path';
import { posSchema, type Pos } from '../../../src/shared/model/tokens';

/** `slot` names the forms that are about as frequent as this one, where their endings do not show it. */
export type Form = [text: string, inflection: string, slot?: string];

/** A dictionary word with all its forms. */
export interface Lexeme {
  lemma: string;
  pos: Pos;
  forms: Form[];
}

/** The folder that `fetchLists.sh` filled, and the language's word frequencies from it. */
export interface Lists {
  folder: string;
  /** Occurrences in a billion words, by key. */
  frequencies: ReadonlyMap<string, number>;
  frequency(word: string): number;
}

export const readLines = (...segments: string[]): string[] =>
  readFileSync(path.join(...segments), 'utf8')
    .split(/\r?\n/)
    .filter(Boolean);

export function* readRows(folder: string, name: string): Generator<string[]> {
  for (const line of readLines(folder, `${name}.tsv`)) yield line.split('\t');
}

export const invariable = (lemma: string, pos: Pos, inflection = ''): Lexeme => ({
  lemma,
  pos,
  forms: [[lemma, inflection]],
});

export const isAttested = ({ forms }: Lexeme, lists: Lists): boolean =>
  forms.some(([text]) => lists.frequency(text) > 0);

export function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/**
 * The function words and irregular forms of `words/<lang>.txt`. A line is a tag, perhaps with `:inflection`, then
 * words. `lemma=form,form` is a lemma with more forms, and `lemma<form,form` gives forms only.
 */
export function writtenLexemes(lang: string): Lexeme[] {
  return readLines(__dirname, 'words', `${lang}.txt`).flatMap((line) => {
    const [tag = '', ...entries] = line.normalize('NFC').trim().split(/\s+/);
    const [pos, inflection = 'written'] = tag.split(':');
    return entries.map((entry) => {
      const [lemma = '', ...others] = entry.split(/[=<,]/);
      const forms = entry.includes('<') ? others : [lemma, ...others];
      return { lemma, pos: posSchema.parse(pos), forms: forms.map((form): Form => [form, inflection]) };
    });
  });
}

export const spellingsOf = (lexemes: readonly Lexeme[]): Set<string> =>
  new Set(lexemes.flatMap(({ forms }) => forms.map(([text]) => text)));
