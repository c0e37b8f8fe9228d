import type { CompassRecord } from '@finance-habit/contract';
import { COMPASS_STATES, LEARNING_DAYS } from '@finance-habit/core/compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat, useText } from '@/i18n';
import { AppText, Icon } from '@/shared/components';
import { usePalette } from '@/theme';
import { angleOf, arcPath, ARCS, DIAL_END, pointAt } from '../dialScale';
import { STATE_LOOK, verdictLook } from '../look';
import { Needle } from './Needle';

const SIZE = 224;
const HEIGHT = 166;
const RADIUS = 100;
const THICKNESS = 14;
/** Degrees left at each end of an arc for its round cap. */
const CAP = 4.8;
const NEEDLE = 'M0,-104 L5,-68 Q0,-63 -5,-68 Z';
const TICKS = Array.from({ length: 29 }, (_, index) => {
  const angle = -DIAL_END + index * 8;
  return `M${pointAt(angle, index % 7 ? 84 : 81)}L${pointAt(angle, 87)}`;
}).join('');

/** Decorative: the card around it speaks its values. */
export function Dial({ compass }: { compass: CompassRecord }): ReactNode {
  const { text, inputBorder } = usePalette();
  const { ratio, muted, stale } = compass;
  return (
    <View aria-hidden style={styles.dial}>
      <Svg
        width={SIZE}
        height={HEIGHT}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${HEIGHT}`}
      >
        <Path d={TICKS} stroke={inputBorder} opacity={0.5} />
        <Arcs compass={compass} />
      </Svg>
      {/* A stale headline speaks of an earlier month than the pointer would. */}
      {ratio !== null && !stale && (
        <Needle
          angle={angleOf(ratio)}
          size={SIZE}
          path={NEEDLE}
          color={muted ? inputBorder : text}
        />
      )}
      <View style={styles.centre}>
        <Centre compass={compass} />
      </View>
    </View>
  );
}

function Arcs({ compass }: { compass: CompassRecord }): ReactNode {
  const { tones } = usePalette();
  const { state, muted, learnedDays } = compass;
  const { mark } = tones[verdictLook(compass).tone];
  const arc = (
    from: number,
    to: number,
    color: string,
    opacity: number,
  ): ReactNode => (
    <Path
      key={`${from} ${opacity}`}
      d={arcPath(from + CAP, Math.max(from + CAP + 0.1, to - CAP), RADIUS)}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={THICKNESS}
      strokeLinecap="round"
    />
  );
  if (state === null) {
    const learned = (2 * DIAL_END * (learnedDays ?? 0)) / LEARNING_DAYS;
    return [
      arc(-DIAL_END, DIAL_END, mark, 0.2),
      learned > 0 && arc(-DIAL_END, learned - DIAL_END, mark, 1),
    ];
  }
  return COMPASS_STATES.map((band) => {
    const isActive = band === state;
    const hue = tones[muted ? 'neutral' : STATE_LOOK[band].tone];
    return isActive && !muted
      ? arc(...ARCS[band], hue.mark, 1)
      : arc(...ARCS[band], hue.accent, muted ? 0.24 : 0.36);
  });
}

function Centre({ compass }: { compass: CompassRecord }): ReactNode {
  const text = useText().compass;
  const format = useFormat();
  const { daily, learnedDays } = compass;
  if (!daily && learnedDays === null) {
    return (
      <Icon name="compass-outline" size={56} tone={verdictLook(compass).tone} />
    );
  }
  const figure = daily
    ? format.roundedMoney(daily.amount)
    : String(learnedDays);
  // The dial does not grow with the text size, so large text repeats this below it.
  return (
    <>
      <AppText variant="small" maxFontSizeMultiplier={1}>
        {daily ? text.about : ' '}
      </AppText>
      <AppText
        variant={figure.length > 5 ? 'figure' : 'display'}
        maxFontSizeMultiplier={1}
      >
        {figure}
      </AppText>
      <AppText
        variant="small"
        color="secondary"
        centered
        maxFontSizeMultiplier={1}
        style={styles.note}
      >
        {daily ? withoutOrphan(daily.note) : text.ofDays(LEARNING_DAYS)}
      </AppText>
    </>
  );
}

function withoutOrphan(words: string): string {
  return words.replace(/ (?=\S+$)/, '\u00a0');
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  centre: {
    position: 'absolute',
    top: SIZE / 2 - 50,
    height: 100,
    width: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  note: { width: 112, height: 36 },
});
