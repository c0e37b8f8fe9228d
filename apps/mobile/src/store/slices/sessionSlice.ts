import type { Tokens } from '@finance-habit/contract';
import { call, eraseTokens, keepTokens, savedSignIn } from '@/services/api';
import { eraseMemberStorage } from '@/services/cache';
import { vault } from '@/services/vault';
import { getState, NO_MEMBER, setState, type Session } from '../state';
import { openLock, restoreLock } from './lockSlice';
import { erasePending, storedPending } from './outboxSlice';
import { changePreferences, restorePreferences } from './preferencesSlice';
import { publish, restoreRecords } from './recordsSlice';
import { restoreReports } from './reportsSlice';
import { moveToServer, restoreServer } from './serverSlice';
import { sync } from './syncSlice';

// Kept until the member has it, since the app may be closed while they open a password manager.
const RECOVERY_KEY = 'recoveryCode';

const signOutTasks = new Set<() => unknown>();

/** Registers something to clear whenever a sign-in ends. Returns a function that takes it back. */
export function onSignOut(task: () => unknown): () => void {
  signOutTasks.add(task);
  return () => void signOutTasks.delete(task);
}

async function open(
  session: Session,
  recoveryCode: string | null,
): Promise<void> {
  const opened = { ...NO_MEMBER, session, recoveryCode };
  // Before any screen can queue an edit, which would be stored over the ones that wait.
  await storedPending(session.memberId)
    .then((pending) => publish({ ...opened, ...pending }))
    .catch(() => setState(opened));
  setState({ hasExpired: false });
  for (const restore of [restoreReports, restoreRecords]) {
    // Whatever is damaged is left behind, and the first sync starts from nothing.
    await restore(session).catch(() => undefined);
  }
}

/** Brings back the last sign-in and its cache, with no network. Does nothing once the app has started. */
export async function restoreSession(): Promise<void> {
  if (getState().isStarted) return;
  const [saved, recoveryCode] = await Promise.all([
    savedSignIn().catch(() => null),
    vault.read(RECOVERY_KEY).catch(() => null),
    restorePreferences(),
    restoreServer(),
    restoreLock(),
  ]);
  if (saved && getState().serverAddress)
    await open({ memberId: saved.memberId, isNew: false }, recoveryCode);
  setState({ isStarted: true });
}

/** Takes the answer of a sign-in or a recovery. A recovery code in it is shown first. */
export async function beginSession(
  answer: Tokens & { recoveryCode?: string },
  { isNew = false }: { isNew?: boolean } = {},
): Promise<void> {
  const memberId = await keepTokens(answer);
  const { recoveryCode = null } = answer;
  if (recoveryCode) await vault.write(RECOVERY_KEY, recoveryCode);
  openLock();
  await open({ memberId, isNew }, recoveryCode);
  changePreferences({ hasSignedIn: true });
  void sync();
}

export function dismissRecoveryCode(): void {
  setState({ recoveryCode: null });
  void vault.erase(RECOVERY_KEY);
}

/** Erases everything that the device holds about the member, without telling the server. */
export async function forgetMember(): Promise<void> {
  await endSession(false);
}

/** Unsent edits are kept, and go out if the same member signs in again. */
export async function expireSession(): Promise<void> {
  if (getState().session) await endSession(true);
}

export async function signOut(): Promise<void> {
  const saved = await savedSignIn().catch(() => null);
  await forgetMember();
  if (!saved) return;
  const body = { refreshToken: saved.refreshToken };
  // Offline, the erased token simply runs out.
  await call('POST /auth/signout', { body }).catch(() => undefined);
}

/** Nothing that came from one server is kept for another. */
export async function changeServer(address: string): Promise<void> {
  await signOut();
  await moveToServer(address);
}

async function endSession(hasExpired: boolean): Promise<void> {
  const { session, records } = getState();
  const language = records.views.user?.language;
  if (language) changePreferences({ language });
  setState({ ...NO_MEMBER, hasExpired });
  await Promise.allSettled([
    eraseTokens(),
    vault.erase(RECOVERY_KEY),
    eraseMemberStorage(),
    session && !hasExpired && erasePending(session.memberId),
    ...[...signOutTasks].map(async (task) => task()),
  ]);
}
