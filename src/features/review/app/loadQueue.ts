import { selectJson } from '../../../shared/app/database/selectJson';
import type { LocalDatabase } from '../../../shared/app/database/types';
import { localDay, nextLocalMidnightMs, toIsoTime } from '../../../shared/model/time';
import type { OnboardedProfile } from '../../account/model/profile';
import { buildQueue, type Queue, type QueueFacts } from '../model/queue';

export type QueueSettings = Pick<OnboardedProfile, 'studyLang' | 'dailyNewLimit'>;

/** Enough to stay ahead of the quickest learner while each rating is stored. */
const HEAD_LENGTH = 8;

// ?1 is the language, ?2 now, ?3 the next local midnight and ?4 the local day.
const cardsThat = (condition: string): string => `FROM cards WHERE lang = ?1 AND deleted = 0 AND ${condition}`;

const kind = (name: string, condition: string): string => `
  '${name}Count', (SELECT count(*) ${cardsThat(condition)}),
  '${name}', (SELECT json_group_array(json(card)) FROM (
    SELECT rowid AS found ${cardsThat(condition)} ORDER BY dueAt LIMIT ${HEAD_LENGTH}
  ) CROSS JOIN cards ON cards.rowid = found)`;

const firstAfter = (status: string, condition: string): string =>
  `SELECT status, min(dueAt) AS dueAt ${cardsThat(`status = '${status}' AND ${condition}`)}`;

const FACTS = `
  ${kind('learning', "status = 'learning' AND dueAt <= ?2")},
  ${kind('review', "status IN ('review', 'mastered') AND dueAt < ?3")},
  ${kind('unseen', "status = 'new'")},
  'introducedToday', (SELECT count(*) FROM cards INDEXED BY cardsByIntroduction WHERE introducedOn = ?4 AND lang = ?1),
  'reviewedToday', coalesce((SELECT reviews FROM reviewDays WHERE day = ?4), 0),
  'upcoming', (SELECT json_group_array(json_object('status', status, 'dueAt', dueAt)) FROM (
    ${firstAfter('learning', 'dueAt > ?2')}
    UNION ALL ${firstAfter('review', 'dueAt >= ?3')}
    UNION ALL ${firstAfter('mastered', 'dueAt >= ?3')}
  ) WHERE dueAt IS NOT NULL)`;

export async function loadQueue(db: LocalDatabase, { studyLang, dailyNewLimit }: QueueSettings): Promise<Queue> {
  const nowMs = db.nowMs();
  const params = [studyLang, toIsoTime(nowMs), toIsoTime(nextLocalMidnightMs(nowMs)), localDay(nowMs)];
  return buildQueue(await selectJson<QueueFacts>(db, FACTS, params), dailyNewLimit, nowMs);
}
