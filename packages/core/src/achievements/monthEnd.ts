import {
  AVERAGED_MONTHS,
  ON_TRACK_PERCENT,
  paceOf,
  type CompassState,
} from '../compass';
import { money, roundMoney } from '../money';
import type { Figure, Note, Step } from './badge';
import { spentSoFar, sumOver, usualFor, type MonthSummary } from './months';
import { outcomeOf, type Outcome } from './outcome';

/** The compass on the last day of `month`, against the usual month of `yardstick`. */
export function endState(
  month: MonthSummary,
  yardstick: MonthSummary = month,
): CompassState | undefined {
  const { baseline } = yardstick;
  const usual = {
    spent: money(sumOver(baseline, 'spend')),
    times: 1,
    over: baseline.length,
    average: roundMoney(usualFor(yardstick)),
    months: baseline.map((one) => one.month),
    early: baseline.length < AVERAGED_MONTHS,
  };
  return paceOf(money(month.spend), usual, month.range.to)?.state;
}

export function endsOnTrack(month: MonthSummary): Outcome {
  return outcomeOf([month], endState(month) === 'on_track');
}

export function spentFigure(
  month: MonthSummary,
  yardstick: MonthSummary = month,
): Figure {
  return {
    label: 'monthSpent',
    month: month.month,
    amount: money(month.spend),
    against: roundMoney(usualFor(yardstick)),
  };
}

/** How the open month stands against a limit on its spending. */
export function roomNote(
  open: MonthSummary,
  limit: number,
  spent: number,
  goalName?: string,
): Note<Step> {
  const room = Math.floor(limit) - spent;
  const left = goalName ? 'goalRoomLeft' : 'roomLeft';
  return {
    kind: room >= 0 ? left : 'overBy',
    month: open.month,
    amount: money(Math.abs(room)),
    name: goalName,
  };
}

/** How the open month stands against the most that would end on track. */
export function onTrackNote(
  open: MonthSummary,
  yardstick: MonthSummary = open,
): Note<Step> {
  const limit = (usualFor(yardstick) * ON_TRACK_PERCENT) / 100;
  return roomNote(open, limit, spentSoFar(open));
}
