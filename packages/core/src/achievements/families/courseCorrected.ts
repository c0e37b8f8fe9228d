import { dayInMonth } from '../../calendar';
import { DRIFTING_PERCENT, type Snapshot } from '../../compass';
import { isSpending, within } from '../../ledger';
import { ZERO } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { endsOnTrack, onTrackNote, spentFigure } from '../monthEnd';
import type { MonthSummary } from '../months';
import { earningOver, holdOf } from '../outcome';

const FIRST_WARNING_DAY = 10;
const WARNING_DAYS = 3;

function warns({ forecast, average }: Snapshot): boolean {
  return !!average && 100 * (forecast ?? 0) > DRIFTING_PERCENT * average;
}

export function courseCorrected({ months, open, snapshots }: Facts): Judge {
  function warningIn({ month, range }: MonthSummary): Snapshot | undefined {
    const from = dayInMonth(month, FIRST_WARNING_DAY);
    const days = within(snapshots, { from, to: range.to });
    let run = 0;
    const last = days.findIndex(
      (day) => (run = warns(day) ? run + 1 : 0) === WARNING_DAYS,
    );
    return days[last + 1 - WARNING_DAYS];
  }

  return {
    earning() {
      for (const month of months) {
        const warning = endsOnTrack(month) === 'met' && warningIn(month);
        if (!warning) continue;
        const amount = warning.forecast ?? ZERO;
        return earningOver(
          [month],
          [
            { label: 'forecast', day: warning.date, amount },
            spentFigure(month),
          ],
          (row) => isSpending(row) && row.date >= warning.date,
        );
      }
      return undefined;
    },
    standing() {
      const last = months[months.length - 1];
      if (open.baseline.length === 0 || !warningIn(open)) {
        const hold = last && warningIn(last) && holdOf(endsOnTrack(last), last);
        return { have: 0, next: { kind: 'afterWarning' }, hold };
      }
      const outcome = endsOnTrack(open);
      return {
        have: 0,
        share: outcome === 'met' ? 0.5 : 0,
        next: onTrackNote(open),
        hold: holdOf(outcome, open),
        decidedOn: open.decidedOn,
      };
    },
  };
}
