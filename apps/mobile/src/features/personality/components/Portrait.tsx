import type { SharedPersonality } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Card, Pill, Row, RowIcon, Stack } from '@/shared/components';
import { personalityLook } from '../look';

interface PortraitProps {
  caption: string;
  personality: SharedPersonality | null;
}

export function Portrait({ caption, personality }: PortraitProps): ReactNode {
  const text = useText().personality;
  const look = personalityLook(personality?.code);
  const { name, about } = personality
    ? text.kinds[personality.code]
    : text.unknown;
  return (
    <Card>
      <Row gap={14}>
        <RowIcon {...look} size={56} />
        <Stack grow gap={2}>
          <AppText variant="caption">{caption}</AppText>
          <AppText variant="figure" role="heading">
            {name}
          </AppText>
        </Stack>
      </Row>
      <AppText color="secondary">{about}</AppText>
      {personality && (
        <Row wrap>
          {personality.traits.map((trait) => (
            <Pill key={trait} label={text.traits[trait]} tone={look.tone} />
          ))}
        </Row>
      )}
    </Card>
  );
}
