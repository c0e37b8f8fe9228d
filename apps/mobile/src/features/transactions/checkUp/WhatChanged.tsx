import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, IconTile } from '@/shared/components';
import type { Change } from './useSitting';

export function WhatChanged({ before, after, answered }: Change): ReactNode {
  const { changed } = useText().checkUp;
  const format = useFormat();
  const [was, is] = [before, after].map((amount) =>
    amount === null ? null : format.roundedMoney(amount),
  );
  const isMoved = was && is && was !== is;
  return (
    <Card tone="green">
      <IconTile icon="compass-outline" tone="green" />
      <AppText variant="title" role="heading">
        {isMoved
          ? changed.moved(is, was)
          : is
            ? changed.same(is)
            : changed.learning}
      </AppText>
      <AppText color="secondary">
        {answered > 0 ? changed.answered : changed.unanswered}
      </AppText>
    </Card>
  );
}
