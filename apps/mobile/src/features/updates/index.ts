import type { ScreenTable } from '@/shared/routes';
import { UpdateScreen } from './screens/UpdateScreen';
import { UploadKeysScreen } from './screens/UploadKeysScreen';

export { UpdateBanners } from './components/UpdateBanners';
export { UpdateButton } from './components/UpdateButton';
export { useArrivingFiles } from './useArrivingFiles';

export const updatesScreens: ScreenTable = {
  Update: {
    getComponent: () => UpdateScreen,
    title: ({ updates }) => updates.title,
    modal: true,
  },
  UploadKeys: {
    getComponent: () => UploadKeysScreen,
    title: ({ updates }) => updates.keys.title,
  },
};
