import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import { groupsOf, oldestFirst } from '../blocks';
import { isOwnHeader } from '../ownFile';
import type { DateOrder, Layout, ReadOptions, Statement } from '../reading';
import { refuseValue } from '../stop';
import { readDate } from '../values/date';
import {
  dateEvidenceOf,
  decideDateOrder,
  type DateEvidence,
} from '../values/dateOrder';
import { ENGLISH } from '../words/headings';
import { accountOf, rowOf, type Findings } from './accounts';
import {
  numberStyleOf,
  readAmounts,
  readBalance,
  type NumberStyle,
} from './amounts';
import { readAsides, type Asides } from './asides';
import { planColumns, type Plan } from './columns';
import { outflowsOf } from './direction';
import { cellOf, shownRow, type Entry } from './entries';
import { sortLines } from './sortLines';
import type { Table } from './table';
import { withYears } from './years';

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

/** Settles columns, numbers, dates and signs, each once for the whole file. */
export function readTable(
  found: Table,
  options: ReadOptions,
  layout: Layout,
): Statement {
  const { table, order: fittingOrder } = withYears(found);
  const isOwn = isOwnHeader(table.header);
  const plan = planColumns(table, options, layout);
  if (isOwn)
    plan.account = plan.all.find(({ name }) => name === 'account') ?? null;
  const { entries, asides: asideLines, cautions } = sortLines(table, plan);
  const asides = readAsides(asideLines);
  const style = numberStyleOf(entries, plan, asides.currency, options);
  const valued = readAmounts(entries, plan, style);

  const order = decideDateOrder(
    dateEvidence(entries, plan, asides, style),
    { ...options, dateOrder: fittingOrder ?? options.dateOrder },
    layout,
  );
  const dated = valued.map((row) => {
    const { readings, row: number, writtenDate } = row.entry;
    return Object.assign(row, {
      date: readings[order] ?? refuseValue('badDate', number, writtenDate),
    });
  });
  const groups = groupsOf(
    dated,
    ({ entry, currency }) => currency + cellOf(entry, plan.account),
  ).map(oldestFirst);

  const isCard = options.accountType === 'credit';
  const opening = readBalance(
    asides.opening?.cell ?? '',
    style.currency,
    style.decimalMark,
  );
  const outflows = outflowsOf(groups.flat(), {
    plan,
    isCard,
    opening,
    options,
    layout,
  });
  const findings: Findings = {
    plan,
    asides,
    style,
    order,
    isCard,
    isOwn,
    cautions,
  };
  const accounts: SourceAccount[] = [];
  let at = 0;
  for (const group of groups) {
    const rows: SourceRow[] = [];
    group.forEach((row) =>
      rows.push(rowOf(row, outflows[at++] ?? 0, findings)),
    );
    accounts.push(accountOf(group, rows, groups.length === 1, findings));
  }
  return { accounts, namesCurrency: style.isNamed, cautions };
}
