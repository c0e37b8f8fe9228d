import type { AccountRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { ACCOUNT_LOOK } from '@/theme';

interface AccountRowProps {
  account: AccountRecord;
  /** The name over the card, which the row need not repeat. */
  linkName: string;
}

export function AccountRow({ account, linkName }: AccountRowProps): ReactNode {
  const { links, common } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { id, name, type, mask, coverage, currency, currentBalance } = account;
  const last = coverage.at(-1)?.to;
  const notes = [
    mask && `•• ${mask}`,
    account.closed ? links.closed : last && links.through(format.day(last)),
    coverage.length > 1 && links.gaps(coverage.length - 1),
  ];
  return (
    <ListRow
      {...ACCOUNT_LOOK[type]}
      title={name === linkName ? common.accountTypes[type] : name}
      description={notes.filter(Boolean).join(' · ')}
      value={
        currentBalance === null
          ? undefined
          : format.money(currentBalance, { currency })
      }
      amountColor="text"
      onPress={() => navigator.navigate('LinkedAccount', { id })}
    />
  );
}
