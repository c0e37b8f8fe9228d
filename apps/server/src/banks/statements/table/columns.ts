import type { ColumnChoice, Layout, ReadOptions } from '../reading';
import { ask, refuse, refuseValue } from '../stop';
import { bestOf } from '../values/tally';
import { fold, tidy } from '../values/text';
import type { Role } from '../words/headings';
import { statusOf } from '../words/rows';
import {
  currencyColumn,
  dateRank,
  distanceFromAmount,
  isFlag,
  isOwnAccount,
  isSwitch,
  nameOnEveryRow,
  namesKnownAccounts,
  ranked,
  textRank,
} from './columnTraits';
import { columnsOf, type MoneyPlan } from './moneyColumns';
import { planMoney } from './planMoney';
import { profileColumns, type Column } from './profile';
import type { Table } from './table';

/** What each column is for. In a list, a row takes the first that it fills. */
export interface Plan extends MoneyPlan {
  all: Column[];
  dates: Column[];
  texts: Column[];
  /** Stands in for a payee on money in. */
  payer: Column | null;
  /** The member, in a file that names both parties. */
  ownName: string | null;
  flag: Column | null;
  currency: Column | null;
  account: Column | null;
  status: Column | null;
  category: Column | null;
  type: Column | null;
  id: Column | null;
}

const SAMPLE_ROWS = 5;
/** Beyond these a column is free text, where "cancelled" may describe a refund. */
const MOST_STATUSES = 8;
const LONGEST_STATUS = 24;

function firstValue(
  all: readonly Column[],
  table: Table,
  role: Role,
): { row: number; value: string } | null {
  const column = all.find((one) => one.role === role && one.values.length > 0);
  const line =
    column &&
    table.lines.find(({ cells }) => cells[column.index] === column.values[0]);
  return line ? { row: line.row, value: column.values[0] ?? '' } : null;
}

function askAmountColumn(all: readonly Column[], table: Table): never {
  const candidates = all.filter(
    ({ holdsAmounts, role }) => holdsAmounts && role !== 'balance',
  );
  if (candidates.length === 0) {
    const { row, value } =
      firstValue(all, table, 'amount') ?? refuse({ cause: 'notStatement' });
    refuseValue('badAmount', row, value);
  }
  ask({
    about: 'amountColumn',
    candidates: candidates.map(({ index, heading, values }) => ({
      index,
      header: tidy(heading),
      example: tidy(values[0] ?? ''),
    })),
  });
}

function dateColumns(
  all: readonly Column[],
  table: Table,
  chosen: Column | undefined,
): Column[] {
  // A sort code looks like a date too.
  const dates = ranked(
    all.filter(({ holdsDates }) => holdsDates),
    dateRank,
  ).filter(({ role }, at) => at === 0 || role === 'date' || role === null);
  if (chosen) return [chosen, ...dates.filter((column) => column !== chosen)];
  if (dates.length > 0) return dates;
  if (table.lines.length === 0 && table.header.length > 0)
    refuse({ cause: 'noTransactions' });
  const { row, value } =
    firstValue(all, table, 'date') ?? refuse({ cause: 'notStatement' });
  refuseValue('badDate', row, value);
}

function choiceOf({ dates, texts, amounts }: Plan): ColumnChoice {
  const isSigned = amounts.kind === 'signed';
  return {
    date: dates[0]?.index ?? null,
    description: texts[0]?.index ?? null,
    amount: isSigned ? (amounts.columns[0]?.index ?? null) : null,
    moneyOut: isSigned ? null : (amounts.out?.index ?? null),
    moneyIn: isSigned ? null : (amounts.in?.index ?? null),
  };
}

function describe(all: readonly Column[], table: Table, layout: Layout): void {
  layout.headers = all.map(({ heading }) => tidy(heading));
  layout.sampleRows = (all[0]?.cells ?? [])
    .slice(0, SAMPLE_ROWS)
    .map((_, at) => all.map(({ cells }) => tidy(cells[at] ?? '')));
  layout.signature = all
    .map(({ heading, holdsDates }) =>
      table.header.length > 0 ? fold(heading) : holdsDates,
    )
    .join('|');
  layout.columns = {
    date: null,
    description: null,
    amount: null,
    moneyOut: null,
    moneyIn: null,
  };
}

export function planColumns(
  table: Table,
  options: ReadOptions,
  layout: Layout,
): Plan {
  const choice = options.columns ?? {};
  const all = profileColumns(table);
  describe(all, table, layout);
  const dates = dateColumns(all, table, all[choice.date ?? -1]);
  const money = planMoney(all, choice) ?? askAmountColumn(all, table);
  const rest = all.filter(
    (column) =>
      !dates.includes(column) &&
      !columnsOf(money.amounts).includes(column) &&
      column.values.length + Number(column.cells.includes('-')) > 0,
  );
  const withRole = (wanted: Role): Column[] =>
    rest.filter(({ role }) => role === wanted);
  const flag =
    bestOf(
      rest.filter((column) => !column.holdsAmounts && isFlag(column)),
      ({ role, index }) =>
        (role === 'flag' ? 100 : 0) - distanceFromAmount(index, money),
    ) ?? null;
  const currency = currencyColumn(rest, money);
  const isDescribed = all.some(
    ({ role }) => role === 'description' || role === 'payee',
  );
  const texts = ranked(
    rest.filter(
      (column) =>
        column !== currency &&
        textRank(column) > 0 &&
        !(isDescribed && isSwitch(column)),
    ),
    (column) => (column === flag ? 0 : textRank(column)),
  );
  const description = all[choice.description ?? -1];
  const statuses = rest.filter(
    ({ role, values }) =>
      (role === 'status' &&
        values.length <= MOST_STATUSES &&
        values.every(({ length }) => length <= LONGEST_STATUS)) ||
      (role === null &&
        values.length <= 3 &&
        values.some((cell) => /^(pending|posted)$/i.test(cell))),
  );
  const payer =
    description && description !== texts[0]
      ? null
      : (withRole('payer')[0] ?? null);
  const plan: Plan = {
    ...money,
    all,
    dates,
    texts: description
      ? [description, ...texts.filter((column) => column !== description)]
      : texts,
    payer,
    ownName: payer && texts[0] ? nameOnEveryRow(payer, texts[0]) : null,
    flag,
    currency,
    // The cards of one family have a number each, and one bill.
    account: all.some(({ name }) => /card ?member/.test(name))
      ? null
      : (rest.find(isOwnAccount) ??
        rest.find((one) => namesKnownAccounts(one, options.knownAccountKeys)) ??
        null),
    status:
      statuses.find(({ values }) =>
        values.some((cell) => statusOf(cell) !== 'posted'),
      ) ??
      statuses[0] ??
      null,
    category:
      withRole('category').find(
        ({ name, filledShare }) =>
          /^(sub|unter|sous)/.test(name) && filledShare > 0.9,
      ) ??
      withRole('category')[0] ??
      null,
    type:
      withRole('type').find(
        ({ holdsAmounts, name }) => !holdsAmounts && !name.includes('account'),
      ) ?? flag,
    id: withRole('id')[0] ?? null,
  };
  layout.columns = choiceOf(plan);
  return plan;
}
