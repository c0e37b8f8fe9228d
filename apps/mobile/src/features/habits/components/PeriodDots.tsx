import type { HabitRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Icon, Row } from '@/shared/components';
import { usePalette, type Look } from '@/theme';
import { RECENT_PERIODS, type PeriodOutcome } from '@finance-habit/core/habits';

const LOOKS: Record<PeriodOutcome, Look> = {
  kept: { icon: 'checkmark-circle', tone: 'green' },
  broken: { icon: 'close-circle-outline', tone: 'amber' },
  waiting: { icon: 'time-outline', tone: 'neutral' },
};

/** The latest closed periods, oldest first, then those still to come. */
export function PeriodDots({
  recent,
  size,
}: Pick<HabitRecord, 'recent'> & { size: number }): ReactNode {
  const { outcomes } = useText().habits;
  const format = useFormat();
  const { border } = usePalette();
  const spoken = recent
    .map(({ from, outcome }) => `${format.day(from)}: ${outcomes[outcome]}`)
    .join(', ');
  return (
    <Row
      gap={2}
      role="img"
      accessible={spoken !== ''}
      aria-hidden={spoken === ''}
      aria-label={spoken}
    >
      {recent.map(({ from, outcome }) => {
        const { icon, tone } = LOOKS[outcome];
        return <Icon key={from} name={icon} tone={tone} size={size} />;
      })}
      {Array.from({ length: RECENT_PERIODS - recent.length }, (_, index) => (
        <Icon key={index} name="ellipse-outline" color={border} size={size} />
      ))}
    </Row>
  );
}
