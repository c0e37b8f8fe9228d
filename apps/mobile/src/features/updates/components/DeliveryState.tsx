import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Card, EmptyState, ProgressBar } from '@/shared/components';
import { useIsOffline } from '@/store';
import type { Delivery } from '../delivery';

/** What became of the files in hand. */
export function DeliveryState({ delivery }: { delivery: Delivery }): ReactNode {
  const { updates } = useText();
  const isOffline = useIsOffline();
  const names =
    'files' in delivery
      ? delivery.files.map(({ name }) => name).join(', ')
      : '';
  switch (delivery.step) {
    case 'sending': {
      const title = delivery.share < 1 ? updates.sending : updates.reading;
      return (
        <Card>
          <EmptyState
            icon="cloud-upload-outline"
            tone="green"
            title={title}
            body={names}
          />
          <ProgressBar value={delivery.share} label={title} tone="green" />
        </Card>
      );
    }
    case 'held':
      return (
        <EmptyState
          icon={isOffline ? 'cloud-offline-outline' : 'document-text-outline'}
          tone="blue"
          title={isOffline ? updates.notSent : updates.consent}
          body={names}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="amber"
          title={delivery.canRetry ? updates.notSent : updates.refused}
          body={delivery.message}
        />
      );
    case 'nothingNew':
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="green"
          {...updates.nothingNew}
        />
      );
    default:
      return (
        <EmptyState
          icon="cloud-upload-outline"
          tone="green"
          {...updates.invitation}
        />
      );
  }
}
