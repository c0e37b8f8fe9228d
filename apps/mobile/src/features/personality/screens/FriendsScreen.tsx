import type { FriendRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  Button,
  EmptyState,
  ReportView,
  RowGroup,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsOffline } from '@/store';
import { FriendRow } from '../components/FriendRow';
import { OwnCode } from '../components/OwnCode';
import { RequestCard } from '../components/RequestCard';
import { useComparisons, useFriends } from '../useFriendReports';

function FriendList({ friends }: { friends: FriendRecord[] }): ReactNode {
  const text = useText().personality.friends;
  const comparisons = useComparisons().data?.comparisons;
  if (friends.length === 0) {
    return <EmptyState icon="people-outline" {...text.empty} />;
  }
  const accepted = friends.filter(({ status }) => status === 'accepted');
  const requests = (incoming: boolean): ReactNode =>
    friends
      .filter((one) => one.status === 'pending' && one.incoming === incoming)
      .map((request) => <RequestCard key={request.id} request={request} />);
  return (
    <>
      {requests(true)}
      {accepted.length > 0 && (
        <RowGroup caption={text.yours}>
          {accepted.map((friend) => (
            <FriendRow
              key={friend.id}
              friend={friend}
              comparison={comparisons?.find(({ id }) => id === friend.id)}
            />
          ))}
        </RowGroup>
      )}
      {requests(false)}
    </>
  );
}

export function FriendsScreen({
  navigation,
}: ScreenProps<'Friends'>): ReactNode {
  const text = useText().personality;
  const report = useFriends();
  const isOffline = useIsOffline();
  return (
    <Screen
      footer={
        <Button
          icon="person-add-outline"
          label={text.add.title}
          disabled={isOffline}
          onPress={() => navigation.navigate('AddFriend')}
        />
      }
    >
      <OwnCode />
      <ReportView report={report}>
        {({ friends }) => <FriendList friends={friends} />}
      </ReportView>
    </Screen>
  );
}
