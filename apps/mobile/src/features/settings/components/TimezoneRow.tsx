import type { User } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { deviceTimezone } from '@/services/device';
import {
  ConfirmSheet,
  ListRow,
  OptionSheet,
  useSheet,
} from '@/shared/components';
import { getState } from '@/store';
import { changeProfile } from '../changeProfile';
import { cityOf, COMMON_TIMEZONES, dayIn } from '../timezones';

export function TimezoneRow({ user }: { user: User }): ReactNode {
  const { settings } = useText();
  const format = useFormat();
  const list = useSheet();
  const question = useSheet();
  const [ahead, setAhead] = useState({ timezone: '', day: user.today });
  const here = deviceTimezone();
  const nameOf = (zone: string): string =>
    settings.cities[cityOf(zone)] ?? cityOf(zone);

  function choose(timezone: string): void {
    const day = dayIn(timezone, Date.now() + getState().clockOffset);
    if (timezone === user.timezone) return;
    if (!day || day <= user.today) return changeProfile({ timezone });
    setAhead({ timezone, day });
    list.closeThen(question.open);
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        tone="indigo"
        title={settings.timezone}
        value={nameOf(user.timezone)}
        onPress={list.open}
      />
      <OptionSheet
        {...list.props}
        title={settings.timezone}
        note={settings.timezoneNote}
        options={[...new Set([here, user.timezone, ...COMMON_TIMEZONES])].map(
          (value) => ({
            value,
            label: nameOf(value),
            description:
              value === here
                ? settings.thisDevice
                : value.replaceAll('_', ' ').replaceAll('/', ' / '),
          }),
        )}
        selected={user.timezone}
        onSelect={choose}
      />
      <ConfirmSheet
        {...question.props}
        title={settings.zoneAhead.title(
          format.day(ahead.day, 'long'),
          nameOf(ahead.timezone),
        )}
        body={settings.zoneAhead.body(format.day(user.today, 'long'))}
        confirmLabel={settings.zoneAhead.confirm}
        onConfirm={() => {
          changeProfile({ timezone: ahead.timezone });
          question.props.onClose();
        }}
      />
    </>
  );
}
