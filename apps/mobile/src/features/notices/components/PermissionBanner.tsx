import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner } from '@/shared/components';
import {
  askPermission,
  openSystemSettings,
  usePermission,
} from '../permission';

/** Offers notices before the system's one prompt is spent, and explains the way back after a refusal. */
export function PermissionBanner({
  onDismiss,
}: {
  onDismiss?: () => void;
}): ReactNode {
  const { offer, denied } = useText().notices;
  const permission = usePermission();
  if (permission === null || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  const { title, body, action } = isDenied ? denied : offer;
  return (
    <Banner
      tone={isDenied ? 'amber' : 'blue'}
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={title}
      body={body}
      action={{
        label: action,
        onPress: isDenied ? openSystemSettings : () => void askPermission(),
      }}
      onDismiss={onDismiss}
    />
  );
}
