import type { BodyOf, User } from '@finance-habit/contract';
import { LANGUAGES } from '@finance-habit/core/member';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { deviceTimezone } from '@/services/device';
import { choicesOf, RowGroup } from '@/shared/components';
import { changePreferences, queueEdit, useList, useStore } from '@/store';
import { cityOf, COMMON_TIMEZONES } from '../timezones';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

function changeProfile(body: BodyOf<'PATCH /me'>): void {
  queueEdit('PATCH /me', { body }, [{ view: 'user', set: body }]);
}

export function PreferenceRows({ user }: { user: User }): ReactNode {
  const { settings } = useText();
  const appearance = useStore((state) => state.preferences.appearance);
  const held = useList('accounts').map(({ currency }) => currency);
  const here = deviceTimezone();
  const timezones = new Set([here, user.timezone, ...COMMON_TIMEZONES]);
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
      <ChoiceRow
        icon="globe-outline"
        tone="indigo"
        title={settings.timezone}
        note={settings.timezoneNote}
        options={[...timezones].map((value) => ({
          value,
          label: cityOf(value),
          description:
            value === here
              ? settings.thisDevice
              : value.replaceAll('_', ' ').replaceAll('/', ' / '),
        }))}
        value={user.timezone}
        onChange={(timezone) => changeProfile({ timezone })}
      />
    </RowGroup>
  );
}
