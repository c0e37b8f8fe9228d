import { DAYS_PER_MONTH, daysBetween } from '../../calendar';
import {
  daysLeft,
  durationOf,
  goalDayOn,
  type GoalDay,
  type Standing,
} from '../../goals';
import { changesWealth, within } from '../../ledger';
import { money, roundMoney, type Money } from '../../money';
import {
  largestFirst,
  paymentOf,
  QUIET_WORTH,
  type Finding,
  type Rule,
} from '../finding';
import { offerOf } from '../plan/plan';
import { plansOf } from '../plan/plans';
import { lastSaid, openGoals, type Scene } from '../scene';
import { savingEvidence } from './plan';

/** In months of the goal's planned saving. Less is the ordinary wobble of one month. */
const BEHIND_MONTHS = 0.75;
const AHEAD_MONTHS = 2;
const BACK_MONTHS = 0.25;
/** So that one good or bad month never has the last word. */
const REST_DAYS = 56;
const CHECK_IN_DAYS = 90;

interface Pace {
  standing: Standing;
  at: GoalDay;
  /** A month's saving as first planned, and from here. */
  planned: Money;
  need: Money;
  lastRule: string | undefined;
  common: Pick<Finding, 'topic' | 'occasion' | 'goal'>;
}

function paces(scene: Scene): Pace[] {
  return openGoals(scene, 'save').flatMap((standing) => {
    const { goal, timeline } = standing;
    const at = goalDayOn(timeline, scene.day);
    const planCard = lastSaid(scene, `plan ${goal.id}`);
    const isSettled =
      !planCard || daysBetween(planCard.date, scene.today) >= REST_DAYS / 2;
    if (!at || at.onPace === null || !isSettled) return [];
    const topic = `pace ${goal.id}`;
    const months = Math.max(1, daysLeft(goal, scene.day) / DAYS_PER_MONTH);
    return {
      standing,
      at,
      planned: roundMoney(
        (goal.targetAmount * DAYS_PER_MONTH) / durationOf(goal),
      ),
      need:
        at === timeline.at(-1)
          ? standing.monthlyNeed
          : roundMoney((at.target - at.amount) / months),
      lastRule: lastSaid(scene, topic)?.facts.rule,
      common: { topic, occasion: String(at.needed), goal },
    };
  });
}

/** A save goal has fallen clearly behind, or twice as far as it was said to be. */
export const slipping: Rule = {
  kind: 'goal',
  restDays: REST_DAYS,
  find: (scene) =>
    paces(scene).flatMap(
      ({ standing: { goal }, at, planned, need, lastRule, common }) => {
        const gap = money(at.needed - at.amount);
        const last = lastSaid(scene, common.topic)?.facts;
        const told = last?.rule === 'slipping' ? last.gap : 0;
        if (gap < Math.max(planned * BEHIND_MONTHS, 2 * told)) return [];
        const since = {
          from: lastSaid(scene, common.topic)?.asOf ?? goal.startDate,
          to: scene.day,
        };
        const paid =
          goal.method === 'leftOver'
            ? within(scene.history.transactions, since).filter(changesWealth)
            : [];
        const [largest] = largestFirst(paid);
        const isCause =
          !!largest &&
          2 * largest.amount >= gap - told &&
          paid.every(
            (row) => row === largest || row.merchantKey !== largest.merchantKey,
          );
        const cause = isCause ? paymentOf(largest) : null;
        return {
          ...common,
          facts: {
            rule: 'slipping',
            on: at.date,
            amount: at.amount,
            gap,
            need,
            planned,
            cause,
          },
          worth: 0.8,
          rows: [
            ...savingEvidence(scene, goal),
            ...(cause && largest ? [largest] : []),
          ],
          action: offerOf(plansOf(scene).get(goal.id)),
        };
      },
    ),
};

/** It has caught up again, is well ahead for the first time, or has kept its pace through a quarter without a word. */
export const ahead: Rule = {
  kind: 'goal',
  restDays: REST_DAYS,
  find: (scene) =>
    paces(scene).flatMap(
      ({ standing: { goal }, at, planned, need, lastRule, common }) => {
        const lead = money(at.amount - at.needed);
        const own = scene.cards.filter(
          (card) => card.kind === 'goal' && card.goal?.id === goal.id,
        );
        const wasAhead = own.some(
          ({ facts }) => facts.rule === 'ahead' && facts.news === 'ahead',
        );
        const isDue =
          daysBetween(own.at(-1)?.date ?? goal.startDate, scene.today) >=
          CHECK_IN_DAYS;
        const isBack = lastRule === 'slipping';
        const isAhead = !wasAhead && lead >= planned * AHEAD_MONTHS;
        if (
          isBack
            ? lead < planned * BACK_MONTHS
            : !isAhead && (lead < 0 || !isDue)
        )
          return [];
        const news = isBack ? 'back' : isAhead ? 'ahead' : 'steady';
        return {
          ...common,
          facts: {
            rule: 'ahead',
            news,
            on: at.date,
            amount: at.amount,
            lead,
            need,
          },
          worth: news === 'steady' ? QUIET_WORTH : 0.7,
          rows: savingEvidence(scene, goal),
        };
      },
    ),
};
