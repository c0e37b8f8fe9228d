import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Screen, SectionTitle, Stack } from '@/shared/components';
import { SPACE } from '@/theme';

export function PrivacyScreen(): ReactNode {
  const { sections } = useText().account.privacy;
  return (
    <Screen refreshable={false} gap={SPACE.lg}>
      {Object.entries(sections).map(([key, { title, body }]) => (
        <Stack key={key} gap={SPACE.xs}>
          <SectionTitle title={title} />
          <AppText color="secondary">{body}</AppText>
        </Stack>
      ))}
    </Screen>
  );
}
