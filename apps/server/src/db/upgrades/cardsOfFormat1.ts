import {
  addDays,
  monthToDate,
  trailingDays,
  type Day,
} from '@finance-habit/core/calendar';
import type { GoalTarget } from '@finance-habit/core/goals';
import type { Habit } from '@finance-habit/core/habits';
import {
  categorySubject,
  type Card,
  type CardAction,
  type Facts,
  type FactsOf,
  type FollowUp,
  type Step,
  type Subject,
} from '@finance-habit/core/insights';
import type { Category } from '@finance-habit/core/ledger';
import { money, ZERO, type Money } from '@finance-habit/core/money';

export type OldAction =
  | {
      type: 'habit';
      subject: Subject;
      limitType: 'count' | 'amount';
      limit: number;
    }
  | {
      type: 'reminder';
      purpose: string;
      due: Day;
      amount: Money;
      merchantName: string | null;
    }
  | Exclude<CardAction, { type: 'steps' }>;

/** Only the fields that are carried over. The rules that are not named here have been retired. */
type OldFacts =
  | FactsOf<'summary' | 'unusualCharge'>
  | {
      rule: 'categoryRise';
      category: Category;
      through: Day;
      spent: Money;
      usual: Money;
      purchases: number;
    }
  | {
      rule: 'driftingMerchant' | 'weeklyWatch';
      merchantName: string;
      recent: Money;
      priorAverage: Money;
    }
  | { rule: 'weeklyWin'; category: Category; recent: Money; average: Money }
  | {
      rule: 'weeklyMove';
      category: Category;
      average: Money;
      monthlySaving: Money;
    }
  | { rule: 'priceRise'; subject: Subject; before: Money; after: Money }
  | {
      rule: 'freedMoney';
      subject: Subject;
      lastCharged: Day;
      effect: { amount: Money };
    }
  | {
      rule: 'windfall';
      payer: string;
      deposit: Money;
      effect: { amount: Money };
    }
  | {
      rule: 'reduceRunway';
      category: Category;
      spent: Money;
      target: Money;
      daysLeft: number;
    }
  | { rule: 'reached'; type: 'save'; target: Money; daysEarly: number }
  | {
      rule: 'reached';
      type: 'reduce';
      category: Category;
      month: string;
      amount: Money;
      target: Money;
    }
  | {
      rule: 'suggestion';
      lever: { subject: Subject };
      baseline: Money;
      target: Money;
    }
  | {
      rule: 'followUp';
      subject: Subject | null;
      followUp: Omit<FollowUp, 'from'>;
    }
  | ({ rule: 'retired'; effect?: { amount: Money } } & Partial<
      Record<'gap' | 'amount' | 'needed' | 'target' | 'rise', Money>
    >);

/** A goal card, or a daily or weekly one, which had no goal, action or answers and only a key for its subject. */
export interface OldCard
  extends
    Pick<
      Card,
      | 'id'
      | 'date'
      | 'createdAt'
      | 'period'
      | 'kind'
      | 'state'
      | 'evidence'
      | 'asOf'
      | 'accountIds'
    >,
    Partial<
      Pick<
        Card,
        | 'goal'
        | 'currency'
        | 'topic'
        | 'whatIf'
        | 'expired'
        | 'dismissal'
        | 'teaches'
      >
    > {
  facts: OldFacts;
  occasion?: string | null;
  subject: Subject | string | null;
  action?: OldAction | null;
  acceptance?: {
    on: Day;
    recordId?: string;
    habitBefore?: Habit;
    targetBefore?: GoalTarget;
    wasSought?: boolean;
  } | null;
}

export function factsOf({
  facts,
  asOf,
  subject: about,
  evidence,
}: OldCard): Facts {
  const range = trailingDays(asOf, 30);
  const purchases = evidence.length;
  switch (facts.rule) {
    case 'summary':
    case 'unusualCharge':
      return facts;
    case 'categoryRise':
      return {
        ...facts,
        subject: categorySubject(facts.category),
        range: monthToDate(facts.through),
      };
    case 'driftingMerchant':
    case 'weeklyWatch': {
      const subject: Subject = {
        category: 'other',
        merchant: { key: String(about), name: facts.merchantName },
      };
      return {
        rule: facts.rule,
        subject,
        range,
        spent: facts.recent,
        usual: facts.priorAverage,
        purchases,
      };
    }
    case 'weeklyWin':
      return {
        rule: facts.rule,
        subject: categorySubject(facts.category),
        range,
        spent: facts.recent,
        usual: facts.average,
        purchases,
      };
    case 'weeklyMove': {
      const step: Step = {
        kind: 'cap',
        subject: categorySubject(facts.category),
        usual: facts.average,
        monthly: facts.monthlySaving,
      };
      return { rule: facts.rule, step, range: trailingDays(asOf, 180) };
    }
    case 'priceRise': {
      const { subject, before, after } = facts;
      return {
        rule: 'billChange',
        change: 'rose',
        subject,
        since: asOf,
        before,
        after,
        replaces: null,
      };
    }
    case 'freedMoney': {
      const { subject, lastCharged: since, effect } = facts;
      return {
        rule: 'billChange',
        change: 'ended',
        subject,
        since,
        before: effect.amount,
        after: ZERO,
        replaces: null,
      };
    }
    case 'windfall':
      return {
        rule: facts.rule,
        payer: facts.payer,
        date: asOf,
        deposit: facts.deposit,
        toSave: facts.effect.amount,
      };
    case 'reduceRunway':
      return { ...facts, through: asOf };
    case 'reached':
      return facts.type === 'save'
        ? { ...facts, on: asOf, putAway: facts.target }
        : {
            rule: 'monthResult',
            category: facts.category,
            month: facts.month,
            spent: facts.amount,
            target: facts.target,
            previous: null,
            run: 1,
            main: null,
            spentLess: ZERO,
          };
    case 'suggestion':
      return {
        rule: facts.rule,
        category: facts.lever.subject.category,
        baseline: facts.baseline,
        target: facts.target,
      };
    case 'followUp': {
      const { subject, followUp } = facts;
      const isTransfer =
        followUp.result === 'moved' || followUp.result === 'notMoved';
      if (!subject && !isTransfer)
        return {
          rule: 'retired',
          was: facts.rule,
          subject,
          amount: followUp.amount,
        };
      const step: Step = {
        kind: isTransfer ? 'transfer' : 'cap',
        subject,
        usual: followUp.expected,
        monthly: ZERO,
      };
      return {
        rule: facts.rule,
        step,
        followUp: { ...followUp, from: addDays(followUp.date, -28) },
      };
    }
    default: {
      const amount =
        facts.effect?.amount ??
        facts.gap ??
        facts.rise ??
        facts.needed ??
        facts.target ??
        facts.amount ??
        0;
      return {
        rule: 'retired',
        was: facts.rule,
        subject: typeof about === 'string' ? null : about,
        amount: money(amount),
      };
    }
  }
}
