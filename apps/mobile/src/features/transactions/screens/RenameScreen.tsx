import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import type { ScreenProps } from '@/shared/routes';
import { useList } from '@/store';
import { TextEditor } from '../components/TextEditor';
import { editLedger } from '../edits';

export function RenameScreen({
  route,
}: ScreenProps<'RenameMerchant'>): ReactNode {
  const { merchant } = useText().transactions;
  const { merchantKey } = route.params;
  const row = useList('transactions').find(
    (one) => one.merchantKey === merchantKey,
  );
  const found = row?.foundName ?? row?.merchantName ?? '';
  return (
    <TextEditor
      label={merchant.name}
      hint={merchant.nameHint(found)}
      initial={row?.merchantName ?? ''}
      maxLength={NAME_MAX_LENGTH}
      onSave={(name) =>
        editLedger({
          merchantKey,
          edit: { name: name && name !== found ? name : null },
        })
      }
    />
  );
}
