import { create } from 'zustand';
import { errorText } from '@/i18n';
import { ApiError, sendStatements } from '@/services/api';
import { pickFiles, type Arrival } from '@/services/statementFiles';
import { showToast } from '@/shared/components';
import { navigationRef, whenNavigable } from '@/shared/routes';
import { getState, sync } from '@/store';

type Files = Arrival['files'];

/** Where the files in hand have got to. `held` waits for the member's consent, or for a connection. */
export type Delivery =
  | { step: 'idle' | 'saved' | 'nothingNew' | 'needsAnswer' }
  | { step: 'held'; files: Files }
  | { step: 'sending'; files: Files; share: number }
  | { step: 'failed'; files: Files; message: string; canRetry: boolean };

export const useDelivery = create<Delivery>(() => ({ step: 'idle' }));

let queue = Promise.resolve();
let signIn = new AbortController();

function advance(next: Delivery): void {
  const last = useDelivery.getState();
  if ('files' in last && !('files' in next && next.files === last.files)) {
    for (const file of last.files) file.release();
  }
  useDelivery.setState(next, true);
}

/** Lets go of any files that are not on their way. */
export function clearDelivery(): void {
  if (useDelivery.getState().step !== 'sending') advance({ step: 'idle' });
}

/** At sign-out, so that one member's files never reach the next. */
export function dropDelivery(): void {
  signIn.abort();
  signIn = new AbortController();
  advance({ step: 'idle' });
}

/** The first of Update's two taps. The second is the file. */
export function chooseStatements(): void {
  pickFiles().then(
    (files) => files.length > 0 && deliver({ files, needsConsent: false }),
    (error: unknown) => showToast(errorText(error)),
  );
}

/** Shows Update and sends the files, after any that are already on their way. */
export function deliver({ files, needsConsent }: Arrival): void {
  const { signal } = signIn;
  queue = queue.then(() => {
    if (signal.aborted) return undefined;
    advance({ step: 'held', files });
    showUpdate();
    const mustWait = needsConsent || getState().isOffline;
    return mustWait ? undefined : send(files, signal);
  });
}

function showUpdate(): void {
  whenNavigable(() =>
    navigationRef.navigate('Update', undefined, { pop: true }),
  );
}

async function send(files: Files, signal: AbortSignal): Promise<void> {
  const onProgress = (share: number): void =>
    advance({ step: 'sending', files, share });
  onProgress(0);
  const outcome = await sendStatements(files, { onProgress, signal }).then(
    async ({ isNews, waiting }): Promise<Delivery> => {
      await sync();
      if (waiting) return { step: 'needsAnswer' };
      return { step: isNews ? 'saved' : 'nothingNew' };
    },
    (error: unknown): Delivery => ({
      step: 'failed',
      files,
      message: errorText(error),
      canRetry: error instanceof ApiError && error.isPassing,
    }),
  );
  if (signal.aborted) return;
  advance(outcome);
  // The member may have closed it meanwhile.
  showUpdate();
}
