import type { I18n } from '../../../shared/app/i18n/i18n';
import { deckMessages } from '../../../shared/app/i18n/messages/deck';
import { addDays, localDay } from '../../../shared/model/time';

export function describeDueTime({ t, formatDate }: I18n, dueMs: number, nowMs: number): string {
  if (dueMs <= nowMs) return t(deckMessages.dueNow);
  const [dueDay, today] = [localDay(dueMs), localDay(nowMs)];
  const dueAt = (when: string): string => t(deckMessages.dueAt, { when });
  if (dueDay === today) return dueAt(t(deckMessages.todayAt, { time: formatDate(dueMs, 'time') }));
  return dueAt(dueDay === addDays(today, 1) ? t(deckMessages.tomorrow) : formatDate(dueMs, 'date'));
}
