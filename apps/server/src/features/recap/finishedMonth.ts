import type { InMinorUnits, RecapRecord } from '@finance-habit/contract';
import { monthRange, type Month } from '@finance-habit/core/calendar';
import { compassReader, monthEndOf } from '@finance-habit/core/compass';
import { flowsOf, fullMonthsThrough, within } from '@finance-habit/core/ledger';
import { billChoicesOf } from '../../db/collections/series';
import type { Member } from '../../db/member';
import type { Wording } from '../../i18n';
import { monthResult } from '../compass';

/** The latest full month, if it became one after `known`. */
export function finishedMonthOf(
  member: Member,
  known: Month | null,
  wording: Wording,
): InMinorUnits<RecapRecord['finishedMonth']> {
  const { covered, asOf, transactions } = member.history;
  const [month] = asOf ? fullMonthsThrough(covered, asOf, 1) : [];
  if (!month || month <= (known ?? '')) return null;
  const range = monthRange(month);
  const read = compassReader(member.history, range, billChoicesOf(member));
  const end = monthEndOf(read, month);
  const words = end.state
    ? monthResult(end, wording)
    : wording.texts.updates.firstMonth(
        wording.month(month),
        wording.roundedMoney(end.spent),
      );
  const { net } = flowsOf(within(transactions, range));
  return { month, state: end.state, ...words, kept: net };
}
