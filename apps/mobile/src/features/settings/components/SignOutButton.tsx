import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button, ConfirmSheet } from '@/shared/components';
import { signOut, useUnsentCount } from '@/store';

export function SignOutButton(): ReactNode {
  const { settings } = useText();
  const unsent = useUnsentCount();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="log-out-outline"
        label={settings.signOut}
        onPress={() => (unsent > 0 ? setIsAsking(true) : void signOut())}
      />
      <ConfirmSheet
        destructive
        visible={isAsking && unsent > 0}
        title={settings.unsent.title(unsent)}
        body={settings.unsent.body}
        confirmLabel={settings.unsent.confirm}
        cancelLabel={settings.unsent.cancel}
        onConfirm={() => void signOut()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
