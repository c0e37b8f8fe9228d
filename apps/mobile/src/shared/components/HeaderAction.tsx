import { useEffect, useLayoutEffect, useRef } from 'react';
import type { IconName } from '@/theme';
import { useNavigator } from '../routes';
import { Button, IconButton } from './Button';

interface HeaderActionProps {
  label: string;
  /** Without one, the label shows as a link. */
  icon?: IconName;
  onPress: () => void;
}

/** Render it anywhere in a screen to put one button at the right of its header. */
export function HeaderAction({
  label,
  icon,
  onPress,
}: HeaderActionProps): null {
  const navigator = useNavigator();
  const latest = useRef(onPress);
  useEffect(() => {
    latest.current = onPress;
  });
  useLayoutEffect(() => {
    const action = { label, onPress: () => latest.current() };
    navigator.setOptions({
      headerRight: () =>
        icon ? (
          <IconButton icon={icon} {...action} />
        ) : (
          <Button kind="text" {...action} />
        ),
    });
    return () => navigator.setOptions({ headerRight: undefined });
  }, [navigator, label, icon]);
  return null;
}
