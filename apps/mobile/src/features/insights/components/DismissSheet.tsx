import type { DismissReason } from '@finance-habit/core/insights';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Button, ListRow, RowGroup, Sheet } from '@/shared/components';
import type { Look } from '@/theme';

const REASON_LOOK: Record<DismissReason, Look> = {
  essential: { icon: 'heart-outline', tone: 'pink' },
  oneOff: { icon: 'sparkles-outline', tone: 'violet' },
  wrong: { icon: 'create-outline', tone: 'amber' },
  later: { icon: 'time-outline', tone: 'blue' },
};

interface DismissSheetProps {
  visible: boolean;
  reasons: readonly DismissReason[];
  onDismiss: (reason?: DismissReason) => void;
  onClose: () => void;
}

export function DismissSheet({
  visible,
  reasons,
  onDismiss,
  onClose,
}: DismissSheetProps): ReactNode {
  const { dismiss } = useText().insights;
  return (
    <Sheet
      visible={visible}
      title={dismiss.title}
      onClose={onClose}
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
