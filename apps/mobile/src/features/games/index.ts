import type { TrackId } from '@finance-habit/core/games';
import type { ScreenTable } from '@/shared/routes';
import { GamesScreen } from './screens/GamesScreen';
import { LessonScreen } from './screens/LessonScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    Lesson: { id: string; trackId: TrackId; title: string };
  }
}

export const gamesScreens: ScreenTable = {
  Games: { getComponent: () => GamesScreen, title: (text) => text.games.title },
  Lesson: {
    getComponent: () => LessonScreen,
    title: (_text, { title }) => title,
  },
};
