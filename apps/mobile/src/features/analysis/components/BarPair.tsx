import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useFormat } from '@/i18n';
import {
  AppText,
  NameAndFigure,
  Pill,
  Row,
  Stack,
  Tappable,
} from '@/shared/components';
import { usePalette, type Tone } from '@/theme';

const BAR = 8;
const GAP = 3;

interface Bar {
  label: string;
  amount: string;
  onPress: () => void;
}

interface BarPairProps {
  name: string;
  now: Bar;
  usual: Bar;
  difference: string;
  /** The amount that fills the width. */
  scale: number;
  /** Says why a difference is harmless. */
  excuse?: string;
}

/** An amount above its average. Each opens its own transactions. */
export function BarPair({
  name,
  now,
  usual,
  difference,
  scale,
  excuse,
}: BarPairProps): ReactNode {
  const format = useFormat();
  const { tones, inputBorder } = usePalette();
  const bars = [
    { ...now, color: tones.blue.mark },
    { ...usual, color: inputBorder },
  ];
  const rise = Number(difference);
  const verdict: Tone = rise > 0 ? 'amber' : 'green';
  return (
    <Stack gap={0} style={styles.pair}>
      <Stack gap={4} style={styles.heading}>
        <NameAndFigure name={name}>
          <AppText
            variant="amount"
            color={excuse || rise === 0 ? 'hint' : verdict}
          >
            {format.money(difference, { signed: true })}
          </AppText>
        </NameAndFigure>
        {!!excuse && <Pill label={excuse} />}
      </Stack>
      <Svg width="100%" height={2 * BAR + GAP} aria-hidden>
        {bars.map(({ amount, color }, index) => (
          <Rect
            key={index}
            y={index * (BAR + GAP)}
            width={`${Number(amount) && Math.max(1, (100 * Number(amount)) / scale)}%`}
            height={BAR}
            rx={BAR / 2}
            fill={color}
          />
        ))}
      </Svg>
      <Row wrap align="stretch">
        {bars.map(({ label, amount, color, onPress }) => (
          <Tappable
            key={label}
            label={`${name}, ${label}: ${format.money(amount)}`}
            onPress={onPress}
            style={styles.figure}
          >
            <Row gap={5}>
              <Svg width={BAR} height={BAR}>
                <Circle cx={BAR / 2} cy={BAR / 2} r={BAR / 2} fill={color} />
              </Svg>
              <AppText variant="small">{label}</AppText>
            </Row>
            <AppText variant="label">{format.money(amount)}</AppText>
          </Tappable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { paddingTop: 12 },
  figure: { flexGrow: 1, minWidth: '45%', paddingVertical: 8 },
  heading: { marginBottom: 8 },
});
