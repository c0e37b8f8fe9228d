import { useState, type ReactNode } from 'react';
import { errorText, useText } from '@/i18n';
import { ApiError } from '@/services/api';
import { ListRow, showToast } from '@/shared/components';
import { useIsOffline } from '@/store';
import type { Look } from '@/theme';
import { exportData, type ExportKind } from '../exportData';

export function ExportRow({
  kind,
  ...look
}: Look & { kind: ExportKind }): ReactNode {
  const text = useText().account.exports;
  const isOffline = useIsOffline();
  const [isBusy, setIsBusy] = useState(false);

  async function start(): Promise<void> {
    setIsBusy(true);
    await exportData(kind).catch((error: unknown) =>
      showToast(error instanceof ApiError ? errorText(error) : text.failed),
    );
    setIsBusy(false);
  }

  return (
    <ListRow
      {...look}
      title={text[kind].title}
      description={isBusy ? text.preparing : text[kind].hint}
      disabled={isOffline || isBusy}
      onPress={() => void start()}
    />
  );
}
