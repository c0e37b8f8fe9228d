import { directionOfWording } from '../words/directions';
import { wholeFigureKindOf } from '../words/figures';
import { labelOf } from './cells';
import type { PrintedRow } from './rows';
import type { Section } from './sections';

/** Rows that count or don't count together. */
export interface Choice {
  rows: PrintedRow[];
  isLikely: boolean;
  /** A section's title may be all that gave it a direction, and wording is all that sets off `receipts`. */
  kind: 'section' | 'row' | 'group' | 'receipts';
}

export type Change = { choice: Choice; to: 'toggled' | 'turned' };

const MOST_CHANGES = 3;
/** Among many more readings than this, one would add up by chance. */
const MOST_READINGS = 1500;

function choicesIn(
  { rows, isLikely }: Section,
  sharesDates: boolean,
): Choice[] {
  const lastDated = rows.findLastIndex(({ hasOwnDate }) => hasOwnDate);
  const whole: Choice = { rows: [], isLikely, kind: 'section' };
  const singles: Choice[] = [];
  rows.forEach((row, at) => {
    const label = wholeFigureKindOf(labelOf(row.cells));
    const isRow = row.hasOwnDate
      ? label !== 'opening' && label !== 'closing' && label !== 'carried'
      : sharesDates;
    const counts = isRow && (lastDated >= 0 || rows.length > 1);
    if (counts) whole.rows.push(row);
    if (!counts || label !== null || (!row.hasOwnDate && at > lastDated))
      singles.push({ rows: [row], kind: 'row', isLikely: isLikely && counts });
  });
  return [whole, ...singles];
}

/** Whether a day's later rows go without a date. Where every dated row has a balance, a line with neither is a note. */
function sharesDatesIn(sections: readonly Section[]): boolean {
  const hasBalance = ({ cells }: PrintedRow): boolean => cells.money.size > 1;
  const areAllBalanced = sections.every(
    ({ rows, isLikely }) =>
      !isLikely || rows.every((row) => !row.hasOwnDate || hasBalance(row)),
  );
  return sections.some(({ rows }) =>
    rows.some(
      (row, at) =>
        !row.hasOwnDate &&
        (hasBalance(row) ||
          (!areAllBalanced &&
            (rows[at + 1]?.hasOwnDate || rows[at - 1]?.cells.date === ''))),
    ),
  );
}

export function choicesOf(sections: readonly Section[]): Choice[] {
  const sharesDates = sharesDatesIn(sections);
  const own = sections.flatMap((section) => choicesIn(section, sharesDates));
  const rows = sections.flatMap((section) =>
    section.isLikely ? section.rows : [],
  );
  const plain = own.flatMap((choice) =>
    choice.kind === 'section' && choice.isLikely ? choice.rows : [],
  );
  const undated = rows.filter(({ hasOwnDate }) => !hasOwnDate);
  const isReceipt = ({ parts }: PrintedRow): boolean =>
    directionOfWording(parts.map(labelOf).join(' '), true) === 'in';
  const choices: Choice[] = [
    ...own,
    // A balance under a label that we don't know would be the first or last row.
    ...[plain[0], plain.at(-1)].flatMap((row): Choice[] =>
      row && plain.length > 2
        ? [{ rows: [row], isLikely: true, kind: 'row' }]
        : [],
    ),
    {
      rows: undated.length > 1 ? undated : [],
      isLikely: sharesDates,
      kind: 'group',
    },
    { rows: plain.filter(isReceipt), isLikely: true, kind: 'receipts' },
  ];
  return choices.filter((choice) => choice.rows.length > 0);
}

/** Each row that counts after the changes, with -1 where it is turned round. A later choice overrules an earlier. */
export function countedRows(
  choices: readonly Choice[],
  changes: readonly Change[],
): Map<PrintedRow, 1 | -1> {
  const counted = new Map<PrintedRow, 1 | -1>();
  const seen = new Set<PrintedRow>();
  for (const choice of choices) {
    const change = changes.find((one) => one.choice === choice)?.to;
    for (const row of choice.rows) {
      if (seen.has(row) && !change) continue;
      seen.add(row);
      if (choice.isLikely === (change === 'toggled')) counted.delete(row);
      else counted.set(row, change === 'turned' ? -1 : 1);
    }
  }
  return counted;
}

/** The other ways to read the rows, in batches with one change more each. */
export function* otherReadings(
  choices: readonly Choice[],
): Generator<Change[][]> {
  const single = choices.flatMap((choice): Change[] => [
    ...(choice.kind === 'receipts' ? [] : [{ choice, to: 'toggled' } as const]),
    ...(choice.kind === 'receipts' ||
    (choice.kind === 'section' && choice.isLikely)
      ? [{ choice, to: 'turned' } as const]
      : []),
  ]);
  let batch: Change[][] = [[]];
  for (
    let size = 1;
    size <= MOST_CHANGES &&
    batch.length * single.length <= size * MOST_READINGS;
    size++
  ) {
    batch = batch.flatMap((changes) => {
      const last = changes.at(-1);
      return single
        .slice(last ? single.indexOf(last) + 1 : 0)
        .filter(({ choice }) => choice !== last?.choice)
        .map((change) => [...changes, change]);
    });
    yield batch;
  }
}
