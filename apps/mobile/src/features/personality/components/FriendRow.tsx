import type { FriendComparison, FriendRecord } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  ConfirmSheet,
  IconButton,
  ListRow,
  Row,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { callAndSync, useIsOffline, useIsPremium } from '@/store';
import { personalityLook } from '../look';
import { useFriendChange } from '../useFriendChange';

interface FriendRowProps {
  friend: FriendRecord;
  comparison?: FriendComparison;
}

export function FriendRow({
  friend: { id, displayName },
  comparison,
}: FriendRowProps): ReactNode {
  const text = useText().personality;
  const format = useFormat();
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const isPremium = useIsPremium();
  const [isAsking, setIsAsking] = useState(false);
  const { isBusy, error, run } = useFriendChange();
  const { personality, similarity = null, isTwin, isSample } = comparison ?? {};
  const facts = [
    personality && text.kinds[personality.code].name,
    similarity !== null && text.compare.alike(format.percent(similarity / 100)),
    isTwin && text.twin,
    isSample && text.compare.sample,
    personality === null && text.unknown.name,
    !isPremium && text.friends.premiumCompares,
  ];
  return (
    <Row gap={0}>
      <Stack grow>
        <ListRow
          {...personalityLook(personality?.code)}
          title={displayName}
          description={facts.filter(Boolean).join('\n')}
          onPress={() => navigator.navigate('Compare', { id })}
        />
      </Stack>
      <IconButton
        icon="person-remove-outline"
        tone="neutral"
        label={text.remove.title(displayName)}
        disabled={isOffline}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={text.remove.title(displayName)}
        body={text.remove.body}
        confirmLabel={text.remove.confirm}
        loading={isBusy}
        error={error}
        onConfirm={() =>
          run(
            callAndSync('DELETE /friends/:id', { params: { id } }).then(() =>
              setIsAsking(false),
            ),
          )
        }
        onClose={() => setIsAsking(false)}
      />
    </Row>
  );
}
