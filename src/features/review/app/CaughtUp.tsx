import type { ReactElement } from 'react';
import { AppText } from '../../../shared/app/components/AppText';
import { StateView } from '../../../shared/app/components/StateView';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { deckMessages } from '../../../shared/app/i18n/messages/deck';
import { reviewMessages } from '../../../shared/app/i18n/messages/review';
import { useServices } from '../../../shared/app/store/services';
import { describeDueTime } from '../../deck/app/describeDueTime';
import { ReadNewsButton } from '../../deck/app/EmptyDeck';
import type { Queue } from '../model/queue';

export function CaughtUp({ queue: { nextDueMs, heldBackCount } }: { queue: Queue }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { db } = useServices();
  const noCards = nextDueMs === null && heldBackCount === 0;
  const next = nextDueMs === null ? undefined : describeDueTime(i18n, nextDueMs, db.nowMs());
  return (
    <StateView
      icon="checkmark-done"
      title={t(reviewMessages.caughtUp)}
      body={noCards ? t(deckMessages.emptyTitle) : next}
    >
      <ReadNewsButton />
      {heldBackCount > 0 && (
        <AppText variant="caption" tone="muted" centred>
          {t(reviewMessages.heldBack, { count: heldBackCount })}
        </AppText>
      )}
    </StateView>
  );
}
