// Stands in for expo-local-authentication and expo-screen-capture. It has never been compared with a phone.

const fresh = () => ({
  hasPasscode: true,
  /** Whether the next prompt is answered by the phone's owner. */
  isOwner: true,
  prompts: 0,
  /** What hides the app in the app switcher. */
  preview: 'shown' as 'shown' | 'blurred' | 'secure',
});

export const phone = fresh();

beforeEach(() => void Object.assign(phone, fresh()));

export const SecurityLevel = { NONE: 0, SECRET: 1 };
export const getEnrolledLevelAsync = async () => Number(phone.hasPasscode);

export async function authenticateAsync() {
  phone.prompts++;
  return phone.hasPasscode && phone.isOwner
    ? { success: true }
    : { success: false, error: 'user_cancel' };
}

const show = (preview) => async () => void (phone.preview = preview);
export const enableAppSwitcherProtectionAsync = show('blurred');
export const disableAppSwitcherProtectionAsync = show('shown');
export const preventScreenCaptureAsync = show('secure');
export const allowScreenCaptureAsync = show('shown');
