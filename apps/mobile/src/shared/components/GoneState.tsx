import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import type { IconName } from '@/theme';
import { useNavigator } from '../routes';
import { EmptyState } from './EmptyState';

interface GoneStateProps {
  icon: IconName;
  title: string;
  body?: string;
}

/** For a screen whose subject no longer exists. It offers the way back. */
export function GoneState(props: GoneStateProps): ReactNode {
  const { common } = useText();
  const navigator = useNavigator();
  const back = { label: common.back, onPress: navigator.goBack };
  return <EmptyState {...props} action={back} />;
}
