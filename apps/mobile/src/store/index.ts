export type { Effect } from './effects';
export * from './hooks';
export * from './slices/editsSlice';
export { openLock, switchLock } from './slices/lockSlice';
export { dismissRefusals, type EditOutcome } from './slices/outboxSlice';
export { changePreferences } from './slices/preferencesSlice';
export {
  beginSession,
  changeServer,
  dismissRecoveryCode,
  expireSession,
  forgetMember,
  onSignOut,
  restoreSession,
  signOut,
} from './slices/sessionSlice';
export { sync, syncAfresh } from './slices/syncSlice';
export { startStore } from './startStore';
export { getState, useStore, type Preferences, type State } from './state';
export * from './useReport';
export * from './useRunningStore';
