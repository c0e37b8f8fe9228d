import { monthOf } from '@finance-habit/core/calendar';
import { compass } from '../../db/collections/compass';
import { noticeId, type NoticeSource } from './source';

/** Once a month, when the dial and the outlook agree. */
export const compassNotices: NoticeSource = ({ draft }) => {
  const reading = draft.view(compass);
  if (!reading?.noticeDue) return [];
  return [
    {
      id: noticeId('compass', monthOf(reading.date)),
      type: 'compass',
      facts: { about: 'compass' },
      target: 'compass',
      targetId: null,
    },
  ];
};
