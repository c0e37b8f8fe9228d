import { addDays, trailingDays, type DayRange } from '../../calendar';
import { isSpending, within, type Transaction } from '../../ledger';
import { total } from '../../money';
import type { Judge } from '../badge';
import type { Facts, FollowedAdvice } from '../facts';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf, windowsOf, type Outcome } from '../outcome';

const FOLLOW_UP_DAYS = 28;
const FOLLOW_UPS = 2;

function adviceJudge(facts: Facts, advice: FollowedAdvice): Judge {
  const { followUps, concerns } = advice;
  const spendingIn = (
    rows: readonly Transaction[],
    range: DayRange,
  ): Transaction[] =>
    within(rows, range).filter((row) => isSpending(row) && concerns(row));
  const periods = windowsOf(followUps, FOLLOW_UPS)
    .filter((run) => run.every(({ isClearChange }) => isClearChange))
    .map((run) => ({
      days: run.map(({ date }) => date),
      period: trailingDays(
        run[FOLLOW_UPS - 1]?.date ?? '',
        FOLLOW_UPS * FOLLOW_UP_DAYS,
      ),
    }));

  function outcomeOf(period: DayRange): Outcome {
    const flaw = facts.flawIn(period);
    if (flaw) return flaw;
    const counted = total(spendingIn(facts.history.transactions, period));
    if (total(spendingIn(facts.banked.rows, period)) > counted) return 'edits';
    const isQuiet = facts.months.some(
      ({ flaw: why, range }) =>
        why === 'quiet' && range.to >= period.from && range.to <= period.to,
    );
    return isQuiet ? 'quiet' : 'met';
  }

  return {
    earning() {
      const held = periods.find(({ period }) => outcomeOf(period) === 'met');
      return (
        held && {
          period: held.period,
          figures: held.days.map((day) => ({ label: 'clearChange', day })),
          rows: spendingIn(facts.history.transactions, held.period),
        }
      );
    },
    standing(tier) {
      const last = followUps[followUps.length - 1];
      if (last && !last.isClearChange) {
        return notStarted('takeAdvice').standing(tier);
      }
      const latest = periods[periods.length - 1]?.period;
      const isSettling = latest && latest.to > facts.settledThrough;
      const missing = last ? 1 : FOLLOW_UPS;
      const day = isSettling
        ? latest.to
        : addDays(last?.date ?? advice.acceptedOn, missing * FOLLOW_UP_DAYS);
      if (day < facts.settledThrough) {
        return notStarted('takeAdvice').standing(tier);
      }
      return {
        have: 0,
        share: 1 - missing / FOLLOW_UPS,
        next: { kind: 'holdLonger', day },
        hold: latest && !isSettling ? holdOf(outcomeOf(latest)) : undefined,
        decidedOn: addDays(day, SETTLING_DAYS),
      };
    },
  };
}

export function madeItStick(facts: Facts): Judge {
  return bestOf(
    facts.advice.map((advice) => adviceJudge(facts, advice)),
    notStarted('takeAdvice'),
  );
}
