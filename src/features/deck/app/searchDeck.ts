import { selectJson } from '../../../shared/app/database/selectJson';
import type { Reader } from '../../../shared/app/database/types';
import type { Lang } from '../../../shared/model/languages';
import type { Card } from '../model/card';
import type { CardStatus } from '../model/cardSchedule';
import { foldForSearch } from '../model/cardSearch';

export interface DeckSearch {
  lang: Lang;
  text: string;
  status: CardStatus | null;
  limit: number;
}

export type ListedCard = Pick<Card, 'id' | 'lang' | 'lemma' | 'reading' | 'definition' | 'status'>;

export interface DeckListing {
  /** Of the whole deck, whatever was searched for. */
  deckSize: number;
  matchCount: number;
  cards: ListedCard[];
}

const IN_DECK = 'FROM cards INDEXED BY cardsByAge WHERE lang = ?1 AND deleted = 0';

// A search key starts with the card's word and a line break. Earlier rules rank higher.
const RANK = `CASE
  WHEN instr(searchKey || char(10), ?2 || char(10)) = 1 THEN 0
  WHEN instr(searchKey, ?2) = 1 THEN 1
  ELSE 2 END`;

const FIELDS = ['id', 'lang', 'lemma', 'reading', 'definition', 'status'] satisfies (keyof ListedCard)[];
const LISTED_CARD = `json_object(${FIELDS.map((field) => `'${field}', card ->> '${field}'`).join()})`;

/** Newest first, but the word itself and words that start with the text come before other matches. */
export function searchDeck(reader: Reader, { lang, text, status, limit }: DeckSearch): Promise<DeckListing> {
  const folded = foldForSearch(text).replace(/\s+/g, ' ');
  const matches = `${IN_DECK} AND instr(searchKey, ?2) > 0 AND (?3 IS NULL OR status = ?3)`;
  const order = folded === '' ? 'createdAt DESC' : `${RANK}, createdAt DESC`;
  return selectJson(
    reader,
    `'deckSize', (SELECT count(*) FROM cards WHERE lang = ?1 AND deleted = 0),
     'matchCount', (SELECT count(*) ${matches}),
     'cards', (SELECT json_group_array(${LISTED_CARD}) FROM (
       SELECT rowid AS found ${matches} ORDER BY ${order} LIMIT ?4
     ) CROSS JOIN cards ON cards.rowid = found)`,
    [lang, folded, status, limit],
  );
}
