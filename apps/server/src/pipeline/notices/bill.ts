import { addDays } from '@finance-habit/core/calendar';
import { groupBy, isFresh } from '@finance-habit/core/ledger';
import { hasPremium } from '@finance-habit/core/tiers';
import { series } from '../../db/collections/series';
import { instantAt } from '../localTime';
import {
  noticeId,
  PLANNED_DAYS,
  PLANNED_TIME,
  type NoticeSource,
} from './source';

const DAYS_BEFORE = 2;
/** A charge that comes every week or two is routine, and a notice for it is noise. */
const LEAST_CADENCE_DAYS = 28;

/** Bills are part of Planning, so a notice needs Premium, and still needs it when it is delivered. */
export const billNotices: NoticeSource = ({ draft, history, today, now }) => {
  const { profile } = draft;
  if (!hasPremium(profile, now.getTime())) return [];
  if (!isFresh(history.asOf, today)) return [];
  const bills = draft
    .all(series)
    .filter(
      ({ status, cadenceDays, nextDate }) =>
        status !== 'ignored' &&
        (status === 'confirmed' || cadenceDays >= LEAST_CADENCE_DAYS) &&
        nextDate > today &&
        nextDate <= addDays(today, PLANNED_DAYS) &&
        hasPremium(
          profile,
          instantAt(addDays(nextDate, 1 - DAYS_BEFORE), profile.timezone),
        ),
    )
    .sort((a, b) => b.avgAmount - a.avgAmount);
  // One for each day, named after its largest: six bills on the 1st would crowd out everything else.
  return [...groupBy(bills, ({ nextDate }) => nextDate)].map(
    ([due, [largest, ...others]]) => ({
      id: noticeId('bill', due),
      type: 'bill',
      facts: {
        about: 'bill',
        merchantName: largest?.merchantName ?? '',
        due,
        others: others.length,
      },
      target: 'planning',
      targetId: null,
      notBefore: { day: addDays(due, -DAYS_BEFORE), time: PLANNED_TIME },
    }),
  );
};
