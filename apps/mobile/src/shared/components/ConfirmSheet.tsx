import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** It doesn't close the sheet. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  loading,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { common } = useText();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            kind="text"
            tone="neutral"
            label={cancelLabel ?? common.cancel}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <AppText color="secondary">{body}</AppText>
      {children}
      {!!error && <Banner tone="red" title={error} />}
    </Sheet>
  );
}
