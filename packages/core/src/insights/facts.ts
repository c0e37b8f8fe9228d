import type { Day, Month } from '../calendar';
import type { MonthTotal } from '../goals';
import type { Category } from '../ledger';
import type { Money } from '../money';
import type { FollowUp } from './followUp';
import type { Subject } from './subject';

/** What a change is worth to a goal. `days` is null when only money can honestly be given. */
export interface Effect {
  amount: Money;
  days: number | null;
}

/** A lower level of spending, and what keeping to it would give each month. */
export interface Lever {
  subject: Subject;
  now: MonthTotal;
  /** Without a month, it is a tenth off `now`: no recent month was lower than that. */
  managed: { month: Month | null; amount: Money };
  effect: Effect;
}

/** Each rule's figures. `effect.amount` is monthly, except for a single transfer or deposit. */
export interface FactsByRule {
  realityCheck:
    | {
        type: 'save';
        needed: Money;
        usual: Money;
        best: Money;
        months: number;
        sharesLeftOver: boolean;
      }
    | {
        type: 'reduce';
        category: Category;
        target: Money;
        usual: Money;
        best: Money;
        months: number;
      };
  slipping: { gap: Money; amount: Money } & (
    | {
        type: 'save';
        /** Null when catching up by the deadline is out of reach. */
        weeklyNeed: Money | null;
        plannedWeekly: Money;
        /** What each week must give under the later date, when that is what the card offers. */
        laterWeekly: Money | null;
        /** One payment that explains most of the gap. */
        cause: { name: string; amount: Money } | null;
        lever: Lever | null;
      }
    | { type: 'reduce'; category: Category; weeklyCut: Money }
  );
  ahead: { amount: Money; monthlyRate: Money; arrival: Day; daysEarly: number };
  bestLever: Lever;
  moreVisits: {
    subject: Subject;
    visits: number;
    usualVisits: number;
    backTo: number;
    effect: Effect;
  };
  biggerTickets: {
    subject: Subject;
    before: Money;
    after: Money;
    visits: number;
    effect: Effect;
  };
  costlyDay: {
    subject: Subject;
    weekday: number;
    spent: Money;
    percent: number;
    weeks: number;
    effect: Effect;
  };
  paydaySurge: {
    category: Category | null;
    daily: Money;
    usualDaily: Money;
    effect: Effect;
  };
  roomToSave: { smallestSurplus: Money; effect: Effect };
  missedContribution: { expectedOn: Day; effect: Effect };
  priceRise: {
    subject: Subject;
    before: Money;
    after: Money;
    costByDeadline: Money;
  };
  freedMoney: { subject: Subject; lastCharged: Day; effect: Effect };
  windfall: { payer: string; deposit: Money; excess: Money; effect: Effect };
  reduceRunway: {
    category: Category;
    month: Month;
    spent: Money;
    target: Money;
    daysLeft: number;
    leftPerWeek: Money;
  };
  substitution: {
    category: Category;
    drop: Money;
    subject: Subject;
    rise: Money;
    /** What is left of the drop. Null when that is too little to mention. */
    net: Money | null;
  };
  reached: { amount: Money; target: Money } & (
    | { type: 'save'; daysEarly: number }
    | { type: 'reduce'; category: Category; month: Month; baseline: Money }
  );
  suggestion: { lever: Lever; baseline: Money; target: Money };
  followUp: { subject: Subject | null; followUp: FollowUp };
}

export type GoalRuleName = keyof FactsByRule;

export type FactsOf<Name extends GoalRuleName> = {
  [Each in Name]: { rule: Each } & FactsByRule[Each];
}[Name];

export type GoalFacts = FactsOf<GoalRuleName>;
