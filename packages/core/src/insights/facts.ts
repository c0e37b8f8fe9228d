import type { Day, DayRange, Month } from '../calendar';
import type { UnusualReason } from '../analysis';
import type { Category } from '../ledger';
import type { Money } from '../money';
import type { FollowUp } from './plan/followUp';
import type { PlanFigures } from './plan/plan';
import type { Step } from './plan/step';
import type { Subject } from './subject';

export interface Payment {
  name: string;
  amount: Money;
}

/** A subject's latest 30 days beside its usual month. */
export interface Trend {
  subject: Subject;
  range: DayRange;
  spent: Money;
  usual: Money;
  purchases: number;
}

/** Each rule's figures. Amounts of pay, bills and savings are for a month unless a range says otherwise. */
export interface FactsByRule {
  summary: {
    count: number;
    from: Day;
    to: Day;
    /** In the 30 days to `to`, as is `largest`. */
    spent: Money;
    largest: { category: Category; spent: Money } | null;
    /** Spending without a category, when it is enough to be worth sorting. */
    unsorted?: Money;
  };
  unusualCharge: {
    reason: UnusualReason;
    merchantName: string;
    date: Day;
    amount: Money;
    usual: Money;
    /** Of a usual month. */
    percent?: number;
  };
  categoryRise: Trend;
  driftingMerchant: Trend;
  weeklyWatch: Trend;
  weeklyWin: Trend;
  /** `was` is the usual month when it was last suggested. */
  weeklyMove: { step: Step; range: DayRange; was?: Money };
  payChange: {
    change: 'rose' | 'fell' | 'stopped' | 'newPayer';
    payer: string;
    /** The first pay that was different, or the day that pay was due. */
    since: Day;
    before: Money;
    after: Money;
    /** After a rise or a fall: what one pay is now. */
    each?: Money;
  };
  billChange: {
    change: 'rose' | 'fell' | 'began' | 'ended';
    subject: Subject;
    /** The first charge that was different, or the last one of all. */
    since: Day;
    before: Money;
    after: Money;
    /** The bill that it took over from. */
    replaces: string | null;
  };
  /** Three full months beside the six before them. */
  newNormal: { subject: Subject; range: DayRange; before: Money; after: Money };
  /** All monthly bills beside a year ago, with those that changed most. */
  billsYear: {
    on: Day;
    count: number;
    before: Money;
    after: Money;
    movers: { category: Category; amount: Money }[];
  };
  trip: { range: DayRange; spent: Money; fees: Money; largest: Payment };
  windfall: { payer: string; date: Day; deposit: Money; toSave: Money };
  missedContribution: { name: string; due: Day; amount: Money };
  plan: PlanFigures & { steps: Step[] };
  slipping: {
    on: Day;
    amount: Money;
    gap: Money;
    need: Money;
    planned: Money;
    /** One payment that explains most of the gap. */
    cause: Payment | null;
  };
  ahead: {
    on: Day;
    amount: Money;
    lead: Money;
    need: Money;
    news: 'back' | 'ahead' | 'steady';
  };
  monthResult: {
    category: Category;
    month: Month;
    spent: Money;
    target: Money;
    /** The month before, and how many running have ended as this one did. */
    previous: Money | null;
    run: number;
    /** The merchant that took the most. */
    main: (Payment & { purchases: number }) | null;
    /** Against the goal's baseline, over all its full months. */
    spentLess: Money;
  };
  reduceRunway: {
    category: Category;
    through: Day;
    spent: Money;
    target: Money;
    daysLeft: number;
  };
  reached: { on: Day; target: Money } & (
    | { type: 'save'; putAway: Money; daysEarly: number }
    | { type: 'reduce'; category: Category; spent: Money; baseline: Money }
  );
  followUp: { step: Step; followUp: FollowUp };
  suggestion: { category: Category; baseline: Money; target: Money };
  /** A plan's step, answered on the goal's screen. */
  step: { step: Step };
  /** From a rule that has been retired: its name, and the amount that it led with. */
  retired: { was: string; subject: Subject | null; amount: Money };
}

export type RuleName = keyof FactsByRule;

export type FactsOf<Name extends RuleName> = {
  [Each in Name]: { rule: Each } & FactsByRule[Each];
}[Name];

export type Facts = FactsOf<RuleName>;
