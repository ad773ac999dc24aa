import { selectJson } from '../../../shared/app/database/selectJson';
import type { LocalDatabase } from '../../../shared/app/database/types';
import type { Lang } from '../../../shared/model/languages';
import { addDays, localDay } from '../../../shared/model/time';
import { CARD_STATUSES, type CardStatus } from '../../deck/model/cardSchedule';
import { lastDays, streakOf, type Streak } from '../model/streak';

const CHART_DAYS = 30;

export interface ReviewDay {
  day: string;
  reviews: number;
}

/** Cards are counted in the study language; everything else in all languages. */
export interface Progress {
  streak: Streak;
  cardsByStatus: Record<CardStatus, number>;
  articlesRead: number;
  totalReviews: number;
  /** The chart's days, oldest first. */
  reviewDays: ReviewDay[];
}

interface ProgressFacts extends Omit<Progress, 'streak' | 'reviewDays'> {
  activeDays: string[];
  recentReviews: Record<string, number>;
}

const ACTIVE_DAYS = `
  'activeDays', (SELECT json_group_array(day) FROM (SELECT day FROM reviewDays UNION SELECT day FROM readEvents))`;

const countOf = (status: CardStatus): string =>
  `'${status}', (SELECT count(*) FROM cards WHERE lang = ?1 AND deleted = 0 AND status = '${status}')`;

const FACTS = `${ACTIVE_DAYS},
  'cardsByStatus', json_object(${CARD_STATUSES.map(countOf).join()}),
  'articlesRead', (SELECT count(DISTINCT storyId) FROM readEvents),
  'totalReviews', (SELECT coalesce(sum(reviews), 0) FROM reviewDays),
  'recentReviews', (SELECT json_group_object(day, reviews) FROM reviewDays WHERE day > ?2)`;

export async function loadStreak(db: LocalDatabase): Promise<Streak> {
  const { activeDays } = await selectJson<Pick<ProgressFacts, 'activeDays'>>(db, ACTIVE_DAYS, []);
  return streakOf(activeDays, localDay(db.nowMs()));
}

export async function loadProgress(db: LocalDatabase, lang: Lang): Promise<Progress> {
  const today = localDay(db.nowMs());
  const facts = await selectJson<ProgressFacts>(db, FACTS, [lang, addDays(today, -CHART_DAYS)]);
  const { activeDays, recentReviews, ...totals } = facts;
  return {
    ...totals,
    streak: streakOf(activeDays, today),
    reviewDays: lastDays(today, CHART_DAYS).map((day) => ({ day, reviews: recentReviews[day] ?? 0 })),
  };
}
