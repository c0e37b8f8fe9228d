import {
  addDays,
  daysBetween,
  monthOf,
  type Day,
} from '@finance-habit/core/calendar';
import {
  newestIdOf,
  questionsOf,
  stakeOf,
  STAKES,
  type GoalMargin,
  type Question,
} from '@finance-habit/core/checkUp';
import {
  gapOf,
  REDUCE_WINDOW_DAYS,
  type Standing,
} from '@finance-habit/core/goals';
import { checkUp, NOT_DUE, openQuestion } from '../../db/collections/checkUp';
import { compassMonths } from '../../db/collections/compass';
import { links } from '../../db/collections/links';
import type { Member } from '../../db/member';
import type { Derivation } from '../derivation';
import { goalStandings } from './goals';

/** A member who only uses the API never sees the check-up, and must not wait for ever. */
const DUE_FOR_DAYS = 7;

export function deriveCheckUp(derivation: Derivation): void {
  const { draft, history, today } = derivation;
  const stored = draft.view(checkUp);
  const wasReal = hasRealLink(draft.saved);
  if (!hasRealLink(draft)) {
    if (wasReal) draft.set(checkUp, null);
    return draft.set(openQuestion, null);
  }
  if (!stored && !wasReal) draft.set(checkUp, { ...NOT_DUE, dueSince: today });
  if (stored?.dueSince && daysBetween(stored.dueSince, today) > DUE_FOR_DAYS) {
    draft.set(checkUp, { ...stored, dueSince: null });
  }

  const margins = goalStandings(derivation).flatMap((standing) =>
    marginOf(standing, history.asOf ?? today),
  );
  const latest = draft.get(compassMonths, monthOf(history.asOf ?? today));
  const forecast = latest?.snapshots.at(-1)?.forecast ?? null;
  const pressing = openQuestions(draft).flatMap((question) => {
    const isPassed = stored?.passedIds.includes(newestIdOf(question));
    const stake = !isPassed && stakeOf(question, history, forecast, margins);
    const transactionIds = question.rows.map(({ id }) => id);
    return stake ? { key: question.key, stake, transactionIds } : [];
  });
  pressing.sort((a, b) => STAKES.indexOf(a.stake) - STAKES.indexOf(b.stake));
  draft.set(openQuestion, pressing[0] ?? null);
}

/** A sample's payees are nobody's, so there is nothing to ask about them. */
function hasRealLink(member: Member): boolean {
  return member.all(links).some(({ source }) => source !== 'sandbox');
}

/** Those worth asking unprompted, in the order asked. */
export function openQuestions(member: Member): Question[] {
  const { asOf, currency } = member.history;
  if (!asOf) return [];
  const ownName = member.profile.displayName;
  return questionsOf(member.ledger, { currency, asOf, ownName });
}

function marginOf(standing: Standing, asOf: Day): GoalMargin[] {
  const { goal, status } = standing;
  if (status !== 'onPace' && status !== 'behind') return [];
  const since = goal.category
    ? addDays(asOf, 1 - REDUCE_WINDOW_DAYS)
    : goal.startDate;
  return [{ since, gap: gapOf(standing), category: goal.category }];
}
