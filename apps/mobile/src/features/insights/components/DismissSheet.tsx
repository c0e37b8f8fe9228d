import type { DismissReason } from '@finance-habit/core/insights';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  ListRow,
  RowGroup,
  Sheet,
  type SheetProps,
} from '@/shared/components';
import type { Look } from '@/theme';

const REASON_LOOK: Record<DismissReason, Look> = {
  essential: { icon: 'heart-outline', tone: 'pink' },
  oneOff: { icon: 'sparkles-outline', tone: 'violet' },
  wrong: { icon: 'create-outline', tone: 'amber' },
  later: { icon: 'time-outline', tone: 'blue' },
};

interface DismissSheetProps extends Omit<SheetProps, 'title'> {
  reasons: readonly DismissReason[];
  onDismiss: (reason?: DismissReason) => void;
}

export function DismissSheet({
  reasons,
  onDismiss,
  ...sheet
}: DismissSheetProps): ReactNode {
  const { dismiss } = useText().insights;
  return (
    <Sheet
      {...sheet}
      title={dismiss.title}
      footer={
        <Button
          kind="outline"
          label={dismiss.plain}
          onPress={() => onDismiss()}
        />
      }
    >
      <AppText color="secondary">{dismiss.note}</AppText>
      <RowGroup>
        {reasons.map((reason) => (
          <ListRow
            key={reason}
            {...REASON_LOOK[reason]}
            title={dismiss.reasons[reason].title}
            description={dismiss.reasons[reason].body}
            onPress={() => onDismiss(reason)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
