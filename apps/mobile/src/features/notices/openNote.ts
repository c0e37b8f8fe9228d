import type { Note } from '@/services/notifier';
import { navigationRef, whenNavigable } from '@/shared/routes';

export function openNote(note: Note): void {
  whenNavigable(() => showTarget(note));
}

function showTarget(note: Note): void {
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
    case 'update':
      return navigate('Update');
    case 'badge':
      return navigate('Achievement', { code: id });
  }
}
