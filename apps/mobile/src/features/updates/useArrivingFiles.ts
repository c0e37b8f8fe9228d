import { useEffect } from 'react';
import { receiveFiles } from '@/services/statementFiles';
import { deliver, dropDelivery } from './delivery';

/** Takes files that are shared, opened, dropped or pasted, for as long as a member is signed in. */
export function useArrivingFiles(): void {
  useEffect(() => {
    const stop = receiveFiles(deliver);
    return () => {
      stop();
      dropDelivery();
    };
  }, []);
}
