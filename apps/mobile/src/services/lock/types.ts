/** The phone's own biometrics and passcode. */
export interface DeviceLock {
  /** False on a phone that has no passcode. */
  isSetUp: () => Promise<boolean>;
  /** Shows the system's prompt, and tells whether the owner answered it. */
  verify: (prompt: { title: string; cancel: string }) => Promise<boolean>;
  /** Hides the app in the app switcher. Returns a function that shows it again. */
  hidePreview: () => () => void;
}
