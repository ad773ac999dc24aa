import { directionOf, LANGUAGE_FACTS, type Lang } from '../../../shared/model/languages';
import type { Card } from './card';
import { sentenceParts } from './cloze';

// Beyond HTML's own: a tab or a quotation mark would end the field, and Anki reads [sound:…] and {{…}} as commands.
const SPECIAL = /[&<>"\t[{]/g;
// A spreadsheet may start a cell at a comma or a semicolon too, and Anki skips a line that starts with #.
const FORMULA_START = /(^|[,;])([ =+\-@#]+)/g;
const SPACE_THAT_HTML_DROPS = /^ | (?= |$)/gm;
const MATHJAX_OPENING = /\\(?=\(|&#91;)/g;

const asEntity = (character: string): string => `&#${character.charCodeAt(0)};`;

const asHtml = (text: string): string =>
  text
    .replace(SPECIAL, asEntity)
    .replace(FORMULA_START, (_, before: string, start: string) => before + start.replace(/\S/g, asEntity))
    .replace(MATHJAX_OPENING, '<span>\\</span>')
    .replace(SPACE_THAT_HTML_DROPS, '&nbsp;')
    .replace(/\r\n?|\n/g, '<br>');

function backOf(card: Card): string {
  const studied = `lang=${card.lang} dir=${directionOf(card.lang)}`;
  const sentence = sentenceParts(card).map(({ text, isWord }) => (isWord ? `<b>${asHtml(text)}</b>` : asHtml(text)));
  const paragraphs = [
    [studied, asHtml(card.reading ?? '')],
    ['dir=auto', asHtml(card.definition)],
    [studied, sentence.join('')],
    [studied, asHtml(card.example)],
    ['dir=auto', asHtml(card.note)],
  ];
  return paragraphs.map(([attributes, html]) => (html ? `<p ${attributes}>${html}</p>` : '')).join('');
}

/** A text file for Anki's importer. Each row carries its card's id, so that importing again updates the same notes. */
export function ankiExport(lang: Lang, cards: readonly Card[]): string {
  const header = [
    '#separator:tab',
    '#html:true',
    '#notetype:Basic',
    `#deck:NewsVocab::${LANGUAGE_FACTS[lang].ownName}`,
    '#guid column:3',
  ];
  const rows = cards.map((card) => [asHtml(card.lemma), backOf(card), card.id].join('\t'));
  return `${[...header, ...rows].join('\n')}\n`;
}
