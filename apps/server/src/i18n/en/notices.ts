import { badgeOf } from '@finance-habit/core/achievements';
import { wordCard, type CardText } from '../advice';
import type { NoticeFacts } from '../../db/collections/notices';
import type { Wording } from '../wording';

function notice(facts: NoticeFacts, say: Wording): CardText {
  switch (facts.about) {
    case 'card': {
      const { title, notice: body } = wordCard(facts.card, say);
      return { title, body };
    }
    case 'relogin':
      return {
        title: `Sign in to ${facts.institutionName} again`,
        body: 'Your transactions stop updating until you do.',
      };
    case 'bill':
      return facts.others
        ? {
            title: `${facts.others + 1} bills are coming up`,
            body: `They are due on ${say.day(facts.due)}, and ${facts.merchantName} is the largest.`,
          }
        : {
            title: 'A bill is coming up',
            body: `${facts.merchantName} is due on ${say.day(facts.due)}.`,
          };
    case 'cash':
      return {
        title: 'You could run short before payday',
        body: `Bills and usual spending would take your balance too low before ${say.day(facts.payday)}.`,
      };
    case 'compass':
      return {
        title: 'This month is running high',
        body: 'You are heading well above your usual. See the way back.',
      };
    case 'reminder':
      return say.texts.steps.reminderNotice(facts.reminder, say);
    case 'update':
      return {
        title: `Time to update ${facts.accountName}`,
        body: `Its statements end on ${say.day(facts.through)}. Add a newer one to see where you stand.`,
      };
    case 'badge': {
      const { family, tier } = badgeOf(facts.code);
      const { title, claim } = say.texts.achievements.families[family];
      return { title: `New badge: ${title}`, body: claim(tier) };
    }
  }
}

export const notices = { notice };
