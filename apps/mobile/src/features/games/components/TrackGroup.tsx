import type { GameTrack } from '@finance-habit/contract';
import {
  isPremiumTrack,
  QUESTIONS_A_LESSON,
  type TrackId,
} from '@finance-habit/core/games';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useIsPremium, useList } from '@/store';
import type { IconName, Tone } from '@/theme';

const LOOKS: Record<TrackId, { icon: IconName; tone: Tone }> = {
  everyday: { icon: 'wallet-outline', tone: 'blue' },
  saving: { icon: 'leaf-outline', tone: 'teal' },
  borrowing: { icon: 'card-outline', tone: 'orange' },
  future: { icon: 'shield-checkmark-outline', tone: 'violet' },
};
const LOCKED = { icon: 'lock-closed-outline', tone: 'neutral' } as const;
const MASTERED = { icon: 'checkmark-circle', tone: 'green' } as const;

interface TrackGroupProps {
  track: GameTrack;
  number: number;
}

export function TrackGroup({ track, number }: TrackGroupProps): ReactNode {
  const { games, common } = useText();
  const navigator = useNavigator();
  const progress = useList('gameProgress');
  const isLocked = !useIsPremium() && isPremiumTrack(track.id);
  return (
    <RowGroup caption={games.track(number, track.title)}>
      {track.lessons.map(({ id, title }) => {
        const best = progress.find((lesson) => lesson.id === id)?.bestScore;
        const look = best === QUESTIONS_A_LESSON ? MASTERED : LOOKS[track.id];
        const standing =
          best === undefined
            ? games.notPlayed
            : games.best(best, QUESTIONS_A_LESSON);
        return (
          <ListRow
            key={id}
            {...(isLocked ? LOCKED : look)}
            title={title}
            description={isLocked ? common.premium : standing}
            onPress={() =>
              navigator.navigate('Lesson', { id, trackId: track.id, title })
            }
          />
        );
      })}
    </RowGroup>
  );
}
