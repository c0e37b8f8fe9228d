import type { ScreenTable } from '@/shared/routes';
import { AddFriendScreen } from './screens/AddFriendScreen';
import { CompareScreen } from './screens/CompareScreen';
import { FriendsScreen } from './screens/FriendsScreen';
import { PersonalityScreen } from './screens/PersonalityScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    AddFriend: undefined;
    Compare: { id: string };
  }
}

export const personalityScreens: ScreenTable = {
  Personality: {
    getComponent: () => PersonalityScreen,
    title: (text) => text.personality.title,
    premium: true,
  },
  Friends: {
    getComponent: () => FriendsScreen,
    title: (text) => text.personality.friends.title,
  },
  AddFriend: {
    getComponent: () => AddFriendScreen,
    title: (text) => text.personality.add.title,
    modal: true,
  },
  Compare: {
    getComponent: () => CompareScreen,
    title: (text) => text.personality.compare.title,
    premium: true,
  },
};
