import type { Note } from '@/services/notifier';
import { navigationRef } from '@/shared/routes';

export function openNote(note: Note): void {
  const { navigate } = navigationRef;
  switch (note.target) {
    case 'card':
      return navigate('Tabs', { screen: 'Insights' }, { pop: true });
    case 'feed':
      return navigate('Tabs', { screen: 'Insights' }, { pop: true });
    case 'links':
      return navigate('LinkAccounts');
    case 'planning':
      return navigate('Planning');
    case 'compass':
      return navigate('Compass');
    case 'goal':
      return navigate('Goals');
    case 'badge':
      return navigate('Achievements');
  }
}
