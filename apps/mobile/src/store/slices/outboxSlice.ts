import { ApiError, send } from '@/services/api';
import { memberValue } from '@/services/cache';
import {
  getState,
  isCurrent,
  setState,
  type QueuedEdit,
  type Session,
} from '../state';
import { publish } from './recordsSlice';

export type EditOutcome<Result> =
  | { status: 'saved'; result: Result }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError };

export const savedOutbox = memberValue<readonly QueuedEdit[]>('outbox');

/** Forms that wait for an edit's answer, by the edit's id. They show a refusal themselves. */
export const awaitedEdits = new Map<
  string,
  (outcome: EditOutcome<unknown>) => void
>();

export async function restoreOutbox(session: Session): Promise<void> {
  const outbox = await savedOutbox.read(session.memberId);
  if (Array.isArray(outbox) && isCurrent(session)) publish({ outbox });
}

export async function changeOutbox(
  change: (outbox: readonly QueuedEdit[]) => readonly QueuedEdit[],
): Promise<void> {
  const { session } = getState();
  if (!session) return;
  const outbox = change(getState().outbox);
  publish({ outbox });
  const isSaved = await savedOutbox.write(session.memberId, outbox);
  if (isCurrent(session)) {
    setState({ isOutboxAtRisk: !isSaved && outbox.length > 0 });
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
    if (outcome.status === 'refused' && !form) {
      const refusal = { id: edit.id, error: outcome.error };
      setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
    }
    await changeOutbox((outbox) =>
      outcome.status === 'refused'
        ? outbox.filter(({ id }) => id !== edit.id)
        : outbox.map((other) =>
            other.id === edit.id ? { ...other, isSent: true } : other,
          ),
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
  setState({ refusals: [] });
}
