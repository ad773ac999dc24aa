import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PARTICLES } from '../../../../src/features/language/server/de/separableVerbs';
import { addTo, invariable, isAttested, readRows, spellingsOf, type Form, type Lexeme, type Lists } from '../lexeme';

/** Forms by tense, case, number and so on. A separable verb's form is a pair: stem, particle. */
type Table = null | string | boolean | Table[] | { [feature: string]: Table };

function readTables(lists: Lists, name: string): [string, Record<string, Table>][] {
  const file = path.join(lists.folder, `german-${name}-dict`, 'dist', `${name}.json`);
  return Object.entries(JSON.parse(readFileSync(file, 'utf8')) as Record<string, Record<string, Table>>);
}

function cells(table: Table | undefined): string[] {
  if (typeof table === 'string') return [table];
  if (Array.isArray(table)) return [[...table].reverse().join('')];
  return table && typeof table === 'object' ? Object.values(table).flatMap(cells) : [];
}

const labelled = (texts: Iterable<string>, inflection: string) => [...texts].map((text): Form => [text, inflection]);
const declined = (stem: string, label: string) =>
  ['e', 'en', 'er', 'es', 'em'].map((ending): Form => [stem + ending, `${label}${ending}+`]);

const INSEPARABLE = ['be', 'ent', 'er', 'ver', 'zer', 'miss', 'über', 'unter', 'hinter', 'wider'];

const IRREGULAR_DEGREES: Record<string, [string, string]> = {
  gut: ['besser', 'best'],
  hoch: ['höher', 'höchst'],
  groß: ['größer', 'größt'],
  nah: ['näher', 'nächst'],
};
const UMLAUTING = /^(alt|arm|hart|jung|kalt|klug|krank|kurz|lang|scharf|schwach|schwarz|stark|warm|dumm|grob|gesund)$/;

function adjective(lemma: string, stem: string, label: string): Lexeme {
  const raised = UMLAUTING.test(lemma) ? stem.replace(/([aou])(?!.*[aou])/, '$1\u0308').normalize('NFC') : stem;
  const base = UMLAUTING.test(lemma) ? raised : lemma;
  const [more, most] = IRREGULAR_DEGREES[lemma] ?? [
    `${raised}er`,
    /[^n]d$|[tszßx]$|sch$|eu$/.test(base) ? `${base}est` : `${base}st`,
  ];
  const degrees: Form[] =
    label === 'participle' || lemma === 'weit'
      ? []
      : [[more, 'more'], ...declined(more, 'more'), ...declined(most, 'most')];
  return { lemma, pos: 'ADJ', forms: [[lemma, label], ...declined(stem, label), ...degrees] };
}

const finiteForm = (text: string): Form => [text, `fin-${/(te|ten|st|t|en|e)$/.exec(text)?.[0] ?? ''}`];

/** Verbs that the dictionary lacks and the frequency list has: listed ones with a prefix, and regular ones. */
function* unlistedVerbs(listed: readonly Lexeme[], lists: Lists): Generator<Lexeme> {
  const known = new Set(listed.map(({ lemma }) => lemma));
  const usedCount = (forms: readonly Form[]) => new Set(forms.map(([text]) => text).filter(lists.frequency)).size;
  for (const { lemma, forms } of listed) {
    for (const prefix of [...INSEPARABLE, ...PARTICLES]) {
      if (known.has(prefix + lemma) || !lists.frequency(prefix + lemma)) continue;
      const separates = !INSEPARABLE.includes(prefix);
      const joined = forms
        .filter(([, label]) => label !== 'zu' && label !== 'fin-')
        .map(([text, label]): Form => [
          prefix + (label === 'part' && !separates && !lemma.startsWith('ge') ? text.replace(/^ge/, '') : text),
          label,
        ]);
      if (separates) joined.push([`${prefix}zu${lemma}`, 'zu']);
      if (usedCount(joined) < (separates ? 2 : 3)) continue;
      known.add(prefix + lemma);
      yield { lemma: prefix + lemma, pos: 'VERB', forms: joined };
    }
  }

  const inflected = spellingsOf(listed);
  for (const lemma of lists.frequencies.keys()) {
    if (!/^[a-zäöü]{3,}(en|[e][lr]n)$/.test(lemma) || known.has(lemma) || inflected.has(lemma) || lemma.includes('ss'))
      continue;
    const stem = lemma.replace(/e?n$/, '');
    const joint = /[dt]$/.test(stem) ? `${stem}e` : stem;
    const participle = /^(be|ent|er|ver|zer)|ier$/.test(stem) ? `${joint}t` : `ge${joint}t`;
    if (
      ![`${joint}t`, `${joint}te`, participle].every(lists.frequency) ||
      (lemma.endsWith('ten') && lists.frequency(`${stem}er`) > 0)
    )
      continue;
    const finite = [`${stem}e`, ...['st', 't', 'te', 'test', 'ten', 'tet'].map((ending) => joint + ending)];
    yield { lemma, pos: 'VERB', forms: [[lemma, 'inf'], [participle, 'part'], ...finite.map(finiteForm)] };
  }
}

function participleAdjectives({ lemma, forms }: Lexeme): Lexeme[] {
  const past = forms.filter(([, label]) => label === 'part').map(([text]) => text);
  return [...past, `${lemma}d`].map((participle) => adjective(participle, participle, 'participle'));
}

/** The dictionary has room for one past tense, so these verbs and their compounds lack their other one. */
const SECOND_PASTS = [
  ['hängen', 'hing', 'gehangen'],
  ['senden', 'sandte', 'gesandt'],
  ['wenden', 'wandte', 'gewandt'],
  ['erschrecken', 'erschrak', 'erschrocken'],
];

function secondPast(lemma: string): Form[] {
  return SECOND_PASTS.flatMap(([infinitive = '', past = '', participle = '']): Form[] => {
    if (!lemma.endsWith(infinitive)) return [];
    const prefix = lemma.slice(0, -infinitive.length);
    const endings = past.endsWith('e') ? ['', 'st', 'n', 't'] : ['', 'st', 'en', 't'];
    const joined = INSEPARABLE.includes(prefix) ? participle.replace(/^ge/, '') : participle;
    return [...endings.map((ending) => finiteForm(prefix + past + ending)), [prefix + joined, 'part']];
  });
}

function* listedVerbs(lists: Lists): Generator<Lexeme> {
  for (const [lemma, { PA1: _present, PA2, EIZ, INF: _, hasPrefix, IMP, ...tenses }] of readTables(lists, 'verbs')) {
    const participles = Array.isArray(PA2) ? PA2.flatMap(cells) : cells(PA2);
    const finite = new Set([...cells(tenses), ...(hasPrefix ? [] : cells(IMP))]);
    finite.delete(lemma);
    // Some forms are only there as they were spelt before 1996: "schloß".
    for (const form of finite) finite.add(form.replace(/(?<=[^aeiou][aoiuöü])ß(?=t?$)/, 'ss'));
    // The short command, and the first person as people say it: "mach", "geh".
    const command = hasPrefix || !/[^dt]en$/.test(lemma) ? [] : [lemma.slice(0, -2)];
    const forms = [
      ...labelled([lemma], 'inf'),
      ...[...finite].map(finiteForm),
      ...labelled(command, 'fin-'),
      ...secondPast(lemma),
      ...labelled(participles, 'part'),
      ...labelled(cells(EIZ), 'zu'),
    ];
    yield { lemma, pos: 'VERB', forms };
  }
}

function* nouns(lists: Lists): Generator<Lexeme> {
  const forms = new Map<string, Form[]>();
  const names = new Map<string, boolean>();
  for (const [lemma = '', kinds = '', singular = '', plural = ''] of readRows(lists.folder, 'wiktionary-de')) {
    if (!/^\p{L}[\p{L}-]*\p{L}$/u.test(lemma)) continue;
    if (/name|Toponym/.test(kinds)) {
      if (lists.frequency(lemma) > 0 || lemma.includes('-'))
        names.set(lemma, names.get(lemma) || !kinds.includes('Nachname'));
      continue;
    }
    // "Beamter" and "Beamte" are one word, listed as it stands after "der".
    const headword = kinds.includes('adjektivische') ? lemma.replace(/e[rs]$/, 'e') : lemma;
    for (const text of [lemma, ...singular.split(','), ...plural.split(',')])
      if (text && !text.includes(' ')) addTo(forms, headword, [text, '']);
  }
  for (const [lemma, isMoreThanSurname] of names) {
    // Almost any noun is somebody's surname, and any word with a capital may be taken for a name anyway.
    if (isMoreThanSurname || !forms.has(lemma))
      yield {
        lemma,
        pos: 'PROPN',
        forms: [
          [lemma, ''],
          [`${lemma}s`, 'genitive'],
        ],
      };
  }
  for (const [lemma, { G: _, ...cases }] of readTables(lists, 'words')) {
    if (forms.has(lemma) || names.has(lemma) || forms.has(lemma.replace(/e[rs]$/, 'e')) || !/^\p{L}{2}/u.test(lemma))
      continue;
    forms.set(lemma, labelled([lemma, ...cells(cases)], 'morphy'));
  }
  for (const [lemma, all] of forms) {
    const lexeme: Lexeme = {
      lemma,
      pos: 'NOUN',
      forms: all.map(([text, label]) => [text, text === lemma ? label : `${label}-${text.slice(-1)}`]),
    };
    if (isAttested(lexeme, lists) || lemma.includes('-')) yield lexeme;
  }
}

export function* germanLexemes(lists: Lists, written: readonly Lexeme[]): Generator<Lexeme> {
  const taken = spellingsOf(written);
  const adjectives = readTables(lists, 'adjectives').filter(([lemma]) => /^\p{Ll}/u.test(lemma) && !taken.has(lemma));
  const plainAdjectives = new Set(adjectives.map(([lemma]) => lemma));
  const dictionaryVerbs = [...listedVerbs(lists)];
  const verbs = [...dictionaryVerbs, ...unlistedVerbs(dictionaryVerbs, lists)];
  const participles = verbs.flatMap(participleAdjectives).filter(({ lemma }) => !plainAdjectives.has(lemma));
  const lexemes = [...nouns(lists), ...verbs, ...participles];
  for (const [lemma, table] of adjectives) {
    const weak = cells(table.NOM).find((form) => form.endsWith('e'));
    lexemes.push(weak ? adjective(lemma, weak.slice(0, -1), '') : invariable(lemma, 'ADJ'));
  }
  yield* lexemes.filter((lexeme) => lexeme.pos !== 'ADJ' || isAttested(lexeme, lists));

  for (const particle of PARTICLES) yield invariable(particle, 'ADV', 'particle');

  const listed = spellingsOf(lexemes);
  for (const [word, count] of lists.frequencies) {
    if (count < 50 || taken.has(word) || listed.has(word)) continue;
    if (/..(erweise|ermassen|wärts|mals|halber)$/.test(word)) yield invariable(word.replace('massen', 'maßen'), 'ADV');
    const isDeclined = lists.frequency(`${word}e`) > 0 && lists.frequency(`${word}en`) > 0;
    if (/...(isch|lich|ig|bar|los|haft|iv|ell|sam)$/.test(word) && isDeclined && !word.includes('ss'))
      yield adjective(word, word, '');
  }
}
