import { ApiError, send } from '@/services/api';
import { readOutbox, writeOutbox } from '@/services/cache';
import {
  getState,
  isCurrent,
  setState,
  type MemberState,
  type QueuedEdit,
  type Session,
} from '../state';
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

export async function storedPending(memberId: string): Promise<Pending> {
  const { outbox = [], refusals = [] } =
    (await readOutbox<Partial<Pending>>(memberId)) ?? {};
  return {
    outbox,
    refusals: refusals.map(({ id, error }) => ({
      id,
      error: new ApiError(error.status, error.problem),
    })),
  };
}

export function changeOutbox(
  change: (outbox: readonly QueuedEdit[]) => readonly QueuedEdit[],
): Promise<void> {
  return changePending({ outbox: change(getState().outbox) });
}

async function changePending(changes: Partial<Pending>): Promise<void> {
  const { session } = getState();
  if (!session) return;
  publish(changes);
  const { outbox, refusals } = getState();
  const isSaved = await writeOutbox(session.memberId, { outbox, refusals });
  if (isCurrent(session)) {
    const isWaiting = outbox.some(({ isSent }) => !isSent);
    setState({ isOutboxAtRisk: !isSaved && isWaiting });
  }
}

/** Sends edits in order. Throws at the first that may succeed later, which stays at the front. */
export async function replayOutbox(session: Session): Promise<void> {
  while (isCurrent(session)) {
    const edit = getState().outbox.find(({ isSent }) => !isSent);
    if (!edit) return;
    const outcome = await deliver(edit);
    if (!isCurrent(session)) return;
    const form = awaitedEdits.get(edit.id);
    form?.(outcome);
    const { outbox, refusals } = getState();
    await changePending(
      outcome.status === 'refused'
        ? {
            outbox: outbox.filter((other) => other !== edit),
            refusals: form
              ? refusals
              : [...refusals, { id: edit.id, error: outcome.error }],
          }
        : {
            outbox: outbox.map((other) =>
              other === edit ? { ...edit, isSent: true } : other,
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
  void changePending({ refusals: [] });
}
