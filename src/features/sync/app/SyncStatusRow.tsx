import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../shared/app/components/AppText';
import { IconButton } from '../../../shared/app/components/IconButton';
import { useOnline } from '../../../shared/app/http/connectivity';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { syncMessages } from '../../../shared/app/i18n/messages/sync';
import { useServices } from '../../../shared/app/store/services';
import { selectSyncStatus } from '../../../shared/app/syncStatusSlice';
import { SPACE } from '../../../shared/app/theme/tokens';

/** When sync last ran and what still waits, for Settings. */
export function SyncStatusRow(): ReactElement {
  const { t, formatDate } = useI18n();
  const { running, failed, lastSyncedAt, waitingCount, refused } = useSelector(selectSyncStatus);
  const { syncNow } = useServices();
  const online = useOnline();
  const lastRun = lastSyncedAt
    ? t(syncMessages.lastSynced, { time: formatDate(lastSyncedAt, 'dateTime') })
    : t(syncMessages.neverSynced);
  const waiting = waitingCount ? t(syncMessages.waiting, { count: waitingCount }) : t(syncMessages.nothingWaiting);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText>{running && online ? t(syncMessages.syncing) : lastRun}</AppText>
        <AppText variant="caption" tone="muted">
          {online ? waiting : `${t(commonMessages.offline)} · ${waiting}`}
        </AppText>
        {failed && online && (
          <AppText variant="caption" tone="danger">
            {t(syncMessages.failed)}
          </AppText>
        )}
        {refused[0] && (
          <AppText variant="caption" tone="danger">
            {t(syncMessages.refused, { count: refused.length })} ({refused[0].reason})
          </AppText>
        )}
      </View>
      <IconButton icon="sync-outline" tone="accent" label={t(syncMessages.syncNow)} onPress={syncNow} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1, gap: 2 },
});
