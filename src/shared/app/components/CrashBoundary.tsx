import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useI18n } from '../i18n/i18n';
import { commonMessages } from '../i18n/messages/common';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

export function CrashScreen({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <StateView icon="alert-circle-outline" title={t(commonMessages.crashTitle)} body={t(commonMessages.crashBody)}>
        <Button label={t(commonMessages.tryAgain)} onPress={onRetry} />
        {onBack && <Button kind="plain" label={t(commonMessages.back)} onPress={onBack} />}
      </StateView>
    </Screen>
  );
}

/** Keeps a crash to the screen that it happened on. */
export function CrashBoundary({ onBack, children }: { onBack?: () => void; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={() => resetErrorBoundary()} onBack={onBack} />}
    >
      {children}
    </ErrorBoundary>
  );
}
