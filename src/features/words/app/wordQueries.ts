import { IN_LIST } from '../../../shared/app/database/bulk';
import { queries } from '../../../shared/app/store/queries';
import type { Lang } from '../../../shared/model/languages';
import type { Sense } from '../../articles/model/version';
import type { Card } from '../../deck/model/card';
import { lookUp, type LookupKey } from './lookUp';

export type CardOfWord = Pick<Card, 'id' | 'definition'> & { key: string };

// One row crosses from the database's thread far faster than hundreds.
const CARDS_OF_WORDS = `
  SELECT json_group_array(json_object('key', wordKey, 'id', id, 'definition', card ->> 'definition')) AS cards
  FROM cards INDEXED BY cardsByAge WHERE lang = ? AND deleted = 0 AND wordKey ${IN_LIST}`;

export const wordQueries = queries.injectEndpoints({
  endpoints: (build) => ({
    lookup: build.query<Sense, LookupKey>({
      query: (key) => (services) => lookUp(services, key),
      providesTags: (sense) => (sense ? [] : ['server']),
    }),
    hasSavedAny: build.query<boolean, undefined>({
      query:
        () =>
        async ({ db }) =>
          (await db.first('SELECT 1 FROM cards LIMIT 1')) !== null,
      providesTags: (hasSaved) => (hasSaved ? [] : ['cards']),
    }),
    /** `keys` is a JSON list of word keys. */
    cardsOfWords: build.query<readonly CardOfWord[], { lang: Lang; keys: string }>({
      query:
        ({ lang, keys }) =>
        async ({ db }) => {
          const row = await db.first<{ cards: string }>(CARDS_OF_WORDS, [lang, keys]);
          return Object.freeze(JSON.parse(row?.cards ?? '[]') as CardOfWord[]);
        },
      providesTags: ['cards'],
      keepUnusedDataFor: 0,
    }),
  }),
});
