import { ApiError, send } from '@/services/api';
import {
  eraseOutbox,
  oneAtATime,
  readOutbox,
  writeOutbox,
} from '@/services/cache';
import {
  getState,
  isCurrent,
  type MemberState,
  type QueuedEdit,
  type Session,
} from '../state';
import { upgradeEdit } from '../upgrades';
import { publish } from './recordsSlice';

export type EditOutcome<Result> =
  | { status: 'saved'; result: Result }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError };

/** Stored as one, so that a refused edit is never gone before the member has read why. */
type Pending = Pick<MemberState, 'outbox' | 'refusals'>;

/** Forms that wait for an edit's answer, by the edit's id. They show a refusal themselves. */
export const awaitedEdits = new Map<
  string,
  (outcome: EditOutcome<unknown>) => void
>();

// Each change starts from the one before it, which may still be on its way to the disk.
const inOrder = oneAtATime();

export function storedPending(memberId: string): Promise<Pending> {
  return inOrder(() => readPending(memberId));
}

export function erasePending(memberId: string): Promise<void> {
  return inOrder(() => eraseOutbox(memberId));
}

async function readPending(memberId: string): Promise<Pending> {
  const { outbox = [], refusals = [] } =
    (await readOutbox<Partial<Pending>>(memberId)) ?? {};
  return {
    outbox: outbox.map(upgradeEdit),
    refusals: refusals.map(({ id, error }) => ({
      id,
      error: new ApiError(error.status, error.problem),
    })),
  };
}

export function changeOutbox(
  change: (outbox: readonly QueuedEdit[]) => readonly QueuedEdit[],
): Promise<void> {
  return changePending(({ outbox }) => ({ outbox: change(outbox) }));
}

/** Stores a change and only then shows it, so that what the member has seen outlives the app. */
async function changePending(
  change: (pending: Pending) => Partial<Pending>,
): Promise<void> {
  const { session } = getState();
  if (!session) return;
  const { memberId } = session;
  await inOrder(async () => {
    // If the sign-in expired meanwhile, the edit waits with the others for the member's return.
    const before = isCurrent(session)
      ? getState()
      : await readPending(memberId);
    const { outbox, refusals } = { ...before, ...change(before) };
    const isSaved = await writeOutbox(memberId, { outbox, refusals });
    if (!isCurrent(session)) return;
    const isWaiting = outbox.some(({ isSent }) => !isSent);
    publish({ outbox, refusals, isOutboxAtRisk: !isSaved && isWaiting });
  });
}

/** Sends edits in order. Throws at the first that may succeed later, which stays at the front. */
export async function replayOutbox(session: Session): Promise<void> {
  // There may be room by now.
  if (getState().isOutboxAtRisk) await changePending(() => ({}));
  while (isCurrent(session)) {
    const edit = getState().outbox.find(({ isSent }) => !isSent);
    if (!edit) return;
    const outcome = await deliver(edit);
    if (!isCurrent(session)) return;
    const form = awaitedEdits.get(edit.id);
    form?.(outcome);
    await changePending(({ outbox, refusals }) =>
      outcome.status === 'refused'
        ? {
            outbox: outbox.filter((other) => other.id !== edit.id),
            refusals: form
              ? refusals
              : [...refusals, { id: edit.id, error: outcome.error }],
          }
        : {
            outbox: outbox.map((other) =>
              other.id === edit.id ? { ...edit, isSent: true } : other,
            ),
          },
    );
  }
}

async function deliver(edit: QueuedEdit): Promise<EditOutcome<unknown>> {
  try {
    const result = await send({ ...edit.request, idempotencyKey: edit.id });
    return { status: 'saved', result };
  } catch (error) {
    if (!(error instanceof ApiError) || error.isPassing) throw error;
    return { status: 'refused', error };
  }
}

export function dismissRefusals(): void {
  void changePending(() => ({ refusals: [] }));
}
