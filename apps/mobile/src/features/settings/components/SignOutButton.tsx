import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button, ConfirmSheet, useSheet } from '@/shared/components';
import { signOut, useUnsentCount } from '@/store';

export function SignOutButton(): ReactNode {
  const { settings } = useText();
  const unsent = useUnsentCount();
  const question = useSheet();
  return (
    <>
      <Button
        kind="outline"
        icon="log-out-outline"
        label={settings.signOut}
        onPress={unsent > 0 ? question.open : signOut}
      />
      <ConfirmSheet
        {...question.props}
        destructive
        visible={question.props.visible && unsent > 0}
        title={settings.unsent.title(unsent)}
        body={settings.unsent.body}
        confirmLabel={settings.unsent.confirm}
        cancelLabel={settings.unsent.cancel}
        onConfirm={() => question.closeThen(signOut)}
      />
    </>
  );
}
