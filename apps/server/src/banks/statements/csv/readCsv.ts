import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import { money } from '@finance-habit/core/money';
import { groupBy, oldestFirst } from '../blocks';
import type {
  Caution,
  DateOrder,
  Layout,
  ReadOptions,
  Statement,
} from '../reading';
import { pause } from '../slices';
import { refuseValue } from '../stop';
import { readDate } from '../values/date';
import {
  dateEvidenceOf,
  decideDateOrder,
  type DateEvidence,
} from '../values/dateOrder';
import { tidy } from '../values/text';
import { ENGLISH } from '../words/headings';
import { accountTypeOf } from '../words/rows';
import {
  numberStyleOf,
  readAmounts,
  readBalance,
  type NumberStyle,
} from './amounts';
import { periodIn, readAsides, type Asides } from './asides';
import { balanceSign, followBalance } from './balances';
import { planColumns, type Plan } from './columns';
import { outflowsOf, type Dated } from './direction';
import { caution, cellOf, shownRow, sortLines, type Entry } from './entries';
import { isBlank } from './profile';
import { splitLines } from './split';
import { findTable } from './table';

const MONTH_FIRST_CURRENCIES = new Set(['USD', 'CAD', 'PHP']);

function localOrder(plan: Plan, style: NumberStyle): DateOrder | null {
  if (style.isNamed)
    return MONTH_FIRST_CURRENCIES.has(style.currency) ? null : 'dmy';
  const isForeign =
    plan.all.some(({ heading }) => heading) &&
    !plan.all.some(({ name }) => ENGLISH.test(name));
  return isForeign || style.decimalMark === ',' ? 'dmy' : null;
}

function dateEvidence(
  entries: readonly Entry[],
  plan: Plan,
  asides: Asides,
  style: NumberStyle,
): DateEvidence {
  const evidence = dateEvidenceOf(entries, (entry) => shownRow(entry, plan));
  const spelled = /\b(dd?|tt|jj|mm?) ?(dd?|mm?) ?(yy|jj|aa)/.exec(
    plan.dates[0]?.name ?? '',
  )?.[1];
  return {
    ...evidence,
    others: [
      ...plan.dates
        .slice(1)
        .flatMap(({ values }) =>
          values.flatMap((cell) => readDate(cell) ?? []),
        ),
      ...asides.dates.flat(),
    ],
    stated: spelled
      ? spelled.startsWith('m')
        ? 'mdy'
        : 'dmy'
      : evidence.stated,
    local: localOrder(plan, style),
  };
}

function rowOf(
  { entry, date, fee, bankType, description: first }: Dated,
  outflow: number,
  plan: Plan,
): SourceRow {
  const payer = outflow < 0 ? cellOf(entry, plan.payer) : '';
  const description = isBlank(payer) ? first : tidy(payer);
  let memo: string | undefined;
  for (const column of plan.texts) {
    const cell = cellOf(entry, column);
    const isNote =
      column.role === 'description' ||
      column.role === 'memo' ||
      (!column.heading && column !== plan.flag && cell.includes(' '));
    if (!memo && isNote && !isBlank(cell) && tidy(cell) !== description)
      memo = tidy(cell);
  }
  return {
    date,
    amount: money(outflow + Math.abs(fee ?? 0)),
    description: entry.more
      ? tidy(`${description} ${entry.more}`)
      : description,
    memo,
    pending: entry.pending || undefined,
    bankId: tidy(cellOf(entry, plan.id)) || undefined,
    bankCategory: tidy(cellOf(entry, plan.category)) || undefined,
    bankType,
  };
}

/** The running balance's last word, and a caution for each place where rows seem to be missing. */
function closingBalance(
  dated: readonly Dated[],
  rows: readonly SourceRow[],
  isCard: boolean,
  cautions: Caution[],
): SourceAccount['balance'] {
  const posted = dated.flatMap(({ entry, balance, date }, at) =>
    entry.pending
      ? []
      : { row: entry.row, change: -(rows[at]?.amount ?? 0), balance, date },
  );
  // A card's balance may be money held or money owed, and only its movement tells which.
  const sign =
    isCard || posted.length > 2
      ? (balanceSign(posted) ?? (isCard ? null : 1))
      : 1;
  if (!sign) return null;
  const { gaps, closing } = followBalance(posted, sign);
  for (const row of gaps) caution(cautions, 'balanceGap', row);
  const date = posted.at(-1)?.date;
  return closing !== null && date
    ? { amount: money(sign * closing), date }
    : null;
}

export async function readCsv(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Promise<Statement> {
  const { lines, delimiter } = await splitLines(text);
  const table = findTable(lines, delimiter);
  const plan = planColumns(table, options, layout);
  const {
    entries,
    asides: asideLines,
    cautions,
  } = await sortLines(table, plan);
  const asides = readAsides(asideLines);
  const style = numberStyleOf(entries, plan, asides.currency, options);
  const valued = await readAmounts(entries, plan, style);
  const order = decideDateOrder(
    dateEvidence(entries, plan, asides, style),
    options,
    layout,
  );
  await pause();

  const dated = valued.map((row) =>
    Object.assign(row, {
      date:
        row.entry.readings[order] ??
        refuseValue('badDate', row.entry.row, row.entry.writtenDate),
    }),
  );
  const groups = groupBy(
    dated,
    ({ entry, currency }) => `${currency} ${cellOf(entry, plan.account)}`,
  ).map(oldestFirst);
  const isCard = options.accountType === 'credit';
  const outflows = outflowsOf(groups.flat(), { plan, isCard, options, layout });
  await pause();

  let at = 0;
  const accounts = groups.map((group): SourceAccount => {
    const rows = group.map((row) => rowOf(row, outflows[at++] ?? 0, plan));
    const [first, last] = [group[0], group.at(-1)] as [Dated, Dated];
    const named = tidy(cellOf(first.entry, plan.account)).replace(/^'/, '');
    const name = /\p{L}{3}/u.test(named) && !/\d{6}/.test(named) ? named : null;
    const type = name ? accountTypeOf(name) : null;
    const stated = groups.length === 1 && !isCard ? asides.closing : null;
    const amount =
      stated && readBalance(stated.cell, first.currency, style.decimalMark);
    const date = stated?.date?.[order];
    return {
      key: named || asides.accountKey,
      name,
      type,
      currency: first.currency,
      rows,
      period: periodIn(asides, order, first.date, last.date),
      balance:
        (plan.balance &&
          closingBalance(group, rows, isCard || type === 'credit', cautions)) ??
        (amount !== null && date && date >= last.date
          ? { amount, date }
          : null),
    };
  });
  return { accounts, namesCurrency: style.isNamed, cautions };
}
