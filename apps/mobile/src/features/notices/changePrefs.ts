import type { NoticePrefs } from '@finance-habit/core/notices';
import { queueEdit } from '@/store';

export function changePrefs(body: Partial<NoticePrefs>): void {
  queueEdit('PATCH /notification-prefs', { body }, [
    { view: 'noticePrefs', set: body },
  ]);
}
