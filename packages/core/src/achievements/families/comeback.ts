import { isSpending } from '../../ledger';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { endState, onTrackNote, spentFigure } from '../monthEnd';
import { areComparable, type MonthSummary } from '../months';
import {
  earningOver,
  holdOf,
  outcomeOf,
  windowsOf,
  type Outcome,
} from '../outcome';

type Pair = [hard: MonthSummary, after: MonthSummary];

// The month after is held against the earlier average, which the hard month has not inflated.
function recovery([hard, after]: Pair): Outcome {
  if (endState(hard) !== 'off_course') return 'missed';
  if (!areComparable(hard, after)) return 'accountsDiffer';
  return outcomeOf([hard, after], endState(after, hard) === 'on_track');
}

export function comeback({ months, open }: Facts): Judge {
  const pairs = windowsOf(months, 2) as Pair[];
  return {
    earning() {
      const pair = pairs.find((one) => recovery(one) === 'met');
      if (!pair) return undefined;
      const figures = pair.map((month) => spentFigure(month, pair[0]));
      return earningOver(pair, figures, isSpending);
    },
    standing() {
      const last = months[months.length - 1];
      const latest = pairs[pairs.length - 1];
      const hold = latest && holdOf(recovery(latest), latest[1]);
      if (!last || last.flaw || endState(last) !== 'off_course') {
        return { have: 0, next: { kind: 'afterHardMonth' }, hold };
      }
      const outcome = recovery([last, open]);
      return {
        have: 0,
        share: outcome === 'met' ? 0.5 : 0,
        next: onTrackNote(open, last),
        hold: holdOf(outcome, open),
        decidedOn: open.decidedOn,
      };
    },
  };
}
