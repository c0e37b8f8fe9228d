import { clamp } from '@finance-habit/core/money';
import { HIGHEST_PERCENT, LOWEST_PERCENT } from '@finance-habit/core/scenarios';
import Slider from '@react-native-community/slider';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  IconButton,
  Row,
  Stack,
  useFieldError,
} from '@/shared/components';
import { TOUCH_TARGET, usePalette } from '@/theme';
import { percentText } from '../wording';

const STEP = 5;

/** The buttons serve keyboards and screen readers, which the web's slider doesn't. */
export function PercentField(): ReactNode {
  const text = useText();
  const format = useFormat();
  const { border, tones } = usePalette();
  const [{ value }, , { setValue }] = useField<number>('changePct');
  const error = useFieldError('changePct');
  const shown = percentText(value, text, format);
  const move = (to: number): void =>
    void setValue(clamp(Math.round(to), LOWEST_PERCENT, HIGHEST_PERCENT));
  return (
    <Stack gap={0}>
      <AppText variant="figure" centered aria-live="polite">
        {shown}
      </AppText>
      <Row gap={0}>
        <IconButton
          icon="remove-circle-outline"
          label={text.whatif.directions.less}
          disabled={value <= LOWEST_PERCENT}
          onPress={() => move(value - STEP)}
        />
        <Slider
          testID="percent"
          aria-label={text.whatif.modes.changePct}
          aria-valuemin={LOWEST_PERCENT}
          aria-valuemax={HIGHEST_PERCENT}
          aria-valuenow={value}
          aria-valuetext={shown}
          minimumValue={LOWEST_PERCENT}
          maximumValue={HIGHEST_PERCENT}
          step={STEP}
          value={value}
          onValueChange={move}
          tapToSeek
          thumbSize={24}
          thumbTintColor={tones.green.mark}
          minimumTrackTintColor={border}
          maximumTrackTintColor={border}
          style={styles.slider}
        />
        <IconButton
          icon="add-circle-outline"
          label={text.whatif.directions.more}
          disabled={value >= HIGHEST_PERCENT}
          onPress={() => move(value + STEP)}
        />
      </Row>
      {!!error && (
        <AppText variant="small" color="red" role="alert" centered>
          {error}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
