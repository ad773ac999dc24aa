import type { Pos } from '../../../../src/shared/model/tokens';
import { addTo, readRows, type Form, type Lexeme, type Lists } from '../lexeme';

// prettier-ignore
const PARTS: Record<string, Pos[]> = {
  NOUN: ['NOUN'], ADJF: ['ADJ'], ADJS: ['ADJ'], COMP: ['ADJ'], INFN: ['VERB'], VERB: ['VERB'], PRTF: ['VERB'],
  PRTS: ['VERB'], GRND: ['VERB'], NUMR: ['NUM'], ADVB: ['ADV'], PRED: ['ADV'], NPRO: ['PRON'], PREP: ['ADP'],
  CONJ: ['SCONJ'], PRCL: ['PART'], INTJ: ['INTJ'],
};
const KINDS: Record<string, string> = {
  ADJS: 'short',
  COMP: 'more',
  INFN: 'inf',
  VERB: 'fin',
  PRTF: 'part',
  PRTS: 'shortpart',
  GRND: 'ger',
};
const NAME = /Name|Surn|Patr|Geox|Orgn|Trad/;
const NON_STANDARD = /Erro|Dist|Arch|V-be|V-ie|V-bi|V-sh|V-ej|V-oy|V-ey|Init/;
/** Dictionary forms that nobody uses any more, whose other forms now belong to a written word. */
const ARCHAIC = new Set(['деньга', 'гряхать', 'дневный']);
/** Forms that have become words of their own. */
const OWN_WORDS = /^(долж(ен|н[аоы])|суть|бывш.*)$/;
const COMMON_NAME_COUNT = 100;

function partOfSpeech(lemma: string, tag: string): Pos | undefined {
  if (tag.startsWith('NOUN') && NAME.test(tag)) return 'PROPN';
  if (tag.startsWith('CONJ') && tag.includes('Prnt')) return 'ADV';
  if (tag.includes('Apro') && lemma === 'самый') return 'ADJ';
  return tag.includes('Apro') ? 'DET' : PARTS[tag.slice(0, 4)]?.[0];
}

/** One label for all the cases that a form can stand for, which keeps the tagger's choices few. */
function mergeCases(tagged: readonly Form[]): Form[] {
  const groups = new Map<string, string[]>();
  for (const [text, tag] of tagged) {
    const kind = (KINDS[tag.slice(0, 4)] ?? '') + (tag.includes('impr') ? '!' : '');
    const grammaticalCase =
      /nomn|gent|datv|accs|ablt|loct|loc2/.exec(tag)?.[0].slice(0, 2).replace('ab', 'in')[0] ?? '';
    addTo(groups, `${text} ${kind}`, tag.includes('plur') ? grammaticalCase.toUpperCase() : grammaticalCase);
  }
  return [...groups].map(([group, cases]) => {
    const [text = '', kind] = group.split(' ');
    return [text, kind + [...new Set(cases)].sort().join('')];
  });
}

export function* russianLexemes(lists: Lists, written: readonly Lexeme[]): Generator<Lexeme> {
  const writtenLemmas = new Set(written.map(({ lemma }) => lemma));
  for (const row of readRows(lists.folder, 'opencorpora')) {
    const all = row.flatMap((text, at): Form[] => (at % 2 === 0 ? [[text, row[at + 1] ?? '']] : []));
    const standard = all.filter(([, tag]) => !NON_STANDARD.test(tag));
    const [lemma, tag] = standard[0] ?? [];
    const pos = lemma && tag ? partOfSpeech(lemma, tag) : undefined;
    if (!lemma || !tag || !pos || (lemma.length === 1 && pos === 'NOUN')) continue;
    if (ARCHAIC.has(lemma)) continue;
    if (/CONJ|PART|INTJ|ADP/.test(pos) && writtenLemmas.has(lemma)) continue;
    if (pos === 'PROPN' && !lemma.includes('-') && !all.some(([text]) => lists.frequency(text) >= COMMON_NAME_COUNT))
      continue;

    const isUsable = ([text, formTag]: Form) =>
      text === lemma ||
      (!/Abbr/.test(formTag) &&
        !OWN_WORDS.test(text) &&
        ((!/Cmp2/.test(formTag) && !NON_STANDARD.test(formTag)) || lists.frequency(text) > 100));
    const forms = all.filter(isUsable);
    // A superlative has a dictionary form of its own.
    const isApart = ([, formTag]: Form) => formTag.includes('Supr');
    const groups = new Map<string, Form[]>();
    let apartLemma = lemma;
    for (const form of forms) {
      if (isApart(form) && /masc,sing,nomn/.test(form[1])) apartLemma = form[0];
      addTo(groups, isApart(form) ? apartLemma : lemma, form);
    }
    for (const [headword, group] of groups) {
      yield { lemma: headword, pos, forms: mergeCases(group) };
    }
  }
}
