import { earlierDay, type Day } from '@finance-habit/core/calendar';
import {
  cashOutlook,
  compassReader,
  currentCompass,
  type Situation,
} from '@finance-habit/core/compass';
import { isOpen } from '@finance-habit/core/goals';
import { cutAskedBy } from '@finance-habit/core/insights';
import { comingPay } from '@finance-habit/core/recurring';
import { openQuestion } from '../../db/collections/checkUp';
import { compass } from '../../db/collections/compass';
import { goalProgress } from '../../db/collections/goals';
import { insights } from '../../db/collections/insights';
import { billChoicesOf } from '../../db/collections/series';
import type { Member } from '../../db/member';
import type { Derivation } from '../derivation';

/** Apart from the snapshots, since it also weighs the goals, their plans and the open question. */
export function deriveVerdict({ draft, history, today }: Derivation): void {
  if (history.asOf === null) return draft.set(compass, null);
  const day = earlierDay(history.asOf, today);
  const read = compassReader(
    history,
    { from: day, to: day },
    billChoicesOf(draft),
  );
  draft.set(compass, currentCompass(read, day, situationOf(draft, today)));
}

export function situationOf(member: Member, today: Day): Situation {
  const { history } = member;
  const pay = comingPay(history, today);
  const [goal] = member
    .all(goalProgress)
    .filter((one) => one.type === 'save' && isOpen(one))
    .sort((a, b) => a.targetDate.localeCompare(b.targetDate));
  return {
    today,
    cash: pay && cashOutlook(history, billChoicesOf(member), pay, today),
    payDue: pay && (pay.unseen[0] ?? pay.next),
    planCut: cutAskedBy(member.all(insights)),
    goalName: goal?.name,
    isInQuestion: member.view(openQuestion)?.stake === 'dial',
  };
}
