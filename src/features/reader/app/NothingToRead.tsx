import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../shared/app/components/Button';
import { Skeleton } from '../../../shared/app/components/Skeleton';
import { StateView } from '../../../shared/app/components/StateView';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { readerMessages } from '../../../shared/app/i18n/messages/reader';
import type { Absence } from './useStory';

export function NothingToRead({ absence, onRetry }: { absence: Absence; onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  if (absence === 'loading') return <Skeleton blocks={5} />;
  if (absence === 'gone') {
    return (
      <StateView icon="newspaper-outline" title={t(readerMessages.gone)} body={t(readerMessages.goneBody)}>
        <Button label={t(commonMessages.back)} onPress={navigation.goBack} />
      </StateView>
    );
  }
  return (
    <StateView
      icon="cloud-offline-outline"
      title={t(readerMessages.notDownloaded)}
      body={t(readerMessages.notDownloadedBody)}
    >
      <Button label={t(commonMessages.tryAgain)} onPress={onRetry} />
    </StateView>
  );
}
