import type { FriendComparison } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Banner,
  GoneState,
  Pill,
  ProgressBar,
  ReportView,
  Screen,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useView } from '@/store';
import { Portrait } from '../components/Portrait';
import { useComparisons } from '../useFriendReports';

function SideBySide({ friend }: { friend: FriendComparison }): ReactNode {
  const text = useText().personality;
  const format = useFormat();
  const own = useView('personality');
  const { displayName, personality, similarity, isTwin, isSample } = friend;
  return (
    <>
      {isSample && (
        <Banner
          tone="amber"
          icon="flask-outline"
          title={text.compare.sample}
          body={text.compare.sampleBody}
        />
      )}
      {similarity === null ? (
        <Banner title={text.compare.notYet} />
      ) : (
        <>
          <Stack align="center">
            <AppText variant="display" centered>
              {text.compare.alike(format.percent(similarity / 100))}
            </AppText>
            {isTwin && <Pill label={text.twin} tone="green" icon="sparkles" />}
          </Stack>
          <ProgressBar
            value={similarity / 100}
            label={text.compare.similarity}
          />
        </>
      )}
      <Portrait caption={text.compare.you} personality={own} />
      <Portrait caption={displayName} personality={personality} />
      <AppText variant="small" centered>
        {text.compare.note}
      </AppText>
    </>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { personality: text } = useText();
  const report = useComparisons();
  return (
    <Screen>
      <ReportView report={report}>
        {({ comparisons }) => {
          const friend = comparisons.find(({ id }) => id === route.params.id);
          return friend ? (
            <SideBySide friend={friend} />
          ) : (
            <GoneState icon="people-outline" title={text.compare.gone} />
          );
        }}
      </ReportView>
    </Screen>
  );
}
