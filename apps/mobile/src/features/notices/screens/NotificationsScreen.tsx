import {
  DAILY_NOTICES,
  NOTICE_TYPES,
  type NoticeType,
} from '@finance-habit/core/notices';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { FirstSync, RowGroup, Screen, SwitchRow } from '@/shared/components';
import { useView } from '@/store';
import type { Look } from '@/theme';
import { changePrefs } from '../changePrefs';
import { PermissionBanner } from '../components/PermissionBanner';
import { QuietHoursRows } from '../components/QuietHoursRows';

const LOOKS: Record<NoticeType, Look> = {
  unusual: { icon: 'alert-circle-outline', tone: 'amber' },
  relogin: { icon: 'key-outline', tone: 'blue' },
  bill: { icon: 'calendar-outline', tone: 'indigo' },
  compass: { icon: 'compass-outline', tone: 'green' },
  goal: { icon: 'flag-outline', tone: 'teal' },
  update: { icon: 'cloud-upload-outline', tone: 'blue' },
  weekly: { icon: 'bulb-outline', tone: 'cyan' },
  badge: { icon: 'ribbon-outline', tone: 'violet' },
};

export function NotificationsScreen(): ReactNode {
  const { notices } = useText();
  const prefs = useView('noticePrefs');
  if (!prefs) {
    return (
      <Screen>
        <FirstSync />
      </Screen>
    );
  }
  return (
    <Screen>
      <PermissionBanner />
      <RowGroup caption={notices.about} footer={notices.limit(DAILY_NOTICES)}>
        {NOTICE_TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...LOOKS[type]}
            {...notices.types[type]}
            value={prefs[type]}
            onChange={(isOn) => changePrefs({ [type]: isOn })}
          />
        ))}
      </RowGroup>
      <QuietHoursRows hours={prefs} />
    </Screen>
  );
}
