import type { InMinorUnits, RecapRecord } from '@finance-habit/contract';
import { monthRange, type Month } from '@finance-habit/core/calendar';
import { flowsOf, fullMonthsThrough, within } from '@finance-habit/core/ledger';
import { storedSnapshots } from '../../db/collections/compass';
import type { Member } from '../../db/member';
import type { Wording } from '../../i18n';

/** The latest full month, if it became one after `known`. */
export function finishedMonthOf(
  member: Member,
  known: Month | null,
  wording: Wording,
): InMinorUnits<RecapRecord['finishedMonth']> {
  const { covered, asOf, transactions } = member.history;
  const [month] = asOf ? fullMonthsThrough(covered, asOf, 1) : [];
  if (!month || month <= (known ?? '')) return null;
  const { net } = flowsOf(within(transactions, monthRange(month)));
  const last = storedSnapshots(member, monthRange(month)).at(-1);
  return last ? { ...last, month, cause: null, kept: net } : null;
}
