import { money } from '@finance-habit/core/money';
import { askOutflow } from '../outflow';
import type { Layout, Proof, ReadOptions, Statement } from '../reading';
import { caution, Stop } from '../stop';
import { shownRow } from '../table/entries';
import type { Line } from '../table/line';
import { readRows, statementOf, type ReadRows } from '../table/readTable';
import { countOf } from '../values/tally';
import { choicesOf, countedRows } from './choices';
import type { Figure } from './figures';
import { judge, type Verdict } from './judge';
import type { PrintedRow } from './rows';
import type { Section } from './sections';
import { DATE_AT, tableOf, TEXT_AT } from './toTable';

/** The sections of one account, with what is printed around them. */
export interface Part {
  sections: Section[];
  figures: Figure[];
  preamble: Line[];
  strays: number;
}

export interface ProvedStatement extends Statement {
  proof: Proof;
}

interface Attempt extends Verdict {
  read: ReadRows;
}

function isMostlyIn({ rows }: Verdict): boolean {
  return 2 * countOf(rows, ({ outflow }) => outflow < 0) > rows.length;
}

/** Turning one section round adds up as well as turning all the others, so the kind of account decides. */
function oriented(verdict: Attempt, isCard: boolean): Attempt {
  const { match, rows, changes } = verdict;
  const isBackwards =
    isCard || !match?.sign ? isMostlyIn(verdict) : match.sign === -1;
  if (!match || !isBackwards || !changes.some(({ to }) => to === 'turned'))
    return verdict;
  return {
    ...verdict,
    rows: rows.map((row) => ({ ...row, outflow: -row.outflow })),
    match: { ...match, sign: match.sign && (match.sign === 1 ? -1 : 1) },
  };
}

function attempt(
  part: Part,
  rows: readonly PrintedRow[],
  options: ReadOptions,
  layout: Layout,
): Attempt {
  const columns = { date: DATE_AT, description: TEXT_AT, ...options.columns };
  const read = readRows(
    tableOf(rows, part.sections, part.preamble),
    { ...options, columns },
    layout,
  );
  const inOrder = read.rows.toSorted((a, b) => a.entry.row - b.entry.row);
  const entries = new Map(
    inOrder.map((row) => [rows[row.entry.row - 1] as PrintedRow, row]),
  );
  const verdict = judge({
    ...part,
    choices: choicesOf(part.sections),
    entries,
    read,
  });
  return oriented({ ...verdict, read }, options.accountType === 'credit');
}

/** Where the table alone would raise a question about its amounts, the one answer that adds up is taken. */
function answered(
  part: Part,
  rows: readonly PrintedRow[],
  options: ReadOptions,
  layout: Layout,
): Attempt {
  try {
    return attempt(part, rows, options, layout);
  } catch (error) {
    const question =
      error instanceof Stop && 'question' in error.reason
        ? error.reason.question
        : null;
    const answers: Partial<ReadOptions>[] =
      question?.about === 'outflow'
        ? [{ outflow: 'negative' }, { outflow: 'positive' }]
        : question?.about === 'amountColumn' &&
            options.columns?.amount === undefined
          ? question.candidates.map(({ index }) => ({
              columns: { ...options.columns, amount: index },
            }))
          : [];
    const proved = answers.flatMap((answer) => {
      const tried = unlessStopped(() =>
        answered(part, rows, { ...options, ...answer }, { ...layout }),
      );
      return tried?.match ? { answer, tried } : [];
    });
    // Where both signs add up, a bank account's balance shows which is right.
    const areAlike = (some: typeof proved): boolean =>
      new Set(
        some.map(({ tried }) =>
          tried.rows.map(({ outflow }) => outflow).join(),
        ),
      ).size === 1;
    const isBankLike = ({ tried }: (typeof proved)[number]): boolean =>
      tried.match?.sign === 1 &&
      options.accountType !== 'credit' &&
      !isMostlyIn(tried);
    const fitting = areAlike(proved) ? proved : proved.filter(isBankLike);
    if (!fitting[0] || !areAlike(fitting)) throw error;
    return answered(part, rows, { ...options, ...fitting[0].answer }, layout);
  }
}

export function unlessStopped<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof Stop) return null;
    throw error;
  }
}

export function readPart(
  part: Part,
  options: ReadOptions,
  layout: Layout,
): ProvedStatement {
  const all = part.sections.flatMap(({ rows }) => rows);
  const likely = countedRows(choicesOf(part.sections), []);
  // Lines that are probably no transactions would sway how the others are read, so they join only when needed.
  const first = answered(
    part,
    likely.size > 0 ? all.filter((row) => likely.has(row)) : all,
    options,
    layout,
  );
  const second =
    !first.match && likely.size < all.length
      ? unlessStopped(() => answered(part, all, options, { ...layout }))
      : null;
  const { rows, read, match, proof, changes } = second?.match ? second : first;
  // An account's balance is money held, and a card's is owed unless it has a minus.
  const belies =
    options.accountType === 'credit'
      ? match?.sign === 1 && (match.closing ?? 0) > 0
      : match?.sign === -1;
  if (belies && layout.outflow && !options.outflow) {
    askOutflow(rows, ({ entry }) => shownRow(entry, read.findings.plan));
  }
  const statement = statementOf({ ...read, rows });
  // A misprinted running balance matters little once the whole adds up.
  const cautions = statement.cautions.filter(
    ({ about }) => about !== 'balanceGap',
  );
  for (const { choice, to } of changes) {
    if (to === 'toggled' && choice.isLikely && choice.kind === 'section')
      choice.rows.forEach((row) =>
        caution(cautions, 'unlisted', all.indexOf(row) + 1),
      );
  }
  const accounts = statement.accounts.map((account, _, { length }) => {
    const date = account.period?.to ?? account.rows.at(-1)?.date;
    const isKnown =
      length === 1 && match?.sign && match.closing !== null && date;
    return {
      ...account,
      balance: isKnown
        ? { amount: money(match.sign * (match.closing ?? 0)), date }
        : null,
    };
  });
  return { ...statement, accounts, cautions, proof };
}
