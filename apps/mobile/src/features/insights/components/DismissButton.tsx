import type { InsightRecord } from '@finance-habit/contract';
import type { DismissReason } from '@finance-habit/core/insights';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { IconButton, useSheet } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { dismiss } from '../answers';
import { DismissSheet } from './DismissSheet';

/** Dismisses at once, unless there is advice to learn from. */
export function DismissButton({ card }: { card: InsightRecord }): ReactNode {
  const { insights, common } = useText();
  const navigator = useNavigator();
  const sheet = useSheet();
  const hasReasons = card.reasons.length > 0 && !card.expired;

  function dismissFor(reason?: DismissReason): void {
    dismiss(card, reason);
    if (reason !== 'wrong') return;
    navigator.navigate('Evidence', {
      title: insights.whyTitle,
      note: insights.wrongNote,
      ids: card.relatedTxIds,
    });
  }

  return (
    <>
      <IconButton
        icon="close"
        tone="neutral"
        label={`${common.dismiss}: ${card.title}`}
        onPress={() => (hasReasons ? sheet.open() : dismiss(card))}
      />
      {hasReasons && (
        <DismissSheet
          {...sheet.props}
          reasons={card.reasons}
          onDismiss={(reason) => sheet.closeThen(() => dismissFor(reason))}
        />
      )}
    </>
  );
}
