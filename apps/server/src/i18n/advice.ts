import type {
  Effect,
  FactsOf,
  RuleName,
  Subject,
} from '@finance-habit/core/insights';
import { wholeUnits, type Money } from '@finance-habit/core/money';
import type { Told } from '../db/collections/notices';
import type { Wording } from './wording';

export interface CardText {
  title: string;
  body: string;
}

/** The title and `notice` hold no amount, because a lock screen shows them. */
export interface CardWords extends CardText {
  notice: string;
}

/** What a card's words may draw on, beside its facts. */
export interface Voice extends Wording {
  /** The goal's name. Empty without one. */
  goal: string;
  effects: readonly Effect[];
}

/** One language's wording of these rules' cards. */
export type CardWriters<Names extends RuleName> = {
  [Name in Names]: (facts: FactsOf<Name>, say: Voice) => CardWords;
};

export function wordCard(
  { facts, goal, effects, currency }: Told,
  wording: Wording,
): CardWords {
  const say = {
    ...inCurrency(wording, currency),
    goal: goal?.name ?? '',
    effects,
  };
  return wording.texts.insights.cards[facts.rule](facts as never, say);
}

/** Sentences, less the empty ones. */
export function prose(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function listOf(
  items: readonly string[],
  { language }: Wording,
): string {
  return new Intl.ListFormat(language === 'en' ? 'en-GB' : language).format(
    items,
  );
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
