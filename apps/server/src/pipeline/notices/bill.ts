import { addDays } from '@finance-habit/core/calendar';
import { isFresh } from '@finance-habit/core/ledger';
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
  return draft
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
    .map(({ id, merchantName, nextDate }) => ({
      id: noticeId('bill', id, nextDate),
      type: 'bill',
      facts: { about: 'bill', merchantName, due: nextDate },
      target: 'planning',
      targetId: null,
      notBefore: { day: addDays(nextDate, -DAYS_BEFORE), time: PLANNED_TIME },
    }));
};
