import { useEffect, useState } from 'react';
import { claimStorage } from '@/services/soleTab';
import { startStore } from './startStore';

interface Running {
  /** Another browser tab has the app, and the store here is stopped and empty. */
  isElsewhere: boolean;
  resume: () => void;
}

export function useRunningStore(): Running {
  const [isElsewhere, setIsElsewhere] = useState(false);
  useEffect(() => {
    if (isElsewhere) return undefined;
    const release = claimStorage(() => {
      // At once: a hidden tab may not render for a while.
      stop();
      setIsElsewhere(true);
    });
    const stop = startStore();
    return () => {
      release();
      stop();
    };
  }, [isElsewhere]);
  return { isElsewhere, resume: () => setIsElsewhere(false) };
}
