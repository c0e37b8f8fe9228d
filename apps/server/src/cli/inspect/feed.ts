import {
  earlierDay,
  joinRanges,
  laterDay,
  overlapOf,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import {
  coveredBy,
  gapsIn,
  statementPeriod,
  type Covering,
  type SourceAccount,
} from '@finance-habit/core/intake';
import { LAST_DAY, within, type AccountType } from '@finance-habit/core/ledger';
import { money, total } from '@finance-habit/core/money';
import { links } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import { likenessOf } from '../../features/links/upload/likeness';
import { ingest, openAccount } from '../../pipeline/ingest';
import type { ReadFile } from './files';

/** The inspected files, ready to be delivered whole or a day at a time. */
export interface Feed {
  /** From the first covered day to the day that is taken as today. */
  span: DayRange;
  /** The days of `span` that some file covers. */
  covered: DayRange[];
  deliver: (draft: Draft, days: DayRange) => void;
}

const LINK_ID = 'inspect';

/** Null when no file covers any day up to `today`. */
export function feedOf(files: ReadFile[], today?: Day): Feed | null {
  const uploads = files.flatMap((file) => {
    const covering = coveringOf(file.sources, today);
    return covering
      ? [{ ...file, ...covering, covered: coveredBy(covering) }]
      : [];
  });
  if (uploads.length === 0) return null;
  const accountIds = new Map<string, string>();
  const bankKeys = new Map<string, string>();

  function accountFor(
    draft: Draft,
    source: SourceAccount,
    file: ReadFile,
  ): string {
    const type = source.type ?? file.type ?? 'checking';
    const key = [source.key ?? type, source.currency].join(' ');
    const id =
      accountIds.get(key) ??
      (file.sources.length === 1
        ? sameAccount(draft, source, file.type ?? type)
        : undefined) ??
      openAccount(draft, source, {
        itemId: LINK_ID,
        name: source.name ?? type,
        type: file.sources.length === 1 ? (file.type ?? type) : type,
      }).id;
    accountIds.set(key, id);
    if (source.key) bankKeys.set(id, source.key);
    return id;
  }

  /** As on the upload page, a file in another layout joins the account whose rows it repeats. */
  function sameAccount(
    { ledger }: Draft,
    source: SourceAccount,
    type: AccountType,
  ): string | undefined {
    return ledger.accounts.find((account) => {
      if (account.type !== type || account.currency !== source.currency)
        return false;
      const key = bankKeys.get(account.id);
      const origin = { id: account.id, keys: key ? [key] : [], readings: {} };
      const rows = ledger.rows.filter((row) => row.accountId === account.id);
      return likenessOf(source, '', { account, origin, rows }) === 'same';
    })?.id;
  }

  return {
    span: {
      from: uploads.map(({ period }) => period.from).reduce(earlierDay),
      to: uploads.map(({ period }) => period.to).reduce(laterDay),
    },
    covered: joinRanges(uploads.flatMap(({ covered }) => covered)),
    deliver: (draft, days) => {
      draft.put(links, {
        id: LINK_ID,
        institutionName: 'Statements',
        source: 'statement',
        status: 'connected',
        lastSyncAt: null,
      });
      for (const [index, file] of uploads.entries()) {
        const covered = overlapOf(file.covered, [days]);
        const [from, to] = [covered[0]?.from, covered.at(-1)?.to];
        if (!from || !to) continue;
        // Rows with stray dates arrive with the file's first or last day.
        const rowDays = {
          from: from === file.period.from ? '' : from,
          to: to === file.period.to ? (today ?? LAST_DAY) : to,
        };
        ingest(draft, {
          uploadId: String(index),
          period: { from, to },
          gaps: file.gaps.filter((gap) => gap.from > from && gap.to < to),
          deliveries: file.sources.map((source) => ({
            accountId: accountFor(draft, source, file),
            source: partOf(source, rowDays, to),
          })),
        });
      }
    },
  };
}

/** The whole file decides its start and its gaps, so that a replayed day equals that day's own result. */
function coveringOf(
  sources: SourceAccount[],
  today?: Day,
): Required<Covering> | null {
  const lastDay = sources
    .flatMap(({ rows, period }) => [rows.at(-1)?.date, period?.to])
    .reduce<Day>((last, day) => laterDay(last, day ?? ''), '');
  const period = statementPeriod(sources, lastDay);
  if (!period) return null;
  const gaps = gapsIn(sources, period);
  if (!today) return { period, gaps };
  const hasBegun = sources.some(({ rows }) => rows[0] && rows[0].date <= today);
  if (period.from > today && !hasBegun) return null;
  return {
    period: { from: earlierDay(period.from, today), to: today },
    gaps: gaps.filter(({ to }) => to < today),
  };
}

/** The rows of those days, with the balance as it stood at the end of `last`. */
function partOf(
  source: SourceAccount,
  days: DayRange,
  last: Day,
): SourceAccount {
  const part = { ...source, rows: within(source.rows, days) };
  const { balance } = source;
  if (!balance || balance.date <= last) return part;
  const later = within(source.rows, { from: last, to: balance.date }).filter(
    (row) => row.date > last && !row.pending,
  );
  const amount = money(balance.amount + total(later));
  return { ...part, balance: { amount, date: last } };
}
