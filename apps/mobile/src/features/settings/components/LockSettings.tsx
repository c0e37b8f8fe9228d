import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { deviceLock } from '@/services/lock';
import { RowGroup, showToast, SwitchRow } from '@/shared/components';
import { askOwner } from '@/shared/lock';
import { switchLock, useStore } from '@/store';

export function LockSettings(): ReactNode {
  const { lock: text } = useText().settings;
  const isOn = useStore((state) => state.lock !== 'off');

  async function change(isWanted: boolean): Promise<void> {
    if (isWanted && !(await deviceLock?.isSetUp())) showToast(text.noPasscode);
    // Asked first, so that nobody switches on a lock that they cannot open.
    else if (!isWanted || (await askOwner())) await switchLock(isWanted);
  }

  return (
    deviceLock && (
      <RowGroup caption={text.caption}>
        <SwitchRow
          icon="finger-print-outline"
          title={text.title}
          description={text.description}
          value={isOn}
          onChange={change}
        />
      </RowGroup>
    )
  );
}
