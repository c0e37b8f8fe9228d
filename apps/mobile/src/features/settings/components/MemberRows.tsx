import type { User } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useIsPremium, useList } from '@/store';

export function MemberRows({ user }: { user: User }): ReactNode {
  const { settings, updates, common } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const accounts = useList('accounts');
  const tier = useIsPremium() ? user.tier : 'free';
  return (
    <RowGroup>
      <ListRow
        icon="person-outline"
        title={user.displayName}
        description={user.email}
        onPress={() => navigator.navigate('DisplayName')}
      />
      <ListRow
        icon="link-outline"
        tone="blue"
        title={settings.linkedAccounts}
        description={settings.accountCount(accounts.length)}
        onPress={() => navigator.navigate('LinkAccounts')}
      />
      <ListRow
        icon="cloud-upload-outline"
        tone="teal"
        title={updates.keys.title}
        description={updates.keys.hint}
        onPress={() => navigator.navigate('UploadKeys')}
      />
      <ListRow
        icon="star-outline"
        tone="amber"
        title={common.premium}
        description={
          tier === 'trial' && user.trialEndsAt
            ? settings.trialEnds(format.moment(user.trialEndsAt))
            : settings.plans[tier === 'free' ? 'free' : 'premium']
        }
        onPress={() => navigator.navigate('Paywall')}
      />
      <ListRow
        icon="people-outline"
        tone="pink"
        title={settings.friends}
        description={settings.friendsHint}
        onPress={() => navigator.navigate('Friends')}
      />
    </RowGroup>
  );
}
