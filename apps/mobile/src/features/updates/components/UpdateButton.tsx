import type { ComponentProps, ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useIsOffline, useList } from '@/store';
import { chooseStatements } from '../delivery';

type UpdateButtonProps = Omit<
  ComponentProps<typeof Button>,
  'label' | 'onPress'
>;

/** Opens the file picker. Sample data updates itself, so it has none. */
export function UpdateButton(look: UpdateButtonProps): ReactNode {
  const { updates } = useText();
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  if (!useList('links').some(({ source }) => source === 'statement')) {
    return null;
  }
  return (
    <Button
      kind="tinted"
      compact
      icon="cloud-upload-outline"
      {...look}
      label={updates.title}
      onPress={
        isOffline ? () => navigator.navigate('Update') : chooseStatements
      }
    />
  );
}
