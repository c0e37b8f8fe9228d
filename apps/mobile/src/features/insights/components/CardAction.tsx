import type { InsightRecord } from '@finance-habit/contract';
import type { Category } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Button, Icon, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { acceptAdvice, markRead, undoAdvice } from '../answers';

/** A card's one tap, or what it did, with a way back while that is recent. */
export function CardAction({ card }: { card: InsightRecord }): ReactNode {
  const { insights, common } = useText();
  const navigator = useNavigator();
  const { action, whatIf } = card;

  function tryWhatIf({
    scope,
    target,
    changePct,
  }: NonNullable<typeof whatIf>): void {
    const subject =
      scope === 'category'
        ? { category: target as Category }
        : { merchantKey: target };
    markRead(card);
    navigator.navigate('WhatIf', { ...subject, changePct });
  }

  return (
    <>
      {action?.done === null && (
        <Button
          kind="tinted"
          tone="green"
          compact
          label={action.label}
          onPress={() => acceptAdvice(card)}
        />
      )}
      {!!action?.done && (
        <Row>
          <Icon name="checkmark-circle" tone="green" />
          <Stack grow>
            <AppText variant="label" color="green" role="status">
              {action.done}
            </AppText>
          </Stack>
          {action.canUndo && (
            <Button
              kind="text"
              label={common.undo}
              spokenLabel={`${common.undo}: ${action.done}`}
              onPress={() => undoAdvice(card)}
            />
          )}
        </Row>
      )}
      {whatIf && !card.expired && (
        <Button
          kind="tinted"
          tone="blue"
          compact
          label={insights.tryWhatIf}
          onPress={() => tryWhatIf(whatIf)}
        />
      )}
    </>
  );
}
