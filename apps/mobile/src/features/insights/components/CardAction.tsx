import type { InsightRecord } from '@finance-habit/contract';
import type { Category } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Button, Icon, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { acceptAdvice, markRead, undoAdvice } from '../answers';

/** A card's one tap, or what it did with a way back. */
export function CardAction({ card }: { card: InsightRecord }): ReactNode {
  const { insights, common } = useText();
  const navigator = useNavigator();
  const { action, whatIf } = card;

  if (whatIf) {
    const { scope, target, changePct } = whatIf;
    const subject =
      scope === 'category'
        ? { category: target as Category }
        : { merchantKey: target };
    return (
      <Button
        kind="tinted"
        tone="blue"
        compact
        label={insights.tryWhatIf}
        onPress={() => {
          markRead(card);
          navigator.navigate('WhatIf', { ...subject, changePct });
        }}
      />
    );
  }
  if (!action) return null;
  if (action.done === null) {
    return (
      <Button
        kind="tinted"
        tone="green"
        compact
        label={action.label}
        onPress={() => acceptAdvice(card)}
      />
    );
  }
  return (
    <Row>
      <Icon name="checkmark-circle" tone="green" />
      <Stack grow>
        <AppText variant="label" color="green" role="status">
          {action.done}
        </AppText>
      </Stack>
      <Button
        kind="text"
        label={common.undo}
        spokenLabel={`${common.undo}: ${action.done}`}
        onPress={() => undoAdvice(card)}
      />
    </Row>
  );
}
