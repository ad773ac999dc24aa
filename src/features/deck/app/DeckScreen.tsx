import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { Button } from '../../../shared/app/components/Button';
import { Pending } from '../../../shared/app/components/Pending';
import { Screen } from '../../../shared/app/components/Screen';
import { ScreenHeader } from '../../../shared/app/components/ScreenHeader';
import { StateView } from '../../../shared/app/components/StateView';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { deckMessages } from '../../../shared/app/i18n/messages/deck';
import { SPACE } from '../../../shared/app/theme/tokens';
import type { Lang } from '../../../shared/model/languages';
import { useProfile } from '../../account/app/profileState';
import type { CardStatus } from '../model/cardSchedule';
import { useDeckListingQuery } from './deckQueries';
import { DeckRow } from './DeckRow';
import { EmptyDeck } from './EmptyDeck';
import { ExportButton } from './ExportButton';
import type { DeckSearch, ListedCard } from './searchDeck';
import { SearchField } from './SearchField';
import { StatusFilter } from './StatusFilter';

/** The limit doubles each time the list nears its end. */
const FIRST_LIMIT = 40;
const EVERYTHING = { text: '', status: null, limit: FIRST_LIMIT };
const KEEP_OFFSET = { disabled: true };

export function DeckScreen(): ReactElement {
  const { studyLang } = useProfile();
  return (
    <Screen inTabs>
      <Deck key={studyLang} lang={studyLang} />
    </Screen>
  );
}

function Deck({ lang }: { lang: Lang }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const list = useRef<FlashListRef<ListedCard>>(null);
  const [search, setSearch] = useState<Omit<DeckSearch, 'lang'>>(EVERYTHING);
  const query = useDeckListingQuery({ lang, ...search }, { skip: !useIsFocused() });
  const listing = query.isError ? undefined : query.data;

  const narrow = useCallback((change: Partial<DeckSearch>) => {
    setSearch((before) => ({ ...before, ...change, limit: FIRST_LIMIT }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  const filter = useCallback((status: CardStatus | null) => narrow({ status }), [narrow]);
  const open = useCallback((cardId: string) => navigation.navigate('Card', { cardId }), [navigation]);
  const renderRow = useCallback(({ item }: { item: ListedCard }) => <DeckRow {...item} onOpen={open} />, [open]);
  const loadMore = (): void =>
    setSearch((now) =>
      now === search && query.currentData?.cards.length === now.limit ? { ...now, limit: now.limit * 2 } : now,
    );

  if (!listing?.deckSize) {
    return (
      <>
        <ScreenHeader title={t(commonMessages.deck)} />
        {listing ? <EmptyDeck /> : <Pending query={query} />}
      </>
    );
  }
  return (
    <>
      <ScreenHeader title={t(commonMessages.deck)}>
        <AppText variant="caption" tone="muted" aria-live="polite" style={styles.count}>
          {t(deckMessages.cardCount, { count: listing.matchCount })}
        </AppText>
        <ExportButton lang={lang} />
      </ScreenHeader>
      <SearchField text={search.text} onChange={(text) => narrow({ text })} />
      <StatusFilter status={search.status} onChange={filter} />
      <View aria-busy={!query.currentData} style={styles.results}>
        <FlashList
          ref={list}
          data={listing.cards}
          renderItem={renderRow}
          onEndReached={loadMore}
          maintainVisibleContentPosition={KEEP_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <StateView icon="search" title={t(deckMessages.noMatchTitle)} body={t(deckMessages.noMatchBody)}>
              <Button kind="secondary" label={t(deckMessages.showAll)} onPress={() => narrow(EVERYTHING)} />
            </StateView>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ count: { marginHorizontal: SPACE.sm }, results: { flex: 1 } });
