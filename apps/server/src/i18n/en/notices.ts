import { badgeOf } from '@finance-habit/core/achievements';
import type { ReminderPurpose } from '@finance-habit/core/insights';
import type { NoticeFacts } from '../../db/collections/notices';
import type { Wording } from '../wording';
import type { CardText } from './signals';

const REMINDERS: Record<ReminderPurpose, string> = {
  transfer: 'You asked for a reminder to move money to savings.',
  payday: 'Payday is here. You asked for a pause before spending.',
  review: 'You asked to review a bill that went up.',
};

function notice(facts: NoticeFacts, say: Wording): CardText {
  switch (facts.about) {
    case 'unusual':
      return {
        title: 'An unusual charge',
        body: facts.isNewMerchant
          ? `There is a first payment to ${facts.merchantName}.`
          : `A charge at ${facts.merchantName} is larger than usual.`,
      };
    case 'relogin':
      return {
        title: `Sign in to ${facts.institutionName} again`,
        body: 'Your transactions stop updating until you do.',
      };
    case 'bill':
      return {
        title: 'A bill is coming up',
        body: `${facts.merchantName} is due on ${say.day(facts.due)}.`,
      };
    case 'compass':
      return {
        title: 'This month is running high',
        body: 'You are heading well above your usual. See the way back.',
      };
    case 'advice':
      return {
        title: facts.goalName ?? 'An idea for a goal',
        body: 'There is a new insight from your own spending.',
      };
    case 'reminder':
      return { title: facts.goalName, body: REMINDERS[facts.purpose] };
    case 'update':
      return {
        title: `Time to update ${facts.accountName}`,
        body: `Its statements end on ${say.day(facts.through)}. Add a newer one to see where you stand.`,
      };
    case 'weekly':
      return {
        title: 'Your week in review',
        body: 'See what is working and what to adjust.',
      };
    case 'badge': {
      const { family, tier } = badgeOf(facts.code);
      const { title, claim } = say.texts.achievements.families[family];
      return { title: `New badge: ${title}`, body: claim(tier) };
    }
  }
}

export const notices = { notice };
