import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, ReportView, Screen } from '@/shared/components';
import { useReport } from '@/store';
import { TrackGroup } from '../components/TrackGroup';

export function GamesScreen(): ReactNode {
  const { games } = useText();
  const report = useReport('GET /games', {});
  return (
    <Screen>
      <AppText color="secondary">{games.intro}</AppText>
      <ReportView report={report}>
        {({ tracks }) =>
          tracks.map((track, index) => (
            <TrackGroup key={track.id} track={track} number={index + 1} />
          ))
        }
      </ReportView>
    </Screen>
  );
}
