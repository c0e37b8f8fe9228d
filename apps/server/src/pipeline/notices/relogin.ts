import { links } from '../../db/collections/links';
import { noticeId, type NoticeSource } from './source';

export const reloginNotices: NoticeSource = ({ draft }) =>
  draft
    .all(links)
    .filter(({ status }) => status === 'reauth_required')
    .map(({ id, institutionName, lastSyncAt }) => ({
      // The last sync tells one lapse from the next.
      id: noticeId('relogin', id, lastSyncAt ?? ''),
      type: 'relogin',
      facts: { about: 'relogin', institutionName },
      target: 'links',
      targetId: null,
    }));
