import { addDays, daysBetween, trailingDays } from '../../calendar';
import { within } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import { dailyBalances } from '../dailyBalances';
import { highestOver, lowestOver } from '../dailySeries';
import type { Facts } from '../facts';
import { inapplicable } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf, type Outcome } from '../outcome';

const HELD_DAYS = 30;
const MIN_SHARE_OF_USUAL = 0.25;

export function debtDown(facts: Facts): Judge {
  const { history } = facts;
  const cardIds = history.accounts
    .filter((account) => account.type === 'credit')
    .map((account) => account.id);
  if (cardIds.length === 0) return inapplicable('noDebt');
  const balances = dailyBalances(facts);
  const { start, cardDebt, overdrafts, borrowed } = balances;
  // The start is debt carried for 30 days, so that paying off one large purchase is not paying down debt.
  const carried = lowestOver(cardDebt, HELD_DAYS);
  const highest = highestOver(cardDebt, HELD_DAYS);
  const highestOverdraft = highestOver(overdrafts, HELD_DAYS);
  const at = (values: Float64Array, day: number): number => values[day] ?? NaN;
  let peak = -1;
  const peaks = carried.map((debt, day) => {
    const usual = at(balances.usual, day);
    const isLarge = usual > 0 && debt >= MIN_SHARE_OF_USUAL * usual;
    if (isLarge && (peak < 0 || debt > at(carried, peak))) peak = day;
    return peak;
  });
  const today = daysBetween(start, facts.asOf);
  const owed = at(cardDebt, today);
  const unknown = inapplicable('addBalance');
  if (peak < 0) return Number.isNaN(owed) ? unknown : inapplicable('noDebt');

  const limitFor = (tier: number, day: number): number =>
    Math.floor((at(carried, at(peaks, day)) * (100 - tier)) / 100);

  function outcome(tier: number, day: number, settlingDays?: number): Outcome {
    const limit = limitFor(tier, day);
    if (!(at(highest, day) <= limit)) return 'missed';
    const from = at(peaks, day);
    const rise = (now: Float64Array, then = now): number =>
      Math.max(0, at(now, day) - at(then, from));
    const otherDebt = rise(borrowed) + rise(highestOverdraft, overdrafts);
    if (Number.isNaN(otherDebt)) return 'noBalances';
    if (at(highest, day) + otherDebt > limit) return 'otherDebt';
    const since = { from: addDays(start, from), to: addDays(start, day) };
    return facts.flawIn(since, settlingDays) ?? 'met';
  }

  return {
    earning(tier) {
      const index = peaks.findIndex((_, day) => outcome(tier, day) === 'met');
      if (index < 0) return undefined;
      const from = at(peaks, index);
      const period = { from: addDays(start, from), to: addDays(start, index) };
      const before = money(at(carried, from));
      const after = money(Math.max(0, at(highest, index)));
      const heldFrom = trailingDays(period.to, HELD_DAYS).from;
      return {
        period,
        figures: [
          { label: 'debtBefore', amount: before, day: period.from },
          { label: 'debtAfter', amount: after, day: heldFrom },
        ],
        rows: within(history.transactions, period).filter(
          (row) => cardIds.includes(row.accountId) && row.amount < 0,
        ),
      };
    },
    standing(tier) {
      if (Number.isNaN(owed)) return unknown.standing(tier);
      const limit = limitFor(tier, today);
      const most = at(highest, today) || owed;
      const amount = money(limit);
      const have = Math.floor(100 - (100 * most) / at(carried, peak));
      const hold = holdOf(outcome(tier, today, 0));
      if (owed > limit) return { have, next: { kind: 'payDown', amount } };
      let days = 0;
      while (at(cardDebt, today - days) <= limit) days++;
      const day = addDays(facts.asOf, Math.max(0, HELD_DAYS - days));
      const decidedOn = addDays(day, SETTLING_DAYS);
      return {
        have,
        hold,
        next: { kind: 'stayBelow', amount, day },
        decidedOn,
      };
    },
  };
}
