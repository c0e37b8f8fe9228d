import { useState } from 'react';
import { errorText } from '@/i18n';

interface FriendChange {
  isBusy: boolean;
  error: string | null;
  run: (change: Promise<unknown>) => void;
}

/** Follows an accept or a removal. Neither is queued, so that a member always knows who can see them. */
export function useFriendChange(): FriendChange {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  return {
    isBusy,
    error,
    run(change) {
      setIsBusy(true);
      setError(null);
      void change
        .catch((failure: unknown) => setError(errorText(failure)))
        .then(() => setIsBusy(false));
    },
  };
}
