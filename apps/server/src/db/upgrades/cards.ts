import { DAYS_PER_MONTH } from '@finance-habit/core/calendar';
import {
  BLOCK_DAYS,
  stepId,
  subjectKey,
  type Card,
  type CardAction,
  type Facts,
  type Step,
} from '@finance-habit/core/insights';
import { mean, roundMoney, ZERO, type Money } from '@finance-habit/core/money';
import { collection } from '../collection';
import {
  commitments,
  insights,
  lessons,
  reminders,
} from '../collections/insights';
import { notices } from '../collections/notices';
import type { Draft } from '../draft';
import { factsOf, type OldCard } from './cardsOfFormat1';

interface OldCommitment {
  id: string;
  watch:
    { type: 'spending'; blocks: Money[] } | { type: 'transfer'; usual: Money };
}

/** Format 1 had two kinds of card, and stored what is now derived from the cards. All keep their ids. */
export function upgradeCards(draft: Draft): void {
  const watches = new Map(
    draft
      .all(collection<OldCommitment>('commitments'))
      .map(({ id, watch }) => [id, watch]),
  );
  for (const old of draft.all(collection<OldCard>('insights')))
    draft.put(insights, cardOf(old, watches.get(old.id), draft.currency));
  for (const derived of [commitments, reminders, lessons])
    draft.replaceAll<{ id: string }>(derived, []);
  const isReworded = (about: string): boolean =>
    ['unusual', 'advice', 'reminder', 'weekly', 'bill', 'compass'].includes(
      about,
    );
  for (const { id, facts } of draft.all(notices))
    if (isReworded(facts.about)) draft.remove(notices, id);
}

function cardOf(
  old: OldCard,
  watch: OldCommitment['watch'] | undefined,
  currency: string,
): Card {
  const {
    id,
    date,
    createdAt,
    period,
    kind,
    state,
    evidence,
    asOf,
    accountIds,
    acceptance,
  } = old;
  const facts = factsOf(old);
  const action = actionOf(old, watch);
  const ownSubject =
    'subject' in facts
      ? facts.subject
      : 'step' in facts
        ? facts.step.subject
        : null;
  const subject = typeof old.subject === 'string' ? ownSubject : old.subject;
  const { recordId = null, habitBefore, targetBefore } = acceptance ?? {};
  return {
    ...{
      id,
      date,
      createdAt,
      period,
      kind,
      state,
      evidence,
      asOf,
      accountIds,
      facts,
      subject,
      action,
    },
    ...memoryOf(old, facts),
    goal: old.goal ?? null,
    effects: [],
    largest: [],
    before: null,
    currency: old.currency ?? currency,
    whatIf: old.whatIf ?? null,
    expired: old.expired ?? false,
    dismissal:
      old.dismissal ??
      (state === 'dismissed' && kind !== 'goal'
        ? { on: date, reason: null }
        : null),
    acceptance: acceptance
      ? {
          on: acceptance.on,
          state: 'settled',
          takings:
            action?.type === 'steps'
              ? [{ habitId: recordId, habitBefore, endedOn: null }]
              : [],
          targetBefore,
        }
      : null,
    isFinal: true,
    teaches: old.teaches ?? true,
  };
}

/** Under the topics of today's rules, so that what was said or dismissed is not said again. */
function memoryOf(
  old: OldCard,
  facts: Facts,
): Pick<Card, 'topic' | 'occasion' | 'level'> {
  const said = (
    topic: string,
    occasion: string = old.asOf,
    level: Money | null = null,
  ): ReturnType<typeof memoryOf> => ({ topic, occasion, level });
  switch (facts.rule) {
    case 'summary':
      return said('summary', '');
    case 'unusualCharge':
      return said('unusualCharge', String(old.subject));
    case 'categoryRise':
    case 'driftingMerchant':
    case 'weeklyWatch':
    case 'weeklyWin':
      return said(
        `${facts.rule === 'weeklyWin' ? 'less' : 'more'} ${subjectKey(facts.subject)}`,
        old.asOf,
        facts.spent,
      );
    case 'weeklyMove':
      return said(`move ${subjectKey(facts.step.subject)}`);
    case 'reached':
      return said(`reached ${old.goal?.id}`, String(facts.target));
    case 'monthResult':
      return said(`month ${old.goal?.id}`, facts.month);
    case 'followUp':
      return said(`followUp ${stepId(facts.step)}`);
    default:
      return said(
        facts.rule === 'suggestion' ? facts.rule : (old.topic ?? old.id),
      );
  }
}

function actionOf(
  { action, subject, facts }: OldCard,
  watch: OldCommitment['watch'] | undefined,
): CardAction | null {
  if (action?.type !== 'habit' && action?.type !== 'reminder')
    return action ?? null;
  const monthly = (perBlock: number): Money =>
    roundMoney((perBlock * DAYS_PER_MONTH) / BLOCK_DAYS);
  const usual = !watch
    ? ZERO
    : monthly(watch.type === 'spending' ? mean(watch.blocks) : watch.usual);
  const bill =
    facts.rule === 'priceRise' && typeof subject !== 'string' ? subject : null;
  const step: Step =
    action.type === 'habit'
      ? {
          kind: 'cap',
          subject: action.subject,
          usual,
          monthly: ZERO,
          habit: { limitType: action.limitType, limit: action.limit },
        }
      : action.purpose === 'transfer'
        ? {
            kind: 'transfer',
            subject: null,
            usual,
            monthly: action.amount,
            due: action.due,
          }
        : {
            kind: 'review',
            subject: bill,
            usual: bill ? action.amount : ZERO,
            monthly: ZERO,
            due: action.due,
          };
  return { type: 'steps', steps: [step] };
}
