import type { Caution } from '../reading';
import { refuseValue } from '../stop';
import { hasWords, remembering, tidy } from '../values/text';
import { isNeutralFlag } from '../words/directions';
import { isTotalLabel, wholeFigureKindOf } from '../words/figures';
import { balanceRowKind, isReservation } from '../words/rows';
import type { Plan } from './columns';
import { cellOf, firstFilled } from './entries';
import type { Line } from './line';
import { columnsOf } from './moneyColumns';
import type { Section } from './sections';
import type { Table } from './table';

const LONGEST_DATE = 60;

function statesBalance(
  at: number,
  { header, lines }: Table,
  plan: Plan,
): boolean {
  const line = lines[at] as Line;
  const text = cellOf(line, plan.texts[0]);
  // Among the rows, "Previous invoice" may describe a payment.
  const isEdge = at === 0 || at === lines.length - 1;
  if (text)
    return (
      balanceRowKind(text) !== null ||
      (isEdge && wholeFigureKindOf(text) === 'opening')
    );
  // Without a header, a balance may stand unlabelled above or below the rows, in a shape of its own.
  const neighbour =
    at === 0 ? lines[1] : at === lines.length - 1 && lines[at - 1];
  const isOdd =
    header.length === 0 &&
    neighbour &&
    neighbour.cells.length !== line.cells.length &&
    !line.cells.some(hasWords);
  return isOdd || line.cells.some(balanceRowKind);
}

/** A payment app lists an authorisation beside the payment that follows it. Only the payment moves the balance. */
function movesNothing(at: number, { lines }: Table, plan: Plan): boolean {
  const line = lines[at] as Line;
  const balance = cellOf(line, plan.balance);
  return (
    balance !== '' &&
    [lines[at - 1], lines[at + 1]].some(
      (other) => other && cellOf(other, plan.balance) === balance,
    ) &&
    [plan.type, plan.flag].some((column) => isReservation(cellOf(line, column)))
  );
}

/** What a table's dated line is: a transaction, a balance, or a row to leave out with a caution. */
export function datedKindOf(
  table: Table,
  plan: Plan,
): (
  at: number,
  status: Section['status'],
) => 'entry' | 'aside' | Caution['about'] {
  const moneyColumns = columnsOf(plan.amounts);
  const isNeutral = remembering(isNeutralFlag);
  return (at, status) => {
    const line = table.lines[at] as Line;
    if (status === 'otherTable') return status;
    if (status === 'void' || movesNothing(at, table, plan))
      return 'notCompleted';
    if (statesBalance(at, table, plan)) return 'aside';
    if (isNeutral(cellOf(line, plan.flag))) return 'neutral';
    if (firstFilled(line, moneyColumns)) return 'entry';
    const word = moneyColumns
      .map((column) => cellOf(line, column))
      .find((cell) => /\p{L}/u.test(cell));
    return word ? refuseValue('badAmount', line.row, word) : 'noAmount';
  };
}

/** A word in the date's place, such as "Reserved", labels a row that the bank has yet to date. */
function isSpoiltDate(cell: string, isAmongRows: boolean): boolean {
  const start = tidy(cell, LONGEST_DATE);
  if (/\p{L}{2}\W.*\d/u.test(start) && !/^\d/.test(start)) return false;
  return (
    /\d[-/. ]+\w+[-/. ]+\d/.test(start) || (isAmongRows && /[#\d]/.test(start))
  );
}

/** What a line without a date is. `lastDated` is the row of the table's last line with one. */
export function undatedKindOf(
  line: Line,
  plan: Plan,
  lastDated: number,
): 'runOn' | 'aside' | 'badDate' | 'blankDate' | 'wordForDate' | 'footnote' {
  const dateCell = cellOf(line, plan.dates[0]);
  const text = firstFilled(line, plan.texts);
  const isAmongRows = line.row < lastDated;
  if (!/\d/.test(firstFilled(line, columnsOf(plan.amounts)))) {
    const runsOn =
      !dateCell &&
      text &&
      line.row <= lastDated + 1 &&
      !firstFilled(line, columnsOf(plan.amounts));
    return runsOn && !isTotalLabel(text) && !balanceRowKind(text)
      ? 'runOn'
      : 'aside';
  }
  const isTotal =
    isTotalLabel(line.cells.join(' ')) &&
    (dateCell || !isAmongRows || isTotalLabel(text));
  if (isTotal || line.cells.some(balanceRowKind)) return 'aside';
  if (isSpoiltDate(dateCell, isAmongRows)) return 'badDate';
  if (text && !dateCell) return 'blankDate';
  return text && isAmongRows ? 'wordForDate' : 'footnote';
}
