import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  Button,
  Card,
  ListRow,
  SectionTitle,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { accountName, byTypeAndName } from '@/shared/transactions';
import { useIsOffline, useList, useToday } from '@/store';
import { ACCOUNT_LOOK } from '@/theme';

export function AccountsCard(): ReactNode {
  const { home, common } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const today = useToday();
  const accounts = useList('accounts')
    .filter(({ closed }) => !closed)
    .sort(byTypeAndName);
  const openLinks = (): void => navigator.navigate('LinkAccounts');
  return (
    <Card>
      <SectionTitle
        title={home.accounts.title}
        action={{ label: home.accounts.manage, onPress: openLinks }}
      />
      <Stack gap={0}>
        {accounts.map((account) => {
          const { id, type, mask, currency, currentBalance, balanceDate } =
            account;
          const facts = [
            mask ? `•• ${mask}` : common.accountTypes[type],
            balanceDate && balanceDate !== today && format.day(balanceDate),
          ];
          return (
            <ListRow
              key={id}
              bare
              {...ACCOUNT_LOOK[type]}
              title={account.name}
              description={facts.filter(Boolean).join(' · ')}
              value={
                currentBalance === null
                  ? undefined
                  : format.money(currentBalance, { currency })
              }
              amountColor="text"
              onPress={() =>
                navigator.navigate('Evidence', {
                  title: accountName(account),
                  filter: { accountId: id },
                })
              }
            />
          );
        })}
      </Stack>
      <Button
        kind="tinted"
        compact
        icon="add"
        label={home.accounts.link}
        disabled={isOffline}
        onPress={openLinks}
      />
    </Card>
  );
}
