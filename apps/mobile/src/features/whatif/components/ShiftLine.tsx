import type { Shift } from '@finance-habit/core/scenarios';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Icon, Pill, Row } from '@/shared/components';
import type { Look } from '@/theme';

interface ShiftLineProps extends Shift<string> {
  label: string;
  /** Shows `after` as a status. */
  look?: Look;
}

/** A figure as it is, and as it would be. */
export function ShiftLine({
  label,
  before,
  after,
  look,
}: ShiftLineProps): ReactNode {
  const text = useText().whatif;
  const isSame = before === after;
  return (
    <Row
      spread
      wrap
      gap={0}
      accessible
      role="group"
      aria-label={`${label}: ${isSame ? after : text.fromTo(before, after)}`}
      style={{ columnGap: 12 }}
    >
      <AppText color="secondary">{label}</AppText>
      <Row gap={6} wrap style={{ flexShrink: 1 }}>
        {!isSame && (
          <>
            <AppText variant="small">{before}</AppText>
            <Icon name="arrow-forward" size={13} />
          </>
        )}
        {look ? (
          <Pill label={after} {...look} />
        ) : (
          <AppText variant="amount">{after}</AppText>
        )}
      </Row>
    </Row>
  );
}
