import { useState } from 'react';
import type { SheetProps } from './Sheet';

interface SheetControl {
  props: Omit<SheetProps, 'title'>;
  open: () => void;
  /** For what removes the sheet's owner or opens another sheet: iOS drops either while a sheet is still leaving. */
  closeThen: (action: () => void) => void;
}

export function useSheet(): SheetControl {
  const [visible, setVisible] = useState(false);
  const [next, setNext] = useState<{ action: () => void }>();
  return {
    props: {
      visible,
      onClose: () => setVisible(false),
      onClosed() {
        setNext(undefined);
        next?.action();
      },
    },
    open: () => setVisible(true),
    closeThen(action) {
      setNext({ action });
      setVisible(false);
    },
  };
}
