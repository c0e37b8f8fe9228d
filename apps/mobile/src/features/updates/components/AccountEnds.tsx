import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useList } from '@/store';
import { ACCOUNT_LOOK } from '@/theme';

/** Where each open account's statements end, the furthest behind first, so that the member knows what to download. */
export function AccountEnds(): ReactNode {
  const { updates } = useText();
  const format = useFormat();
  const fedIds = useList('uploads').flatMap(({ accountIds }) => accountIds);
  const ends = useList('accounts')
    .filter(({ id, closed }) => !closed && fedIds.includes(id))
    .flatMap((account) => {
      const end = account.coverage.at(-1)?.to;
      return end ? { account, end } : [];
    })
    .sort((a, b) => a.end.localeCompare(b.end));
  if (ends.length === 0) return null;
  return (
    <RowGroup caption={updates.ends} footer={updates.overlap}>
      {ends.map(({ account, end }) => (
        <ListRow
          key={account.id}
          {...ACCOUNT_LOOK[account.type]}
          title={account.name}
          value={format.day(end)}
        />
      ))}
    </RowGroup>
  );
}
