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
import { outflowsOf, type Dated } from './direction';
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

export interface SignedEntry extends Dated {
  /** The amount with money out positive. */
  outflow: number;
}

export interface ReadRows {
  rows: SignedEntry[];
  findings: Findings;
}

/** Each account's rows, oldest first. */
function byAccount<Row extends Dated>(
  rows: readonly Row[],
  plan: Plan,
): Row[][] {
  return groupsOf(
    rows,
    ({ entry, currency }) => currency + cellOf(entry, plan.account),
  ).map(oldestFirst);
}

/** Settles columns, numbers, dates and signs, each once for the whole file. */
export function readRows(
  found: Table,
  options: ReadOptions,
  layout: Layout,
): ReadRows {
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
  const ordered = byAccount(dated, plan).flat();
  const isCard = options.accountType === 'credit';
  const opening = readBalance(
    asides.opening?.cell ?? '',
    style.currency,
    style.decimalMark,
  );
  const outflows = outflowsOf(ordered, {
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
  const rows = ordered.map((row, at) =>
    Object.assign(row, { outflow: outflows[at] ?? 0 }),
  );
  return { rows, findings };
}

export function statementOf({ rows, findings }: ReadRows): Statement {
  const accounts = byAccount(rows, findings.plan).map((group, _, { length }) =>
    accountOf(
      group,
      group.map((row) => rowOf(row, row.outflow, findings)),
      length === 1,
      findings,
    ),
  );
  return {
    accounts,
    namesCurrency: findings.style.isNamed,
    cautions: findings.cautions,
  };
}

export function readTable(
  table: Table,
  options: ReadOptions,
  layout: Layout,
): Statement {
  return statementOf(readRows(table, options, layout));
}
