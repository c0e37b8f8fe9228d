import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Card, CopyButton } from '@/shared/components';
import { useStore } from '@/store';

/** The one time that a key is shown. */
export function NewKey({ secret }: { secret: string }): ReactNode {
  const text = useText().updates.keys;
  const server = useStore((state) => state.serverAddress);
  const command = `curl -H "Authorization: Bearer ${secret}" -F file=@statement.csv ${server}/statements`;
  return (
    <>
      <Card tone="green">
        <AppText variant="caption">{text.yours}</AppText>
        <AppText testID="upload-key" variant="label" selectable>
          {secret}
        </AppText>
        <AppText variant="small">{text.shownOnce}</AppText>
        <CopyButton code={secret} label={text.copyKey} />
      </Card>
      <Card>
        <AppText variant="caption">{text.command}</AppText>
        <AppText variant="small" selectable>
          {command}
        </AppText>
        <CopyButton code={command} label={text.copyCommand} />
      </Card>
    </>
  );
}
