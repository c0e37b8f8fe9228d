import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AccountSettings } from '@/features/account';
import { NoticeSettings } from '@/features/notices';
import { useText } from '@/i18n';
import { AppText, FirstSync, Screen } from '@/shared/components';
import { useView } from '@/store';
import { SPACE } from '@/theme';
import { LockSettings } from '../components/LockSettings';
import { MemberRows } from '../components/MemberRows';
import { PreferenceRows } from '../components/PreferenceRows';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen(): ReactNode {
  const { settings, common } = useText();
  const user = useView('user');
  return (
    <Screen gap={SPACE.lg}>
      {user ? (
        <>
          <MemberRows user={user} />
          <PreferenceRows user={user} />
          <NoticeSettings />
          <LockSettings />
          <AccountSettings />
        </>
      ) : (
        <FirstSync />
      )}
      <SignOutButton />
      <AppText variant="small" centered>
        {settings.privacy}
        {'\n'}
        {common.appName} {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
