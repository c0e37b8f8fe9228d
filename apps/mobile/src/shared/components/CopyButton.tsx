import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from './Button';

interface CopyButtonProps {
  code: string;
  label?: string;
}

export function CopyButton({ code, label }: CopyButtonProps): ReactNode {
  const { copy, copied } = useText().welcome.recovery;
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      kind="text"
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      label={isCopied ? copied : (label ?? copy)}
      onPress={() => void setStringAsync(code).then(setIsCopied)}
    />
  );
}
