import type { Pos } from '../../../../src/shared/model/tokens';
import { addTo, isAttested, readRows, type Form, type Lexeme, type Lists } from '../lexeme';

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
const COMMON_NAME_COUNT = 100;

function partOfSpeech(tag: string): Pos | undefined {
  if (tag.startsWith('NOUN') && NAME.test(tag)) return 'PROPN';
  if (tag.startsWith('CONJ') && tag.includes('Prnt')) return 'ADV';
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
    const pos = tag ? partOfSpeech(tag) : undefined;
    if (!lemma || !tag || !pos || (lemma.length === 1 && pos === 'NOUN')) continue;
    if (/CONJ|PART|INTJ|ADP/.test(pos) && writtenLemmas.has(lemma)) continue;
    if (pos === 'PROPN' && !all.some(([text]) => lists.frequency(text) >= COMMON_NAME_COUNT)) continue;

    const forms = all.filter(
      ([text, formTag]) =>
        (!/Cmp2|Abbr/.test(formTag) && !NON_STANDARD.test(formTag)) ||
        text === lemma ||
        (lists.frequency(text) > 100 && !formTag.includes('Abbr')),
    );
    // A woman's surname and a superlative have dictionary forms of their own.
    const isApart = ([, formTag]: Form) => /Supr/.test(formTag) || (/Surn/.test(formTag) && /femn/.test(formTag));
    const groups = new Map<string, Form[]>();
    let apartLemma = lemma;
    for (const form of forms) {
      if (isApart(form) && /(Supr.*masc,|Surn.*)sing,nomn/.test(form[1])) apartLemma = form[0];
      addTo(groups, isApart(form) ? apartLemma : lemma, form);
    }
    for (const [headword, group] of groups) {
      const lexeme = { lemma: headword, pos, forms: mergeCases(group) };
      if (isAttested(lexeme, lists) || headword.includes('-')) yield lexeme;
    }
  }
}
