import { useDeferredValue, type ReactNode } from 'react';

/** The end of a long screen, or whatever else can wait. It is drawn just after the top, which so shows sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
