import type { InputOf, OutputOf, RouteKey } from '@finance-habit/contract';
import { call, type InputArgument } from '@/services/api';
import { newId } from '@/services/device';
import type { Effect } from '../effects';
import { getState, type QueuedEdit } from '../state';
import { awaitedEdits, changeOutbox, type EditOutcome } from './outboxSlice';
import { sync } from './syncSlice';

/** How long a form waits for the server before it leaves its edit to the outbox. */
const PATIENCE_MS = 8_000;

function enqueue(edit: Omit<QueuedEdit, 'isSent'>): Promise<void> {
  return changeOutbox((outbox) => [...outbox, { ...edit, isSent: false }]);
}

/** Stores the edit, shows its `effects`, and sends the call when it can. A refusal undoes them and shows a banner. */
export function queueEdit<Key extends RouteKey>(
  route: Key,
  input: InputOf<Key>,
  effects: readonly Effect[] = [],
): void {
  void enqueue({ id: newId(), request: { route, ...input }, effects }).then(
    sync,
  );
}

/** As `queueEdit`, but waits for the answer and the sync after it, so that a form can show a refusal inline. */
export async function sendEdit<Key extends RouteKey>(
  route: Key,
  input: InputOf<Key>,
  effects: readonly Effect[] = [],
): Promise<EditOutcome<OutputOf<Key>>> {
  const id = newId();
  let outcome: EditOutcome<unknown> = { status: 'queued' };
  const refused = new Promise<void>((resolve) => {
    awaitedEdits.set(id, (answer) => {
      outcome = answer;
      if (answer.status === 'refused') resolve();
    });
  });
  await enqueue({ id, request: { route, ...input }, effects });
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, getState().isOffline ? 0 : PATIENCE_MS);
    void Promise.race([refused, sync()]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  awaitedEdits.delete(id);
  return outcome as EditOutcome<OutputOf<Key>>;
}

/** For what needs a connection and is never queued. Throws an `ApiError` when it fails. */
export async function callAndSync<Key extends RouteKey>(
  route: Key,
  ...input: InputArgument<Key>
): Promise<OutputOf<Key>> {
  const result = await call(route, ...input);
  await sync();
  return result;
}
