import { someDayOn } from '@finance-habit/core/calendar';
import type {
  FactsOf,
  GoalCard,
  GoalRuleName,
  Subject,
} from '@finance-habit/core/insights';
import { wholeUnits, type Money } from '@finance-habit/core/money';
import type { CardText } from './en/signals';
import type { Wording } from './wording';

export type NamedGoal = NonNullable<GoalCard['goal']>;

/** One language's wording of every goal card. */
export type CardWriters = {
  [Name in GoalRuleName]: (
    facts: FactsOf<Name>,
    goal: NamedGoal,
    say: Wording,
  ) => CardText;
};

const NO_GOAL: NamedGoal = { id: '', name: '', type: 'reduce' };

export function wordCard<Name extends GoalRuleName>(
  writers: CardWriters,
  facts: FactsOf<Name> & { rule: Name },
  goal: NamedGoal | null,
  say: Wording,
): CardText {
  return writers[facts.rule](facts as never, goal ?? NO_GOAL, say);
}

/** A card keeps the currency that it was made in, and never rounds an amount to nothing. */
export function inCurrency(wording: Wording, currency: string): Wording {
  const isSmall = (amount: Money): boolean =>
    amount !== 0 && Math.abs(amount) < wholeUnits(1, currency);
  return {
    ...wording,
    money: (amount) => wording.money(amount, currency),
    roundedMoney: (amount) =>
      (isSmall(amount) ? wording.money : wording.roundedMoney)(
        amount,
        currency,
      ),
  };
}

export function subjectName(
  { category, merchant }: Subject,
  say: Wording,
): string {
  return merchant?.name ?? say.category(category);
}

/** One goes to a café or a supermarket, but not to an online shop. */
export function isVisited({ category, merchant }: Subject): boolean {
  return (
    merchant !== null &&
    ['dining', 'coffee', 'groceries', 'personal_care'].includes(category)
  );
}

/** Monday is 0. */
export function weekdayName(weekday: number, say: Wording): string {
  return say.weekday(someDayOn(weekday));
}
