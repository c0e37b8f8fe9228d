import type { WaitingStatementRecord } from '@finance-habit/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLinking } from '@/features/links';
import { useFormat, useText } from '@/i18n';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  RowGroup,
} from '@/shared/components';
import { queueEdit } from '@/store';

interface WaitingStatementsProps {
  waiting: readonly WaitingStatementRecord[];
  /** The member has just sent them. */
  isFresh: boolean;
}

export function WaitingStatements({
  waiting,
  isFresh,
}: WaitingStatementsProps): ReactNode {
  const text = useText().updates.waiting;
  const format = useFormat();
  const { button, isSyncing } = useLinking({
    waitingIds: waiting.map(({ id }) => id),
  });
  const open = useEffectEvent(button.onPress);

  useEffect(() => {
    // A browser blocks a window that no tap opened.
    if (isFresh && Platform.OS !== 'web') open();
  }, [isFresh]);

  return (
    <>
      <EmptyState
        icon="help-circle-outline"
        tone="amber"
        title={text.title(waiting.length)}
        body={text.body}
      />
      <RowGroup>
        {waiting.map(({ id, fileName, expiresAt }) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            tone="blue"
            title={fileName}
            description={text.keptUntil(format.moment(expiresAt))}
            trailing={
              <IconButton
                icon="trash-outline"
                label={text.discard(fileName)}
                onPress={() =>
                  queueEdit('DELETE /statements/:id', { params: { id } }, [
                    { remove: 'waitingStatements', where: { id } },
                  ])
                }
              />
            }
          />
        ))}
      </RowGroup>
      <Button {...button} label={text.answer} loading={isSyncing} />
    </>
  );
}
