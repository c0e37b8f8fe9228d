import { addDays, daysBetween, type Day } from '../../calendar';
import { buildHistory, groupBy, within, type Transaction } from '../../ledger';
import {
  findSeries,
  SLACK_DAYS,
  wasReplaced,
  type Series,
} from '../../recurring';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { inapplicable } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf, type Outcome } from '../outcome';

const MIN_CHARGES = 3;
/** Enough to tell a merchant's rhythm, and it keeps a long run of silences linear. */
const CHARGES_READ = 12;
/** A gap this many times the one before may hold two missed charges. */
const SILENT_GAPS = 1.5;
/** Two weekly charges cannot be missed in less. */
const LEAST_SILENCE_DAYS = 12;

interface Lapse {
  series: Series;
  last: Transaction;
  lapsedOn: Day;
}

/** Each subscription as it stood when its merchant fell silent, whether or not it came back later. */
function subscriptionsAtSilences({ history, allMonths }: Facts): Series[] {
  const charges = allMonths.flatMap((month) => month.subscriptions);
  return [...groupBy(charges, (row) => row.merchantKey).values()].flatMap(
    (own) =>
      own.flatMap((charge, index) => {
        if (index + 1 < MIN_CHARGES) return [];
        const before = daysBetween(own[index - 1]?.date ?? '', charge.date);
        const next = own[index + 1]?.date;
        const least = Math.max(LEAST_SILENCE_DAYS, SILENT_GAPS * before);
        if (next && daysBetween(charge.date, next) <= least) return [];
        const soFar = own.slice(
          Math.max(0, index + 1 - CHARGES_READ),
          index + 1,
        );
        return findSeries(
          buildHistory(history.accounts, soFar, history.currency),
        ).filter(
          ({ charges: run, lapsedOn }) =>
            run.includes(charge) && (!next || (lapsedOn && lapsedOn < next)),
        );
      }),
  );
}

function outcomeOf(facts: Facts, { series, last, lapsedOn }: Lapse): Outcome {
  const flaw = facts.flawIn({ from: last.date, to: lapsedOn });
  if (flaw) return flaw;
  const from = addDays(last.date, -2 * series.cadence.days);
  const { accounts, transactions, currency } = facts.history;
  const rows = within(transactions, { from, to: lapsedOn });
  const history = buildHistory(accounts, rows, currency);
  const since = within(history.spending, {
    from: addDays(last.date, 1),
    to: lapsedOn,
  });
  // An account that has gone quiet says nothing about one subscription.
  if (!since.some((row) => row.accountId === last.accountId)) return 'quiet';
  const known = within(history.spending, { from, to: last.date });
  const isRenamed = since.some(
    (row) =>
      row.amount === last.amount &&
      series.missed.some(
        (due) => Math.abs(daysBetween(due, row.date)) <= SLACK_DAYS,
      ) &&
      !known.some(({ merchantKey }) => merchantKey === row.merchantKey),
  );
  return isRenamed || wasReplaced(series, history) ? 'missed' : 'met';
}

export function trimmed(facts: Facts): Judge {
  const subscriptions = subscriptionsAtSilences(facts);
  const lapses = subscriptions
    .flatMap((series): Lapse[] => {
      const { lapsedOn, charges } = series;
      const last = charges[charges.length - 1];
      return lapsedOn && last ? [{ series, last, lapsedOn }] : [];
    })
    .sort((a, b) => daysBetween(b.lapsedOn, a.lapsedOn));
  return {
    earning() {
      const lapse = lapses.find((one) => outcomeOf(facts, one) === 'met');
      if (!lapse) return undefined;
      const { series, last, lapsedOn } = lapse;
      return {
        period: { from: last.date, to: lapsedOn },
        figures: [
          { label: 'monthlyPrice', amount: series.monthlyAmount },
          ...series.missed.map((day) => ({
            label: 'missedCharge' as const,
            day,
          })),
        ],
        rows: series.charges,
      };
    },
    standing(tier) {
      const ending = subscriptions.find(
        ({ missed, lapsedOn }) =>
          missed.length > 0 && (!lapsedOn || lapsedOn > facts.settledThrough),
      );
      const [, second] = ending?.missed ?? [];
      const day = second ?? ending?.nextDates[0];
      if (ending && day) {
        return {
          have: 0,
          share: 0.5,
          next: { kind: 'oneMoreMiss', name: ending.merchantName, day },
          decidedOn: addDays(day, SLACK_DAYS + SETTLING_DAYS),
        };
      }
      if (subscriptions.every(({ lapsedOn }) => lapsedOn !== null)) {
        return inapplicable('noSubscriptions').standing(tier);
      }
      const latest = lapses[lapses.length - 1];
      return {
        have: 0,
        next: { kind: 'cancelOne' },
        hold: latest && holdOf(outcomeOf(facts, latest)),
      };
    },
  };
}
