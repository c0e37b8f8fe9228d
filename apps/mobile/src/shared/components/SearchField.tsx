import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useText } from '@/i18n';
import { FONT, RADIUS, TOUCH_TARGET, usePalette } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactNode {
  const { common } = useText();
  const { inputBorder, text, hint } = usePalette();
  return (
    <Row style={[styles.field, { borderColor: inputBorder }]}>
      <Icon name="search" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={hint}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={common.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

/** Text as a search compares it: "Café" finds "CAFE". */
export function searchable(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADIUS.field, paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONT.regular,
    fontSize: 16,
    // The caret shows focus, and a browser's ring would cut through the border.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
