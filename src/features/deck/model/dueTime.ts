import dayjs from 'dayjs';
import type { Schedule } from './cardSchedule';

/** A card that waits a day or more is due from the start of the local day of its `dueAt`. */
export const dueFromMs = ({ status, dueAt }: Pick<Schedule, 'status' | 'dueAt'>): number =>
  status === 'learning' ? Date.parse(dueAt) : dayjs(dueAt).startOf('day').valueOf();
