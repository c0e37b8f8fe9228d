import type { FriendRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner, Button, Card, ListRow, Row } from '@/shared/components';
import { callAndSync, useIsOffline } from '@/store';
import { useFriendChange } from '../useFriendChange';

const HALF = { flex: 1 };

export function RequestCard({ request }: { request: FriendRecord }): ReactNode {
  const text = useText().personality.friends;
  const { isBusy, error, run } = useFriendChange();
  const shared = {
    compact: true,
    style: HALF,
    disabled: useIsOffline() || isBusy,
  };
  const { id, displayName, incoming } = request;
  const refuse = incoming ? text.decline : text.withdraw;
  return (
    <Card style={{ gap: 4 }}>
      <ListRow
        bare
        icon={incoming ? 'person-add-outline' : 'hourglass-outline'}
        tone={incoming ? 'blue' : 'neutral'}
        title={displayName}
        description={incoming ? text.asked : text.waiting}
      />
      {!!error && <Banner tone="red" title={error} />}
      <Row>
        <Button
          {...shared}
          kind="outline"
          label={refuse}
          spokenLabel={`${refuse}: ${displayName}`}
          onPress={() =>
            run(callAndSync('DELETE /friends/:id', { params: { id } }))
          }
        />
        {incoming && (
          <Button
            {...shared}
            label={text.accept}
            spokenLabel={`${text.accept}: ${displayName}`}
            onPress={() =>
              run(
                callAndSync('PATCH /friends/:id', {
                  params: { id },
                  body: { status: 'accepted' },
                }),
              )
            }
          />
        )}
      </Row>
    </Card>
  );
}
