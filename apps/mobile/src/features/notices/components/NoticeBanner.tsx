import { NOTICE_TYPES } from '@finance-habit/core/notices';
import { useEffect, useState, type ReactNode } from 'react';
import { memberValue } from '@/services/cache';
import type { Permission } from '@/services/notifier';
import { useView } from '@/store';
import { usePermission } from '../permission';
import { PermissionBanner } from './PermissionBanner';

const dismissedAt = memberValue<Permission>('noticeBanner');

/** Waits for linked data, when there is something to be told about. Once dismissed it stays only in Settings. */
export function NoticeBanner(): ReactNode {
  const permission = usePermission();
  const memberId = useView('user')?.id;
  const hasData = useView('month') !== null;
  const prefs = useView('noticePrefs');
  const [dismissed, setDismissed] = useState<Permission | null>();

  useEffect(() => {
    if (memberId) void dismissedAt.read(memberId).then(setDismissed);
  }, [memberId]);

  const wantsNotices = NOTICE_TYPES.some((type) => prefs?.[type]);
  if (!memberId || !permission || !hasData || !wantsNotices) return null;
  if (dismissed === undefined || dismissed === permission) return null;
  return (
    <PermissionBanner
      onDismiss={() => {
        setDismissed(permission);
        void dismissedAt.write(memberId, permission);
      }}
    />
  );
}
