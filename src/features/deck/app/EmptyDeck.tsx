import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../shared/app/components/Button';
import { StateView } from '../../../shared/app/components/StateView';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { deckMessages } from '../../../shared/app/i18n/messages/deck';

export function ReadNewsButton(): ReactElement {
  const navigation = useNavigation();
  const label = useI18n().t(deckMessages.readNews);
  return <Button label={label} onPress={() => navigation.navigate('Tabs', { screen: 'Today' })} />;
}

export function EmptyDeck(): ReactElement {
  const { t } = useI18n();
  return (
    <ScrollView contentContainerStyle={styles.fills}>
      <StateView icon="albums-outline" title={t(deckMessages.emptyTitle)} body={t(deckMessages.emptyBody)}>
        <ReadNewsButton />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fills: { flexGrow: 1 } });
