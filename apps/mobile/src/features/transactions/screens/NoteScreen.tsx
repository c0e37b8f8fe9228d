import { NOTE_MAX_LENGTH } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import type { ScreenProps } from '@/shared/routes';
import { useRecord } from '@/store';
import { TextEditor } from '../components/TextEditor';
import { markRow } from '../edits';

export function NoteScreen({
  route,
}: ScreenProps<'TransactionNote'>): ReactNode {
  const { detail } = useText().transactions;
  const { id } = route.params;
  return (
    <TextEditor
      multiline
      label={detail.note}
      hint={detail.noteHint}
      initial={useRecord('transactions', id)?.note ?? ''}
      maxLength={NOTE_MAX_LENGTH}
      onSave={(note) => markRow(id, { note })}
    />
  );
}
