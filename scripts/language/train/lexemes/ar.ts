import path from 'node:path';
import type { Pos } from '../../../../src/shared/model/tokens';
import { readHunspell, type Hunspell } from '../hunspell';
import { addTo, invariable, spellingsOf, type Form, type Lexeme, type Lists } from '../lexeme';
import { readWiktionary } from './wiktionary';

const WORD = /^[\u0621-\u063A\u0641-\u064A]{2,}$/;
const VOWEL_MARKS = /[\u064B-\u0652]/g;
const NAME_SECTION = /القارات|البلدان|العواصم|أشخاص/;
const ADJECTIVE_SECTION = /الفاعل|المفعول|صفة|صفات|التفضيل|النسبة/;
const NOUN_SECTION = /جامد|مصادر|مختلفات/;

function verbInflection(text: string, lemma: string, fields: string): string {
  if (
    fields.includes('is:prst') &&
    /^[يتنأآ]/.test(text) &&
    !(text.startsWith(lemma.slice(0, 2)) && fields.includes('is:pst'))
  ) {
    return `present${text[0]}`;
  }
  return fields.includes('is:pst') && text.length >= Math.min(lemma.length, 3) ? 'past' : 'command';
}

function readVerbs(dictionary: Hunspell): Map<string, Form[]> {
  const verbs = new Map<string, Form[]>();
  for (const { text, flags, fields } of dictionary.stems) {
    const lemma = /st:(\S+)/.exec(fields)?.[1];
    if (!lemma) continue;
    // Flags that end in x add a subject's ending; the others add an object too, which the grammar takes off.
    const subjects = dictionary.suffixed(
      text,
      flags.filter((flag) => flag.endsWith('x')),
    );
    for (const form of [text, ...subjects.map((affixed) => affixed.text.replace(VOWEL_MARKS, ''))]) {
      addTo(verbs, lemma, [form, verbInflection(form, lemma, fields), form.slice(text.length)]);
    }
  }
  return verbs;
}

/** The dictionary puts a broken plural, which takes no dual ending, right after its singular. */
function adjacentPlurals({ stems }: Hunspell): Map<string, string[]> {
  const skeleton = (word: string) => word.replace(/[اأإآءئؤويىة]/g, '');
  const plurals = new Map<string, string[]>();
  let singular = '';
  for (const { text, flags, fields } of stems) {
    if (fields.includes('st:')) continue;
    if (flags.some((flag) => /^[CD][A-D]$/.test(flag))) singular = text;
    else if (text !== singular && skeleton(text) === skeleton(singular)) addTo(plurals, singular, text);
  }
  return plurals;
}

/** A noun or adjective with its regular endings, the given plurals, and each of those with the article. */
function nominal(lemma: string, pos: Pos, irregular: readonly string[], lists: Lists): Lexeme {
  const isFeminine = lemma.endsWith('ة');
  const stem = lemma.replace(/ة$/, '');
  const joining = lemma.replace(/ة$/, 'ت').replace(/ى$/, 'ي');
  const isUsed = (text: string) => lists.frequency(`ال${text}`) > 0;
  const regular: Form[] = [
    [`${joining}ان`, 'dual'],
    [`${joining}ين`, 'dual'],
    [`${stem.replace(/ى$/, 'ي')}ات`, 'plural'],
  ];
  if (!isFeminine) regular.push([`${lemma}ون`, 'plural']);
  if (pos === 'ADJ' && !isFeminine)
    regular.push([`${lemma}ة`, 'fem'], [`${lemma}تين`, 'dual'], [`${lemma}تان`, 'dual']);

  const forms: Form[] = [[lemma, ''], ...regular.filter(([text]) => isUsed(text))];
  for (const text of irregular)
    if (!forms.some(([form]) => form === text) && !regular.some(([form]) => form === text))
      forms.push([text, 'broken']);
  const definite = forms.map(([text, label]): Form => [`ال${text}`, `${label}-def`]);
  const accusative = forms
    .filter(([text, label]) => /^(broken)?$/.test(label) && !/(ة|ى|ا|اء)$/.test(text))
    .map(([text]): Form => [`${text}ا`, 'acc']);
  const bound = forms
    .filter(([text, label]) => /dual|plural/.test(label) && text.endsWith('ن'))
    .map(([text]): Form => [text.slice(0, -1), 'bound']);
  return { lemma, pos, forms: [...forms, ...definite, ...accusative, ...bound] };
}

export function* arabicLexemes(lists: Lists, written: readonly Lexeme[]): Generator<Lexeme> {
  const dictionary = readHunspell(path.join(lists.folder, 'debian/usr/share/hunspell/ar'));
  const verbs = readVerbs(dictionary);
  const taken = spellingsOf(written.filter(({ pos }) => pos !== 'VERB'));
  const verbForms = new Set([...verbs.values()].flat().map(([text]) => text));
  const listed = new Set<string>();
  const lemmas = new Set<string>();
  const lexemes: Lexeme[] = [];
  const definiteCount = (word: string) => lists.frequency(`ال${word}`);
  const addNominal = (lemma: string, pos: Pos, irregular: readonly string[] = []) => {
    if (lemmas.has(lemma) || definiteCount(lemma) + (verbForms.has(lemma) ? 0 : lists.frequency(lemma)) === 0) return;
    if (taken.has(lemma) && definiteCount(lemma) * 20 < lists.frequency(lemma)) return;
    const lexeme = nominal(lemma, pos, irregular, lists);
    lexemes.push(lexeme);
    lemmas.add(lemma);
    for (const [text] of lexeme.forms) listed.add(text);
  };

  const plurals = adjacentPlurals(dictionary);
  for (const [lemma, forms] of readWiktionary(lists, 'ar', WORD)) {
    const present = forms.filter((form) => /^[يتن]/.test(form) && form[0] !== lemma[0]);
    const isVerb = present.length >= 3;
    const conjugated = new Set(verbs.get(lemma)?.map(([text]) => text));
    const definite = forms
      .filter((form) => form.startsWith('ال') && !lemma.startsWith('ال'))
      .map((form) => form.slice(2));
    const indefinite = forms.filter(
      (form) =>
        form !== lemma &&
        !conjugated.has(form) &&
        !form.startsWith(lemma.replace(/ة$/, 'ت')) &&
        definiteCount(form) > 0,
    );
    if (definite.length > 0 || definiteCount(lemma) > lists.frequency(lemma) / 20) {
      const isAdjective = forms.includes(`${lemma}ة`) || (definite.includes(`${lemma}ة`) && lemma.length > 3);
      addNominal(lemma, isAdjective ? 'ADJ' : 'NOUN', [
        ...definite.filter((form) => form !== `${lemma}ة`),
        ...indefinite,
      ]);
    } else if (forms.length < 4 && !taken.has(lemma) && !verbs.has(lemma) && lists.frequency(lemma) > 100) {
      lexemes.push(invariable(lemma, 'PROPN', 'bare'));
    }
    if (isVerb && !verbs.has(lemma) && definite.length === 0) {
      verbs.set(
        lemma,
        [lemma, ...forms].map((form) => [form, present.includes(form) ? `present${form[0]}` : 'past']),
      );
    }
  }

  for (const { text, section, fields } of dictionary.stems) {
    if (fields.includes('st:') || !WORD.test(text)) continue;
    const unlistedPlurals = plurals.get(text)?.filter((plural) => !listed.has(plural));
    if (NAME_SECTION.test(section)) lexemes.push(invariable(text, 'PROPN'));
    else if (listed.has(text) && !text.endsWith('ة')) continue;
    else if (ADJECTIVE_SECTION.test(section))
      addNominal(text, definiteCount(`${text}ة`) > 0 ? 'ADJ' : 'NOUN', unlistedPlurals);
    else if (NOUN_SECTION.test(section)) addNominal(text, 'NOUN', unlistedPlurals);
  }

  // Words that only the frequency list has, known by their article: loans, and adjectives in -ي.
  const withArticle = [...lists.frequencies].filter(
    ([word, count]) => count > 150 && word.length > 4 && word.startsWith('ال') && WORD.test(word),
  );
  for (const [word] of withArticle.sort((a, b) => a[0].length - b[0].length)) {
    const bare = word.slice(2);
    const isMisspelt = [
      bare.replace(/^ا/, 'أ'),
      bare.replace(/^ا/, 'إ'),
      bare.replace(/^[أإ]/, 'ا'),
      bare.replace(/^أ/, 'إ'),
      bare.replace(/ه$/, 'ة'),
      bare.replace(/ى$/, 'ي'),
      bare.replace(/ي$/, 'ى'),
    ].some((other) => other !== bare && definiteCount(other) > definiteCount(bare));
    if (!listed.has(word) && !isMisspelt && !taken.has(word) && lists.frequency(bare) > 0)
      addNominal(bare, bare.endsWith('ي') ? 'ADJ' : 'NOUN');
  }

  yield* lexemes;
  for (const [lemma, forms] of verbs) {
    if (forms.some(([text, label]) => label.startsWith('present') && lists.frequency(text) > 20))
      yield { lemma, pos: 'VERB', forms };
  }
}
