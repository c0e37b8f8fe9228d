import type { GoalReport, InMinorUnits } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import {
  goalChart,
  isOpen,
  progressSources,
  standingsOf,
  type Standing,
} from '@finance-habit/core/goals';
import {
  essentialsOf,
  insightId,
  settingOf,
  subjectKey,
  topLevers,
  type FoundLever,
  type GoalCard,
  type Scene,
} from '@finance-habit/core/insights';
import { isFresh } from '@finance-habit/core/ledger';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import { commitments, goalCards } from '../../db/collections/insights';
import type { Member } from '../../db/member';
import { found } from '../../http/refusal';
import type { Wording } from '../../i18n';
import { inCurrency, subjectName } from '../../i18n/advice';

type Report = InMinorUnits<GoalReport>;

/** `scene` is null while the goal cannot be advised on. */
export function situationOf(
  member: Member,
  goalId: string,
  today: Day,
): { standing: Standing; scene: Scene | null } {
  const { history } = member;
  const standings = standingsOf(member.all(goals), history, today);
  const standing = found(standings.find(({ goal }) => goal.id === goalId));
  const essentials = essentialsOf(goalCards(member));
  const setting = settingOf({
    history,
    today,
    standings,
    habits: member.all(habits),
    essentials,
  });
  const isAdvisable =
    setting && isOpen(standing) && isFresh(history.asOf, today);
  return { standing, scene: isAdvisable ? { ...setting, standing } : null };
}

export function leverId({ subject }: FoundLever): string {
  return insightId(subjectKey(subject));
}

export function goalReport(
  member: Member,
  goalId: string,
  today: Day,
  wording: Wording,
): Report {
  const { history } = member;
  const { standing, scene } = situationOf(member, goalId, today);
  const words = wording.texts.insights;
  return {
    currency: standing.goal.currency,
    chart: goalChart(standing),
    sources: progressSources(standing, history),
    levers: (scene ? topLevers(scene) : []).map((lever) => ({
      id: leverId(lever),
      category: lever.subject.category,
      name: subjectName(lever.subject, wording),
      body: words.lever(lever, wording),
      monthly: lever.effect.amount,
      daysGained: lever.effect.days,
      actionLabel: words.offer(lever.action, wording),
      evidence: lever.evidence.map(({ id }) => id),
    })),
    advice: goalCards(member)
      .filter((card) => card.goal?.id === goalId)
      .flatMap((card) => pastAdvice(card, member, wording))
      .sort((a, b) => b.acceptedOn.localeCompare(a.acceptedOn)),
  };
}

function pastAdvice(
  card: GoalCard,
  member: Member,
  mainWording: Wording,
): Report['advice'] {
  const { action, acceptance, id } = card;
  if (!action || !acceptance) return [];
  const wording = inCurrency(mainWording, card.currency);
  const words = wording.texts.insights;
  const commitment = member.get(commitments, id);
  const followUp = commitment?.followUps.at(-1);
  const waiting = commitment ? words.measuring : null;
  return [
    {
      insightId: id,
      acceptedOn: acceptance.on,
      summary: words.done(action, acceptance.on, wording),
      result: followUp?.result ?? null,
      outcome: followUp ? words.outcome(followUp, wording) : waiting,
    },
  ];
}
