import type { CompassRecord } from '@finance-habit/contract';
import { COMPASS_STATES, LEARNING_DAYS } from '@finance-habit/core/compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat, useText } from '@/i18n';
import { AppText, Icon } from '@/shared/components';
import { usePalette } from '@/theme';
import { angleOf, arcPath, ARCS, DIAL_END, pointAt } from '../dialScale';
import { dialWords, lookOf, STATE_LOOK } from '../look';
import { Needle } from './Needle';

const SIZE = 248;
const HEIGHT = 172;
const RADIUS = 100;
const THICKNESS = 14;
/** Degrees left at each end of an arc for its round cap. */
const CAP = 4.8;
const NEEDLE = 'M0,-104 L5,-68 Q0,-63 -5,-68 Z';
const OUTLOOK_MARK = 'M0,-111 L5,-120 L-5,-120 Z';
const TICKS = Array.from({ length: 29 }, (_, index) => {
  const angle = -DIAL_END + index * 8;
  return `M${pointAt(angle, index % 7 ? 84 : 81)}L${pointAt(angle, 87)}`;
}).join('');

/** Decorative: the card around it speaks its values. */
export function Dial({ compass }: { compass: CompassRecord }): ReactNode {
  const { text, secondary, inputBorder } = usePalette();
  const { ratio, outlookRatio, stale } = compass;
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
      {outlookRatio !== null && (
        <Needle
          angle={angleOf(outlookRatio)}
          size={SIZE}
          path={OUTLOOK_MARK}
          color={secondary}
        />
      )}
      {ratio !== null && (
        <Needle
          angle={angleOf(ratio)}
          size={SIZE}
          path={NEEDLE}
          color={stale ? inputBorder : text}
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
  const { state, calm, stale, learnedDays } = compass;
  const { mark } = tones[lookOf(compass).tone];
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
    const isGrey = stale || (calm && band !== 'on_track');
    const hue = tones[isGrey ? 'neutral' : STATE_LOOK[band].tone];
    const active = isGrey ? 0.6 : 1;
    return isActive
      ? arc(...ARCS[band], hue.mark, active)
      : arc(...ARCS[band], hue.accent, isGrey ? 0.24 : 0.36);
  });
}

function Centre({ compass }: { compass: CompassRecord }): ReactNode {
  const [figure, unit] = dialWords(compass, useText(), useFormat());
  if (figure === undefined) {
    return (
      <Icon name="compass-outline" size={56} tone={lookOf(compass).tone} />
    );
  }
  // The dial does not grow with the text size, so what it says is repeated in the detail.
  return (
    <>
      <AppText
        variant={figure.length > 5 ? 'figure' : 'display'}
        color={compass.stale ? 'hint' : 'text'}
        maxFontSizeMultiplier={1.1}
      >
        {figure}
      </AppText>
      <AppText variant="small" maxFontSizeMultiplier={1.2}>
        {unit}
      </AppText>
    </>
  );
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
    top: SIZE / 2 - 36,
    height: 72,
    width: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
