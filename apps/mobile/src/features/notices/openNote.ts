import type { Note } from '@/services/notifier';
import { navigationRef } from '@/shared/routes';

export function openNote(note: Note): void {
  // The tap that starts the app can come before its first screen.
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openNote(note);
    });
    return;
  }
  const { navigate } = navigationRef;
  const id = note.targetId ?? '';
  switch (note.target) {
    case 'card':
      return navigate('Insight', { id });
    case 'feed':
      return navigate('Tabs', { screen: 'Insights' }, { pop: true });
    case 'links':
      return navigate('LinkAccounts');
    case 'planning':
      return navigate('Planning');
    case 'compass':
      return navigate('Compass');
    case 'goal':
      return navigate('Goal', { id });
    case 'badge':
      return navigate('Achievement', { code: id });
  }
}
