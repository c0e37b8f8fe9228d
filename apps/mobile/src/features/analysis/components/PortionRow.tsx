import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import { AmountRow } from '@/shared/figures';
import type { Look } from '@/theme';

interface PortionRowProps extends Partial<Look> {
  name: string;
  detail?: string | null;
  amount: string;
  share: number;
  onPress: () => void;
}

/** A legend row: what it is, its share of the month's spending and its amount. */
export function PortionRow({
  detail,
  amount,
  share,
  ...row
}: PortionRowProps): ReactNode {
  const format = useFormat();
  return (
    <AmountRow
      {...row}
      amount={format.money(amount)}
      detail={[format.percent(share), detail].filter(Boolean).join(' · ')}
    />
  );
}
