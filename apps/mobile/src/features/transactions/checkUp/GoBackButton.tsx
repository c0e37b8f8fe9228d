import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/shared/components';
import type { Sitting } from './useSitting';

/** Takes the last answer back, and asks its question again. */
export function GoBackButton({ sitting }: { sitting: Sitting }): ReactNode {
  const { checkUp } = useText();
  if (sitting.taken === 0) return null;
  return (
    <Button
      kind="text"
      tone="neutral"
      icon="arrow-undo-outline"
      label={checkUp.previous}
      onPress={sitting.goBack}
    />
  );
}
