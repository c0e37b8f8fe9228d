import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, useIsCramped, type Look } from '@/theme';
import {
  AppText,
  NameAndFigure,
  Row,
  RowIcon,
  Stack,
  Tappable,
  type TextColor,
} from '../components';

interface AmountRowProps extends Partial<Look> {
  name: string;
  amount: string;
  detail: string;
  /** Under the amount. */
  status?: { label: string; color: TextColor };
  onPress: () => void;
}

/** A name and its amount. It has no chevron, which would leave a narrow phone no room for the name. */
export function AmountRow({
  name,
  amount,
  detail,
  status,
  icon,
  tone,
  onPress,
}: AmountRowProps): ReactNode {
  const isCramped = useIsCramped();
  const facts = [amount, detail, status?.label].filter(Boolean);
  return (
    <Tappable label={`${name}: ${facts.join(', ')}`} onPress={onPress}>
      <Row gap={10} style={styles.row}>
        {icon && <RowIcon icon={icon} tone={tone} size={32} />}
        <Stack grow gap={2}>
          <NameAndFigure name={name}>
            <AppText variant="amount">{amount}</AppText>
          </NameAndFigure>
          <Row spread wrap={isCramped}>
            <AppText variant="small" style={styles.fill}>
              {detail}
            </AppText>
            {status && (
              <AppText variant="small" color={status.color}>
                {status.label}
              </AppText>
            )}
          </Row>
        </Stack>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm + 2 },
  fill: { flexShrink: 1 },
});
