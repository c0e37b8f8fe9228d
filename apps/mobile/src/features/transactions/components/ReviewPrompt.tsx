import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

export function ReviewPrompt(): ReactNode {
  const { checkUp } = useText();
  const navigator = useNavigator();
  return (
    <Button
      kind="text"
      icon="pricetags-outline"
      label={checkUp.sort}
      onPress={() => navigator.navigate('ReviewMerchants')}
    />
  );
}
