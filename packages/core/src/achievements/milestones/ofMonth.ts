import { lengthOf } from '../../calendar';
import type { Earning, Note } from '../badge';
import type { MonthSummary } from '../months';
import type { Milestone, MilestoneKind } from './milestone';

/** The milestone that the end of `month` brings. */
export function ofMonth(
  { month, range }: MonthSummary,
  news: Note<MilestoneKind>,
  earning: () => Earning,
): Milestone {
  const id = `${news.kind} ${month}`;
  return { id, date: range.to, news: { ...news, month }, earning };
}

/** `amount` of `month` over as many days as `other` has, when that is more: a short February is no saving. */
export function evenedOut(
  amount: number,
  month: MonthSummary,
  otherDays: number,
): number {
  return amount * Math.max(1, otherDays / lengthOf(month.range));
}
