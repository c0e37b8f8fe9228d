import { useEffect, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  EmptyState,
  FirstSync,
  ListRow,
  RowGroup,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsLoaded, useIsOffline, useList, useView } from '@/store';
import { LinkCard } from '../components/LinkCard';
import { useLinking } from '../useLinking';

export function LinkAccountsScreen({
  navigation,
  route,
}: ScreenProps<'LinkAccounts'>): ReactNode {
  const { links: text, common } = useText();
  const links = useList('links');
  const isLoaded = useIsLoaded();
  const isOffline = useIsOffline();
  const { button, isSyncing } = useLinking();
  const hasLinks = links.length > 0;
  const isOnboarding = route.params?.onboarding ?? false;
  const isCheckUpDue = useView('checkUp')?.isDue;

  useEffect(() => {
    if (!isOnboarding || !hasLinks) return;
    if (isCheckUpDue) navigation.replace('CheckUp', { onboarding: true });
    else navigation.replace('FirstGoal');
  }, [isOnboarding, hasLinks, isCheckUpDue, navigation]);

  const idleLabel = hasLinks ? text.linkAnother : common.linkFirstAccount;
  const footer = (
    <>
      {isOffline && (
        <AppText variant="small" centered>
          {text.offline}
        </AppText>
      )}
      <Button
        {...button}
        icon="add"
        label={isSyncing ? text.syncing : idleLabel}
        loading={isSyncing}
      />
      {isOnboarding && (
        <Button
          kind="text"
          tone="neutral"
          label={text.skip}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      {!isLoaded && !isOnboarding ? <FirstSync /> : !hasLinks && <Invitation />}
      {[...links]
        .sort((a, b) => a.institutionName.localeCompare(b.institutionName))
        .map((link) => (
          <LinkCard key={link.id} link={link} />
        ))}
    </Screen>
  );
}

function Invitation(): ReactNode {
  const { empty, promises } = useText().links;
  return (
    <>
      <EmptyState icon="mc:bank-outline" tone="green" {...empty} />
      <RowGroup>
        <ListRow
          icon="key-outline"
          tone="blue"
          title={promises.noLogin}
          description={promises.noLoginBody}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="violet"
          title={promises.encrypted}
          description={promises.encryptedBody}
        />
      </RowGroup>
    </>
  );
}
