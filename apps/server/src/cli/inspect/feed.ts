import {
  joinRanges,
  overlapOf,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import type {
  BankRow,
  Delivery,
  SourceAccount,
} from '@finance-habit/core/intake';
import { groupBy, holesIn, LAST_DAY, within } from '@finance-habit/core/ledger';
import { money, total } from '@finance-habit/core/money';
import { accountSettings } from '../../db/collections/ledger';
import { links } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import type { Member } from '../../db/member';
import { ingest } from '../../pipeline/ingest';
import { factsOf } from '../../pipeline/ledger/facts';

/** What an import stored, ready to arrive again whole or a day at a time. */
export interface Feed {
  /** From the first covered day to the day that is taken as today. */
  span: DayRange;
  /** The days of `span` that some file covers. */
  covered: DayRange[];
  deliver: (draft: Draft, days: DayRange) => void;
}

interface Part extends Delivery {
  rows: readonly BankRow[];
}

/** Null when no file covers any day up to `today`. */
export function feedOf(imported: Member, today?: Day): Feed | null {
  const facts = factsOf(imported);
  const stored = facts.deliveries.map((one) => ({
    ...one,
    rows: facts.rowsOf(one),
  }));
  const parts = today ? endingOn(today, stored) : stored;
  const covered = joinRanges(parts.flatMap((part) => part.covered));
  const span = boundsOf(covered);
  if (!span) return null;

  function deliver(draft: Draft, days: DayRange): void {
    for (const part of parts) {
      const listed = overlapOf(part.covered, [days]);
      const period = boundsOf(listed);
      const account = imported.get(accountSettings, part.accountId);
      const link = imported.get(links, account?.itemId ?? '');
      if (!period || !account || !link) continue;
      draft.put(links, { ...link, lastSyncAt: null });
      draft.put(accountSettings, account);
      const source = sourceOf(part, period, today);
      ingest(draft, {
        ...part,
        period,
        gaps: holesIn(listed),
        deliveries: [{ accountId: account.id, source }],
      });
    }
  }
  return { span, covered, deliver };
}

function boundsOf(ranges: readonly DayRange[]): DayRange | null {
  const [first, last] = [ranges[0], ranges.at(-1)];
  return first && last ? { from: first.from, to: last.to } : null;
}

/** Each account's latest statement runs through `today`, and none runs past it. */
function endingOn(today: Day, parts: readonly Part[]): Part[] {
  const begun = parts
    .map((part) => ({
      ...part,
      covered: overlapOf(part.covered, [{ from: '', to: today }]),
    }))
    .filter(({ covered }) => covered.length > 0);
  const endOf = ({ covered }: Part): Day => (covered.at(-1) as DayRange).to;
  for (const own of groupBy(begun, ({ accountId }) => accountId).values()) {
    const latest = own.reduce((a, b) => (endOf(b) >= endOf(a) ? b : a));
    (latest.covered.at(-1) as DayRange).to = today;
  }
  return begun;
}

/** The rows of those days, with the balance as it stood at their end. */
function sourceOf(part: Part, period: DayRange, today?: Day): SourceAccount {
  const whole = boundsOf(part.covered) as DayRange;
  // Rows with stray dates arrive with the file's first or last day.
  const rows = within(part.rows, {
    from: period.from === whole.from ? '' : period.from,
    to: period.to === whole.to ? (today ?? LAST_DAY) : period.to,
  });
  const source = { ...part, key: null, name: null, type: null, rows, period };
  const { balance } = part;
  if (!balance || balance.date <= period.to) return source;
  const later = within(part.rows, { from: period.to, to: balance.date }).filter(
    (row) => row.date > period.to && !row.pending,
  );
  const amount = money(balance.amount + total(later));
  return { ...source, balance: { amount, date: period.to } };
}
