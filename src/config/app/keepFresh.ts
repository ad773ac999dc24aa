import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { AppState } from 'react-native';
import { changeProfile } from '../../features/account/app/profileStorage';
import { connectivitySlice } from '../../shared/app/http/connectivity';
import { watchNetwork } from '../../shared/app/http/network';
import { queries } from '../../shared/app/store/queries';
import type { Services } from '../../shared/app/store/services';
import { nextLocalMidnightMs } from '../../shared/model/time';
import type { AppStore } from './store';

dayjs.extend(utc);
dayjs.extend(timezone);

/** While the server is out of reach and nothing else is asking, this is how we learn that it is back. */
const PROBE_EVERY_MS = 30_000;
const BETWEEN_REFRESHES_MS = 5000;

/** Syncs and refreshes on reconnecting, on coming to the foreground and at midnight. Returns the way to stop. */
export function keepFresh(store: AppStore, { db, syncNow }: Services): () => void {
  const isOnline = (): boolean => store.getState().connectivity.online;
  const refresh = (...tags: ('server' | 'day')[]): void => void store.dispatch(queries.util.invalidateTags(tags));

  let midnight: ReturnType<typeof setTimeout> | undefined;
  function followLocalDay(): void {
    // A zone that cannot be stored now is stored on the next occasion.
    changeProfile(db, { timezone: dayjs.tz.guess() }).catch(() => undefined);
    clearTimeout(midnight);
    midnight = setTimeout(startNewDay, nextLocalMidnightMs(db.nowMs()) - db.nowMs());
  }
  function startNewDay(): void {
    refresh('day');
    followLocalDay();
  }
  followLocalDay();

  let wasOnline = isOnline();
  const stopWatchingStore = store.subscribe(() => {
    const reconnected = isOnline() && !wasOnline;
    wasOnline = isOnline();
    if (reconnected) refreshSoon();
  });

  // One route may fail while another answers. Refreshing at once each time would then never rest.
  let lastRefreshMs = 0;
  let pendingRefresh: ReturnType<typeof setTimeout> | undefined;
  function refreshSoon(): void {
    clearTimeout(pendingRefresh);
    pendingRefresh = setTimeout(
      () => {
        lastRefreshMs = Date.now();
        refresh('server');
      },
      Math.max(0, lastRefreshMs + BETWEEN_REFRESHES_MS - Date.now()),
    );
  }

  const stopWatchingNetwork = watchNetwork((connected) => {
    if (connected) void syncNow();
    else store.dispatch(connectivitySlice.actions.reachabilityChanged(false));
  });
  const probe = setInterval(() => isOnline() || syncNow(), PROBE_EVERY_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void syncNow();
    refresh('server', 'day');
    followLocalDay();
  });

  return () => {
    stopWatchingStore();
    stopWatchingNetwork();
    foreground?.remove();
    clearInterval(probe);
    clearTimeout(midnight);
    clearTimeout(pendingRefresh);
  };
}
