import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from './types';

const FULL_BLUR = 1;

export const deviceLock: DeviceLock | null = {
  isSetUp: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !==
    LocalAuthentication.SecurityLevel.NONE,

  async verify({ title, cancel }) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: title,
      cancelLabel: cancel,
    });
    return success;
  },

  hidePreview() {
    if (Platform.OS === 'ios') {
      void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
      return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the preview only of a window that also refuses screenshots.
    void ScreenCapture.preventScreenCaptureAsync();
    return () => void ScreenCapture.allowScreenCaptureAsync();
  },
};
