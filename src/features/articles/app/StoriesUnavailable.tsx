import type { ReactElement } from 'react';
import { Button } from '../../../shared/app/components/Button';
import { Skeleton } from '../../../shared/app/components/Skeleton';
import { StateView } from '../../../shared/app/components/StateView';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { storyMessages } from '../../../shared/app/i18n/messages/stories';
import type { LatestStories } from './useLatestStories';

/** Stands in for a list of stories until the device has one. */
export function StoriesUnavailable({ latest }: { latest: LatestStories }): ReactElement {
  const { t } = useI18n();
  if (latest.status === 'loading') return <Skeleton blocks={4} />;
  return (
    <StateView icon="cloud-offline-outline" title={t(storyMessages.loadFailed)} body={t(storyMessages.connectOnce)}>
      <Button label={t(commonMessages.tryAgain)} onPress={() => void latest.refresh()} />
    </StateView>
  );
}
