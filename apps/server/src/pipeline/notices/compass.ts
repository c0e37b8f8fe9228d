import { monthOf } from '@finance-habit/core/calendar';
import { compass } from '../../db/collections/compass';
import { noticeId, type NoticeSource } from './source';

const OPENS = {
  type: 'compass',
  target: 'compass',
  targetId: null,
  canWait: true,
} as const;

/** Once a pay cycle when the cash would run short, and else once a month when the dial and the outlook agree. */
export const compassNotices: NoticeSource = ({ draft }) => {
  const reading = draft.view(compass);
  const cash = reading?.cash;
  if (cash?.isShort && !cash.assumesPay) {
    const id = noticeId('cash', cash.lastPayday);
    return [{ ...OPENS, id, facts: { about: 'cash', payday: cash.payday } }];
  }
  if (!reading?.noticeDue) return [];
  const { verdict, date } = reading;
  const month = monthOf(date);
  const [main] = 'why' in verdict ? verdict.why.causes : [];
  const cause = main ? { category: main.category, name: main.name } : null;
  return [
    {
      ...OPENS,
      id: noticeId('compass', month),
      facts: { about: 'compass', month, cause },
    },
  ];
};
