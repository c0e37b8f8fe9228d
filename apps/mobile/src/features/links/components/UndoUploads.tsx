import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { call } from '@/services/api';
import { useList } from '@/store';
import { ConfirmedAction } from './ConfirmedAction';

interface UndoUploadsProps {
  ids: readonly string[];
  onDone?: () => void;
}

export function UndoUploads({ ids, onDone }: UndoUploadsProps): ReactNode {
  const { links, common } = useText();
  const text = links.uploads;
  const uploads = useList('uploads').filter(({ id }) => ids.includes(id));
  async function undo(): Promise<void> {
    for (const { id } of uploads) {
      await call('DELETE /uploads/:id', { params: { id } });
    }
  }
  return (
    <ConfirmedAction
      label={common.undo}
      title={text.undoTitle(uploads.map((one) => one.fileName).join(', '))}
      body={text.undoBody}
      confirmLabel={text.undoConfirm}
      doneText={text.undone}
      perform={undo}
      onDone={onDone}
    />
  );
}
