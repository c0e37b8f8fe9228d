import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import {
  AppText,
  Icon,
  IconTile,
  Row,
  Stack,
  Tappable,
} from '@/shared/components';
import { SPACE, type Look } from '@/theme';

interface PortionRowProps extends Look {
  name: string;
  detail?: string | null;
  amount: string;
  share: number;
  onPress: () => void;
}

/** A legend row: what it is, its share of the spending and its amount. */
export function PortionRow({
  name,
  detail,
  amount,
  share,
  onPress,
  icon,
  tone,
}: PortionRowProps): ReactNode {
  const format = useFormat();
  const shown = format.money(amount);
  const about = [format.percent(share), detail].filter(Boolean).join(' · ');
  return (
    <Tappable label={`${name}: ${shown}, ${about}`} onPress={onPress}>
      <Row gap={10} style={{ paddingVertical: SPACE.sm }}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Stack grow gap={0}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" numberOfLines={1}>
            {about}
          </AppText>
        </Stack>
        <AppText variant="amount">{shown}</AppText>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Tappable>
  );
}
