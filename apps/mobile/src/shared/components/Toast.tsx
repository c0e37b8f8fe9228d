import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { RADIUS, TOUCH_TARGET, WIDTH } from '@/theme';
import type { Action } from './Button';

const SHOWN_MS = { plain: 3_500, withAction: 6_000 };
const ABOVE_TAB_BAR = 72;

export function showToast(message: string, action?: Action): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? SHOWN_MS.withAction : SHOWN_MS.plain,
  });
}

interface ToastContent {
  text1?: string;
  props?: { action?: Action };
  hide?: () => void;
}

const config = {
  info: ({ text1, props, hide }: ToastContent): ReactNode => (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => hide?.()}
      action={props?.action && { ...props.action, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {text1}
    </Snackbar>
  ),
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ToastManager
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_TAB_BAR}
      showProgressBar={false}
      // A modal toast would block the screen while it shows.
      useModal={false}
    />
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', maxWidth: WIDTH.narrow, paddingBottom: 0 },
  action: { minHeight: TOUCH_TARGET },
  toast: { borderRadius: RADIUS.button },
});
