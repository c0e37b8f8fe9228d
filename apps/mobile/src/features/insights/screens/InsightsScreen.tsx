import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MilestoneCard } from '@/features/achievements';
import { useText } from '@/i18n';
import {
  choicesOf,
  EmptyState,
  FirstSync,
  HeaderAction,
  LinkPrompt,
  PeriodPills,
  Screen,
  usePullToSync,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useIsLoaded, useList, useView } from '@/store';
import { SPACE } from '@/theme';
import { FeedCard } from '../components/FeedCard';
import { Reminders } from '../components/Reminders';
import {
  FEED_FILTERS,
  feedOf,
  withMilestones,
  type FeedFilter,
  type FeedItem,
} from '../feed';

const typeOf = (item: FeedItem): string =>
  'card' in item ? 'card' : 'milestone';
const keyOf = (item: FeedItem): string =>
  ('card' in item ? item.card : item.milestone).id;
const renderItem = ({ item }: { item: FeedItem }): ReactElement => (
  <View style={styles.spaced}>
    {'card' in item ? (
      <FeedCard card={item.card} />
    ) : (
      <MilestoneCard milestone={item.milestone} />
    )}
  </View>
);

export function InsightsScreen(): ReactNode {
  const { insights } = useText();
  const navigator = useNavigator();
  const pull = usePullToSync();
  const isLoaded = useIsLoaded();
  const hasRows = !!useView('month');
  const hasReminders = useList('reminders').length > 0;
  const all = useList('insights');
  const milestones = useList('milestones');
  const [filter, setFilter] = useState<FeedFilter>('all');

  if (!isLoaded || (!hasRows && all.length === 0)) {
    return <Screen>{isLoaded ? <LinkPrompt /> : <FirstSync />}</Screen>;
  }
  const empty =
    filter === 'all' || filter === 'goal' ? (
      <EmptyState
        icon="bulb-outline"
        tone="green"
        title={insights.empty.title}
        body={insights.empty.body}
        action={{
          label: insights.empty.action,
          onPress: () => navigator.navigate('Goals'),
        }}
      />
    ) : (
      <EmptyState
        icon="bulb-outline"
        title={insights.noneFiltered.title}
        action={{
          label: insights.noneFiltered.action,
          onPress: () => setFilter('all'),
        }}
      />
    );
  return (
    <Screen scroll={false} gap={SPACE.sm}>
      <HeaderAction
        icon="options-outline"
        label={insights.lessons.title}
        onPress={() => navigator.navigate('Lessons')}
      />
      <PeriodPills
        options={choicesOf(FEED_FILTERS, insights.filters)}
        value={filter}
        onChange={setFilter}
      />
      <FlashList
        {...pull}
        key={filter}
        data={withMilestones(
          feedOf(all, filter),
          filter === 'all' ? milestones : [],
        )}
        getItemType={typeOf}
        renderItem={renderItem}
        keyExtractor={keyOf}
        ListHeaderComponent={
          hasReminders ? (
            <View style={styles.spaced}>
              <Reminders />
            </View>
          ) : null
        }
        ListEmptyComponent={empty}
        // A card that arrives at the top should be seen, not scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.md } });
