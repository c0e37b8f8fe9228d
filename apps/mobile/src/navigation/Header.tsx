import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import { AppText, IconButton, Row } from '@/shared/components';
import { SPACE, usePalette, WIDTH } from '@/theme';

interface HeaderProps {
  title?: string;
  /** Missing on a tab, whose title is larger. */
  onBack?: () => void;
  isModal?: boolean;
  isWide?: boolean;
  right?: ReactNode;
}

export function Header({
  title,
  onBack,
  isModal,
  isWide,
  right,
}: HeaderProps): ReactNode {
  const { common } = useText();
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Row
        gap={SPACE.xs}
        style={[styles.bar, { maxWidth: isWide ? WIDTH.wide : WIDTH.narrow }]}
      >
        {onBack && (
          <IconButton
            icon={isModal ? 'close' : 'chevron-back'}
            label={isModal ? common.close : common.back}
            onPress={onBack}
          />
        )}
        <AppText
          variant={onBack ? 'title' : 'headline'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={[styles.title, !onBack && styles.leading]}
        >
          {title}
        </AppText>
        {right}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    alignSelf: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1 },
  leading: { marginLeft: 12 },
});
