import {
  DEFAULT_NOTICE_PREFS,
  type NoticePrefs,
  type QuietHours,
} from '@finance-habit/core/notices';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup, SwitchRow, TimePicker } from '@/shared/components';
import { changePrefs } from '../changePrefs';

const EDGES = ['quietStart', 'quietEnd'] as const;

export function QuietHoursRows({ hours }: { hours: NoticePrefs }): ReactNode {
  const { notices } = useText();
  const format = useFormat();
  const [edge, setEdge] = useState<keyof QuietHours>('quietStart');
  const [isPicking, setIsPicking] = useState(false);
  const isOn = hours.quietStart !== hours.quietEnd;

  function switchTo(wanted: boolean): void {
    const { quietStart, quietEnd, pausedQuietStart } = hours;
    if (!wanted) {
      return changePrefs({
        quietStart: quietEnd,
        pausedQuietStart: quietStart,
      });
    }
    // Equal times would leave them off.
    const from =
      pausedQuietStart === quietEnd
        ? DEFAULT_NOTICE_PREFS
        : { quietStart: pausedQuietStart, quietEnd };
    changePrefs({ quietStart: from.quietStart, quietEnd: from.quietEnd });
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
              value={format.time(hours[name])}
              onPress={() => {
                setEdge(name);
                setIsPicking(true);
              }}
            />
          ))}
      </RowGroup>
      <TimePicker
        visible={isPicking}
        title={notices[edge]}
        value={hours[edge]}
        onSelect={(time) => changePrefs({ [edge]: time })}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
