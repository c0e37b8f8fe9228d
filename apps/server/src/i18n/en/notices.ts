import { badgeOf } from '@finance-habit/core/achievements';
import { wordCard, type CardText } from '../advice';
import type { NoticeFacts } from '../../db/collections/notices';
import { subjectOf } from '../cause';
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
      return {
        title: `${facts.merchantName} is coming up`,
        body: `It is due on ${say.day(facts.due)}${['', ', with one smaller bill'][facts.others] ?? `, with ${facts.others} smaller bills`}.`,
      };
    case 'cash':
      return {
        title: 'You could run short before payday',
        body: `Bills and usual spending would take your balance too low before ${say.day(facts.payday)}.`,
      };
    case 'compass':
      return {
        title: `${say.month(facts.month)} is running high`,
        body: `${facts.cause ? `The biggest part went ${facts.cause.category && facts.cause.name ? 'to' : 'on'} ${subjectOf(facts.cause, say)}` : 'You are heading well above your usual'}. See what would help.`,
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
