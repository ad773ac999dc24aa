import type { ReactElement } from 'react';
import { useI18n } from '../i18n/i18n';
import { commonMessages } from '../i18n/messages/common';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

/** Stands in for what a query of the device's database has not given: it is on its way, or it failed. */
export function Pending({ query }: { query: { isError: boolean; refetch(): unknown } }): ReactElement {
  const { t } = useI18n();
  if (!query.isError) return <Skeleton />;
  return (
    <StateView icon="alert-circle-outline" title={t(commonMessages.crashTitle)} body={t(commonMessages.crashBody)}>
      <Button label={t(commonMessages.tryAgain)} onPress={() => query.refetch()} />
    </StateView>
  );
}
