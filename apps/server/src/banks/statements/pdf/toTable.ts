import { isMoneyRole, type Table } from '../table/table';
import type { Line } from '../table/line';
import { fold, tidy } from '../values/text';
import type { Direction } from '../words/directions';
import type { Role } from '../words/headings';
import type { PrintedColumn } from './columns';
import { labelOf } from './cells';
import type { PrintedRow } from './rows';
import { mainKeyOf, type Section } from './sections';

interface Slot {
  heading: string;
  role: Role | null;
}

export const [DATE_AT, TEXT_AT] = [0, 1];

function sideOf({ role }: Slot): Direction | null {
  return role === 'moneyOut' ? 'out' : role === 'moneyIn' ? 'in' : null;
}

/** Tables with other headers than the main one put their amounts in the columns that mean the same. */
function slotFor(
  column: PrintedColumn,
  row: PrintedRow,
  side: Direction | null,
  slots: readonly Slot[],
): Slot | undefined {
  const { money } = row.columns;
  const unnamed = slots.filter(({ role }) => role === null);
  const alike =
    slots.find(
      ({ heading }) => heading && fold(heading) === fold(column.heading),
    ) ??
    (column.role
      ? slots.find(({ role }) => role === column.role)
      : unnamed[money.filter(({ role }) => role === null).indexOf(column)]);
  if (alike || (column.role ? !isMoneyRole(column.role) : column !== money[0]))
    return alike;
  const signed =
    slots.find((slot) => isMoneyRole(slot.role) && !sideOf(slot)) ?? unnamed[0];
  return (
    signed ??
    slots.find((slot) => sideOf(slot) === (sideOf(column) ?? side ?? 'out'))
  );
}

/** One table of cells, whose line `row` is the nth of `rows`. */
export function tableOf(
  rows: readonly PrintedRow[],
  sections: readonly Section[],
  preamble: Line[],
): Table {
  const sides = new Map(
    sections.flatMap(({ rows: own, side }) => own.map((row) => [row, side])),
  );
  const mainKey = mainKeyOf(rows);
  const main = rows.filter(({ grid }) => grid.key === mainKey);
  const { headings = [] } = main[0]?.grid ?? {};
  const dateColumn = main[0]?.columns.dates[0];
  const named: Slot[] = headings
    .filter(({ role }) => isMoneyRole(role) || role === 'balance')
    .map(({ text, role }) => ({ heading: text, role }));
  const slots = [...named];
  for (const columns of new Set(main.map((row) => row.columns))) {
    const isNew = ({ heading }: Slot, at: number): boolean =>
      heading
        ? !slots.some((slot) => slot.heading === heading)
        : at >= slots.length;
    slots.push(...columns.money.filter(isNew));
  }
  const others = [
    ...new Set(
      main.flatMap(({ cells }) =>
        [...cells.others.keys()].map(({ text }) => text),
      ),
    ),
  ];
  const placed = rows.map((row) => {
    let side = sides.get(row) ?? null;
    const amounts = new Map<Slot, string>();
    for (const [column, text] of new Map(
      [...row.parts, row.cells].flatMap(({ money }) => [...money]),
    )) {
      const slot =
        slotFor(column, row, side, slots) ??
        (sideOf(column) ? slots[slots.push(column) - 1] : undefined);
      if (slot) amounts.set(slot, text);
      side = sideOf(column) ?? side;
    }
    return { side, amounts };
  });
  const lines = rows.map(({ date, parts, cells }, at): Line => {
    const beside = new Map(
      [...cells.others].map(([{ text }, cell]) => [text, cell]),
    );
    const description =
      parts.map(labelOf).filter(Boolean).join(' ') ||
      [...beside.values()].join(' ');
    return {
      row: at + 1,
      side: placed[at]?.side,
      cells: [
        date,
        tidy(description),
        ...slots.map((slot) => placed[at]?.amounts.get(slot) ?? ''),
        ...others.map((heading) => beside.get(heading) ?? ''),
      ],
    };
  });
  return {
    header: [
      dateColumn?.role === 'date' ? dateColumn.heading : 'Date',
      headings.find(({ role }) => role === 'description' || role === 'payee')
        ?.text ?? 'Description',
      ...slots.map(({ heading }) => heading),
      ...others,
    ],
    preamble,
    earlierRows: [],
    lines,
    isPrinted: true,
  };
}
