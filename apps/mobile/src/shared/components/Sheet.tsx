import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import {
  FADE_MS,
  RADIUS,
  SPACE,
  usePalette,
  useReducedMotion,
  WIDTH,
} from '@/theme';
import { AppText } from './AppText';
import { BehindLock } from './BehindLock';
import { IconButton } from './Button';
import { Divider, Row, Stack } from './Layout';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** After it has slid away. iOS can show another sheet only then. */
  onClosed?: () => void;
}

interface SheetParts {
  children?: ReactNode;
  /** Stays above the scrolling body. */
  header?: ReactNode;
  /** Stays below it. */
  footer?: ReactNode;
  /** False when the body scrolls by itself. It then has no padding, and shrinks to fit. */
  scroll?: boolean;
}

/** Toasts sit under an open sheet, so show its errors inside it. */
export function Sheet(props: SheetProps & SheetParts): ReactNode {
  // Most of a screen's sheets are never opened.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.visible && !hasOpened) setHasOpened(true);
  return hasOpened && <Drawer {...props} />;
}

function Drawer({
  visible,
  title,
  onClose,
  onClosed,
  children,
  header,
  footer,
  scroll = true,
}: SheetProps & SheetParts): ReactNode {
  const { card, border, backdrop, isDark } = usePalette();
  const { common } = useText();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const timing = useReducedMotion() ? 1 : FADE_MS;
  return (
    <Modal
      isVisible={visible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      // Left alone, the backdrop keeps the window's first size and misses Android's bars.
      deviceWidth={width}
      deviceHeight={height + top + bottom}
      backdropColor={backdrop}
      backdropOpacity={isDark ? 0.7 : 0.4}
      animationInTiming={timing}
      animationOutTiming={timing}
      // Any longer, and the backdrop flickers as the sheet leaves.
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      aria-label={title}
      style={styles.modal}
    >
      <BehindLock>
        {/* The modal's own `avoidKeyboard` leaves Android to resize the window, which an edge-to-edge one never does. */}
        <KeyboardAvoidingView behavior="padding" style={styles.room}>
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {
                backgroundColor: card,
                borderColor: border,
                paddingBottom: bottom,
              },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: border }]} />
            <Row style={styles.heading}>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={common.close} onPress={onClose} />
            </Row>
            {header && <View style={styles.header}>{header}</View>}
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && (
              <>
                <Divider />
                <Stack style={styles.footer}>{footer}</Stack>
              </>
            )}
          </View>
        </KeyboardAvoidingView>
      </BehindLock>
    </Modal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.narrow,
    maxHeight: '85%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: SPACE.sm,
  },
  heading: { paddingLeft: PADDING, paddingRight: SPACE.sm },
  // Without a minimum, a browser lets one long word push the close button off the screen.
  title: { flex: 1, minWidth: 0, paddingVertical: SPACE.sm },
  header: { paddingHorizontal: PADDING, paddingVertical: SPACE.xs },
  body: { padding: PADDING, paddingTop: SPACE.sm, gap: 10 },
  footer: { paddingHorizontal: PADDING, paddingVertical: SPACE.md },
});
