import { queries } from '../../../shared/app/store/queries';
import type { Card } from '../model/card';
import { loadCard } from './cardTable';
import { searchDeck, type DeckListing, type DeckSearch } from './searchDeck';

export const { useDeckListingQuery, useCardByIdQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    deckListing: build.query<DeckListing, DeckSearch>({
      query:
        (search) =>
        ({ db }) =>
          searchDeck(db, search),
      providesTags: ['cards'],
    }),
    cardById: build.query<Card | null, string>({
      query:
        (id) =>
        ({ db }) =>
          loadCard(db, id),
      providesTags: ['cards'],
    }),
  }),
});
