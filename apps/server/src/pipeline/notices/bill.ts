import { addDays } from '@finance-habit/core/calendar';
import { groupBy, isFresh } from '@finance-habit/core/ledger';
import { sumMoney } from '@finance-habit/core/money';
import { hasPremium } from '@finance-habit/core/tiers';
import { compass } from '../../db/collections/compass';
import { series, type StoredSeries } from '../../db/collections/series';
import { instantAt } from '../localTime';
import {
  noticeId,
  PLANNED_DAYS,
  PLANNED_TIME,
  type NoticeSource,
} from './source';

const DAYS_BEFORE = 2;
/** A bill that comes this seldom is easily forgotten, whatever its size. */
const RARE_CADENCE_DAYS = 60;
/** Of the usual month. Smaller monthly bills are routine, and a notice for each is noise. */
const LARGE_SHARE = 0.1;

/**
 * One for each day whose bills could catch the member out, named after the largest.
 * Bills are part of Planning, so a notice needs Premium, and still needs it when it is delivered.
 */
export const billNotices: NoticeSource = ({ draft, history, today, now }) => {
  const { profile } = draft;
  if (!hasPremium(profile, now.getTime())) return [];
  if (!isFresh(history.asOf, today)) return [];
  const { average, cash } = draft.view(compass) ?? {};
  const matters = (bills: readonly StoredSeries[]): boolean =>
    bills.some(
      ({ status, cadenceDays, nextDate }) =>
        status === 'confirmed' ||
        cadenceDays >= RARE_CADENCE_DAYS ||
        (cash?.isShort && nextDate < cash.payday),
    ) ||
    sumMoney(bills.map(({ avgAmount }) => avgAmount)) >=
      (average ?? 0) * LARGE_SHARE;
  const coming = draft
    .all(series)
    .filter(
      ({ status, nextDate, missedOn }) =>
        status !== 'ignored' &&
        missedOn === null &&
        nextDate > today &&
        nextDate <= addDays(today, PLANNED_DAYS) &&
        hasPremium(
          profile,
          instantAt(addDays(nextDate, 1 - DAYS_BEFORE), profile.timezone),
        ),
    )
    .sort((a, b) => b.avgAmount - a.avgAmount);
  return [...groupBy(coming, ({ nextDate }) => nextDate)]
    .filter(([, bills]) => matters(bills))
    .map(([due, [largest, ...others]]) => ({
      id: noticeId('bill', due),
      type: 'bill',
      facts: {
        about: 'bill',
        merchantName: (largest as StoredSeries).merchantName,
        due,
        others: others.length,
      },
      target: 'planning',
      targetId: null,
      notBefore: { day: addDays(due, -DAYS_BEFORE), time: PLANNED_TIME },
    }));
};
