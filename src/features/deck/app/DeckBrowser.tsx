import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '../../../shared/app/components/Pending';
import type { Lang } from '../../../shared/model/languages';
import type { CardStatus } from '../model/cardSchedule';
import { CardList } from './CardList';
import { useDeckSearchQuery } from './deckQueries';
import type { DeckSearch, ListedCard } from './searchDeck';
import { SearchField } from './SearchField';
import { StatusFilter } from './StatusFilter';

/** The limit doubles each time the list nears its end. */
const FIRST_LIMIT = 40;
const EVERYTHING = { text: '', status: null, limit: FIRST_LIMIT };

/** The search field, the status filter and the cards that they leave. */
export function DeckBrowser({ lang }: { lang: Lang }): ReactElement {
  const list = useRef<FlashListRef<ListedCard>>(null);
  const [search, setSearch] = useState<Omit<DeckSearch, 'lang'>>(EVERYTHING);
  const query = useDeckSearchQuery({ lang, ...search }, { skip: !useIsFocused() });
  const listedCount = query.data?.length;

  const narrow = useCallback((change: Partial<DeckSearch>) => {
    setSearch((before) => ({ ...before, ...change, limit: FIRST_LIMIT }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  const filter = useCallback((status: CardStatus | null) => narrow({ status }), [narrow]);
  const showAll = useCallback(() => narrow(EVERYTHING), [narrow]);
  const loadMore = useCallback(
    () => setSearch((now) => (now.limit === listedCount ? { ...now, limit: now.limit * 2 } : now)),
    [listedCount],
  );

  return (
    <>
      <SearchField text={search.text} onChange={(text) => narrow({ text })} />
      <StatusFilter status={search.status} onChange={filter} />
      <View aria-busy={query.isFetching} style={styles.results}>
        {query.data && !query.isError ? (
          <CardList ref={list} cards={query.data} onEndReached={loadMore} onShowAll={showAll} />
        ) : (
          <Pending query={query} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
