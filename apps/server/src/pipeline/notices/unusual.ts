import { plainCards } from '../../db/collections/insights';
import { isUnreadNews, noticeId, type NoticeSource } from './source';

export const unusualNotices: NoticeSource = ({ draft, today }) =>
  plainCards(draft)
    .filter((card) => isUnreadNews(card, today))
    .flatMap(({ id, facts }) =>
      facts.rule === 'unusualCharge'
        ? {
            id: noticeId('unusual', id),
            type: 'unusual',
            facts: {
              about: 'unusual',
              merchantName: facts.merchantName,
              isNewMerchant: facts.reason === 'newMerchant',
            },
            target: 'card',
            targetId: id,
          }
        : [],
    );
