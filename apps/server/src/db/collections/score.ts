import type { ScoreRecord } from '@finance-habit/contract';
import type { Month } from '@finance-habit/core/calendar';
import type { DailyScore } from '@finance-habit/core/score';
import { collection, single } from '../collection';

/** Every day's score, oldest first, one record a month. */
export const scoreMonths = collection<{ id: Month; days: DailyScore[] }>(
  'scoreMonths',
  { earned: true },
);

export const score = single<ScoreRecord>('score', { earned: true });
