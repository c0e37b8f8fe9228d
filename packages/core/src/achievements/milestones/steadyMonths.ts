import { putAwayBy } from '../../goals';
import { isIncome, isSpending } from '../../ledger';
import { money } from '../../money';
import type { Month } from '../../calendar';
import type { Facts } from '../facts';
import { savedFigure, savesEnough } from '../families/steadySaver';
import { endState } from '../monthEnd';
import { sumOver, type MonthSummary } from '../months';
import { earningOver } from '../outcome';
import { isWindfall, keptFigure, keptIn } from './kept';
import type { Milestone } from './milestone';
import { ofMonth } from './ofMonth';

const LEAST_RUN = 3;
const MONTHS_IN_PROOF = 12;
const LEAST_PERCENT_KEPT = 10;
const LEAST_PERCENT_KEPT_OFF_COURSE = 20;

function savingRun(
  month: MonthSummary,
  run: readonly MonthSummary[],
): Milestone[] {
  if (run.length < LEAST_RUN) return [];
  const news = {
    count: run.length,
    amount: money(month.saved),
    against: money(sumOver(run, 'saved')),
  };
  return [
    ofMonth(month, { kind: 'savingRun', ...news }, () =>
      earningOver(
        run,
        run.slice(-MONTHS_IN_PROOF).map(savedFigure),
        (row, one) => putAwayBy(one, row) !== 0,
      ),
    ),
  ];
}

function monthKept(month: MonthSummary): Milestone[] {
  const count = Math.floor((100 * keptIn(month)) / month.income);
  const least =
    endState(month) === 'off_course'
      ? LEAST_PERCENT_KEPT_OFF_COURSE
      : LEAST_PERCENT_KEPT;
  if (month.flaw || count < least || isWindfall(month, month.baseline))
    return [];
  const news = {
    count,
    amount: money(keptIn(month)),
    against: money(month.income),
  };
  return [
    ofMonth(month, { kind: 'monthKept', ...news }, () =>
      earningOver(
        [month],
        [keptFigure(month)],
        (row) => isIncome(row) || isSpending(row),
      ),
    ),
  ];
}

/** Keeping a good habit up sets no record. It is told in a month with nothing else to tell, and never twice running. */
export function steadyMonths(
  { months }: Facts,
  told: ReadonlySet<Month>,
): Milestone[] {
  let run: MonthSummary[] = [];
  let latest: Milestone | undefined;
  return months.flatMap((month) => {
    run = savesEnough(month) === 'met' ? [...run, month] : [];
    latest = told.has(month.month)
      ? undefined
      : [...savingRun(month, run), ...monthKept(month)].find(
          ({ news }) => news.kind !== latest?.news.kind,
        );
    return latest ?? [];
  });
}
