import { useState, type ReactNode } from 'react';
import { errorText } from '@/i18n';
import { Button, ConfirmSheet, showToast } from '@/shared/components';
import { sync, useIsOffline } from '@/store';

interface ConfirmedActionProps {
  label: string;
  title: string;
  body: string;
  confirmLabel: string;
  doneText: string;
  perform: () => Promise<unknown>;
  /** Once the sheet has gone. */
  onDone?: () => void;
}

/** A button that deletes something on the server, after asking. */
export function ConfirmedAction({
  label,
  doneText,
  perform,
  onDone,
  ...words
}: ConfirmedActionProps): ReactNode {
  const isOffline = useIsOffline();
  const [visible, setVisible] = useState(false);
  const [step, setStep] = useState<'asking' | 'working' | 'done'>('asking');
  const [error, setError] = useState<string | null>(null);

  function confirm(): void {
    setStep('working');
    setError(null);
    perform().then(
      () => {
        setStep('done');
        setVisible(false);
      },
      (failure: unknown) => {
        setStep('asking');
        setError(errorText(failure));
      },
    );
  }

  return (
    <>
      <Button
        kind="text"
        tone="neutral"
        label={label}
        spokenLabel={words.title.replace(/[¿?]/g, '')}
        disabled={isOffline || step === 'done'}
        onPress={() => setVisible(true)}
      />
      <ConfirmSheet
        {...words}
        visible={visible}
        destructive
        loading={step !== 'asking'}
        error={error}
        onConfirm={confirm}
        onClose={() => setVisible(false)}
        // The sync takes this component away, which iOS survives only once the sheet has gone.
        onClosed={() => {
          if (step !== 'done') return;
          onDone?.();
          void sync().then(() => showToast(doneText));
        }}
      />
    </>
  );
}
