import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CompassCard } from '@/features/compass';
import { AttentionGoalCard } from '@/features/goals';
import { StreakStrip } from '@/features/habits';
import { SignalChips, TodayInsightCard } from '@/features/insights';
import { LinkBanners } from '@/features/links';
import { NoticeBanner } from '@/features/notices';
import { HabitScoreTile } from '@/features/score';
import { OpenQuestionCard } from '@/features/transactions';
import { UpdateBanners } from '@/features/updates';
import { useText } from '@/i18n';
import {
  Banner,
  BelowTheFold,
  FirstSync,
  LinkPrompt,
  Row,
  Screen,
  Skeleton,
  Stack,
} from '@/shared/components';
import { useIsLoaded, useList, useStore, useView } from '@/store';
import { SPACE } from '@/theme';
import { AccountsCard } from '../components/AccountsCard';
import { Explore } from '../components/Explore';
import { MonthCard } from '../components/MonthCard';
import { RecentCard } from '../components/RecentCard';

const TWO_COLUMNS_FROM = 720;

export function HomeScreen(): ReactNode {
  return <Screen wide>{useIsLoaded() ? <Dashboard /> : <FirstSync />}</Screen>;
}

function Dashboard(): ReactNode {
  const { home } = useText();
  const month = useView('month');
  const isAwaitingBank = useList('links').some(
    ({ status, lastSyncAt }) => status === 'connected' && !lastSyncAt,
  );
  const isPaging = useStore((state) => state.isLoadingRows && state.isSyncing);
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  const syncing = (isAwaitingBank || isPaging) && (
    <Banner tone="green" icon="sync-outline" title={home.syncing} />
  );

  if (!month) {
    return (
      <>
        <LinkBanners />
        <UpdateBanners />
        {syncing}
        {syncing ? <Skeleton /> : <LinkPrompt />}
        <Explore />
      </>
    );
  }
  const Columns = isWide ? Row : Stack;
  return (
    <>
      <LinkBanners />
      <UpdateBanners />
      {syncing}
      <Columns gap={SPACE.md} align={isWide ? 'flex-start' : undefined}>
        <Stack gap={12} grow={isWide}>
          <CompassCard />
          <OpenQuestionCard />
          <MonthCard summary={month} />
          <AttentionGoalCard />
          <TodayInsightCard />
          <BelowTheFold>
            <SignalChips />
          </BelowTheFold>
        </Stack>
        <Stack gap={SPACE.md} grow={isWide}>
          <BelowTheFold>
            <StreakStrip />
            <HabitScoreTile />
            <NoticeBanner />
            <Explore />
            <AccountsCard />
            <RecentCard />
          </BelowTheFold>
        </Stack>
      </Columns>
    </>
  );
}
