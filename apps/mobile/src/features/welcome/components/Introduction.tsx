import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useText } from '@/i18n';
import { AppText, Row, RowIcon, Stack } from '@/shared/components';
import { SPACE, usePalette, type Look } from '@/theme';
import emblem from '@/theme/emblem.json';

const LOGO_SIZE = 56;

const PROMISES = [
  { key: 'compass', icon: 'compass-outline', tone: 'green' },
  { key: 'goals', icon: 'flag-outline', tone: 'blue' },
  { key: 'privacy', icon: 'lock-closed-outline', tone: 'violet' },
] as const satisfies (Look & { key: string })[];

function Logo(): ReactNode {
  const palette = usePalette();
  const { size, strokes, strokeWidth, hub } = emblem;
  return (
    <Svg
      width={LOGO_SIZE}
      height={LOGO_SIZE}
      viewBox={`0 0 ${size} ${size}`}
      aria-hidden
    >
      <Rect width={size} height={size} rx={26} fill={palette.brand} />
      <Path
        d={strokes.join('')}
        fill="none"
        stroke={palette.emblem}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...hub} fill={palette.emblem} />
    </Svg>
  );
}

export function Introduction(): ReactNode {
  const { welcome, common } = useText();
  return (
    <Stack gap={20} style={{ marginTop: SPACE.lg }}>
      <Row gap={14}>
        <Logo />
        <Stack grow gap={0}>
          <AppText variant="headline" role="heading">
            {common.appName}
          </AppText>
          <AppText color="hint">{welcome.tagline}</AppText>
        </Stack>
      </Row>
      <Stack gap={10}>
        {PROMISES.map(({ key, ...look }) => (
          <Row key={key} gap={12}>
            <RowIcon {...look} size={32} />
            <Stack grow>
              <AppText color="secondary">{welcome.promises[key]}</AppText>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}
