import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Chip';
import { Row } from './Layout';
import { Tappable } from './Tappable';

export function Segmented<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { muted, card, inputBorder } = usePalette();
  return (
    <Row
      role="radiogroup"
      gap={0}
      align="stretch"
      style={[styles.track, { backgroundColor: muted }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isChosen && { backgroundColor: card, borderColor: inputBorder },
            ]}
          >
            <AppText
              variant="label"
              color={isChosen ? 'text' : 'hint'}
              centered
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.card, padding: 2 },
  segment: {
    flex: 1,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
