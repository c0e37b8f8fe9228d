import {
  clockOf,
  DEFAULT_NOTICE_PREFS,
  timeOfDay,
  type QuietHours,
} from '@finance-habit/core/notices';
import { useState, type ReactNode } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';
import { useFormat, useLanguage, useText } from '@/i18n';
import { ListRow, RowGroup, SwitchRow } from '@/shared/components';
import { changePrefs } from '../changePrefs';

const EDGES = ['quietStart', 'quietEnd'] as const;

export function QuietHoursRows({ hours }: { hours: QuietHours }): ReactNode {
  const { notices, common } = useText();
  const { locale } = useFormat();
  const language = useLanguage();
  const [edge, setEdge] = useState<keyof QuietHours | null>(null);
  const isOn = hours.quietStart !== hours.quietEnd;
  const clock = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const written = (time: string): string =>
    clock.format(new Date(`2024-01-01T${time}:00Z`));

  function switchTo(wanted: boolean): void {
    const { quietStart, quietEnd } = DEFAULT_NOTICE_PREFS;
    changePrefs({ quietStart: wanted ? quietStart : quietEnd, quietEnd });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          tone="indigo"
          {...notices.quiet}
          value={isOn}
          onChange={switchTo}
        />
        {isOn &&
          EDGES.map((name) => (
            <ListRow
              key={name}
              title={notices[name]}
              value={written(hours[name])}
              onPress={() => setEdge(name)}
            />
          ))}
      </RowGroup>
      {edge && (
        <TimePickerModal
          visible
          locale={language}
          use24HourClock={written('13:00').includes('13')}
          label={notices[edge]}
          cancelLabel={common.cancel}
          confirmLabel={common.save}
          {...clockOf(hours[edge])}
          onDismiss={() => setEdge(null)}
          onConfirm={(time) => {
            changePrefs({ [edge]: timeOfDay(time.hours % 24, time.minutes) });
            setEdge(null);
          }}
        />
      )}
    </>
  );
}
