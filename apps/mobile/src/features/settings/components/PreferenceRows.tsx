import type { User } from '@finance-habit/contract';
import { LANGUAGES } from '@finance-habit/core/member';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { choicesOf, RowGroup } from '@/shared/components';
import { changePreferences, useList, useStore } from '@/store';
import { changeProfile } from '../changeProfile';
import { ChoiceRow } from './ChoiceRow';
import { TimezoneRow } from './TimezoneRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceRows({ user }: { user: User }): ReactNode {
  const { settings } = useText();
  const appearance = useStore((state) => state.preferences.appearance);
  const held = useList('accounts').map(({ currency }) => currency);
  return (
    <RowGroup caption={settings.preferences}>
      <ChoiceRow
        icon="contrast-outline"
        tone="violet"
        title={settings.appearance}
        options={choicesOf(APPEARANCES, settings.appearances)}
        value={appearance}
        onChange={(chosen) => changePreferences({ appearance: chosen })}
      />
      <ChoiceRow
        icon="language-outline"
        tone="cyan"
        title={settings.language}
        options={choicesOf(LANGUAGES, settings.languages)}
        value={user.language}
        onChange={(language) => changeProfile({ language })}
      />
      <ChoiceRow
        icon="cash-outline"
        tone="teal"
        title={settings.currency}
        note={settings.currencyNote}
        options={[...new Set([user.currency, ...held])]
          .sort()
          .map((value) => ({ value, label: value }))}
        value={user.currency}
        onChange={(currency) => changeProfile({ currency })}
      />
      <TimezoneRow user={user} />
    </RowGroup>
  );
}
