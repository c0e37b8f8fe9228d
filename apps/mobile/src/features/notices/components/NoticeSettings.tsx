import { NOTICE_TYPES } from '@finance-habit/core/notices';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';
import { usePermission } from '../permission';

export function NoticeSettings(): ReactNode {
  const { notices } = useText();
  const navigator = useNavigator();
  const prefs = useView('noticePrefs');
  const permission = usePermission();
  if (!prefs) return null;
  const on = NOTICE_TYPES.filter((type) => prefs[type]).length;
  const isOff = on === 0 || permission !== 'granted';
  return (
    <RowGroup caption={notices.title}>
      <ListRow
        icon="notifications-outline"
        tone="amber"
        title={notices.row}
        description={notices.rowHint}
        value={isOff ? notices.off : notices.onCount(on, NOTICE_TYPES.length)}
        onPress={() => navigator.navigate('Notifications')}
      />
    </RowGroup>
  );
}
