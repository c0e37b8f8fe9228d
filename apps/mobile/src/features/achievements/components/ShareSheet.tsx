import type { AchievementRecord } from '@finance-habit/contract';
import { setStringAsync } from 'expo-clipboard';
import { useRef, useState, type ReactNode } from 'react';
import type Svg from 'react-native-svg';
import { useText } from '@/i18n';
import {
  AppText,
  Banner,
  Button,
  Sheet,
  Stack,
  type SheetProps,
} from '@/shared/components';
import { Poster } from '../emblems/Poster';
import { sharePicture } from '../sharePicture';
import { fullName } from '../useBadges';

interface ShareSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  badge: AchievementRecord;
}

/** Shows exactly what will leave the device, which is never the proof. */
export function ShareSheet({ badge, ...sheet }: ShareSheetProps): ReactNode {
  const { achievements, common } = useText();
  const text = achievements.share;
  const poster = useRef<Svg>(null);
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);

  function share(): void {
    setOutcome(null);
    if (!poster.current) return;
    sharePicture(poster.current, badge.code).catch(() => setOutcome('failed'));
  }

  async function copy(): Promise<void> {
    const message = text.message(fullName(badge), badge.claim, common.appName);
    if (await setStringAsync(message)) setOutcome('copied');
  }

  return (
    <Sheet
      {...sheet}
      title={text.title}
      onClosed={() => setOutcome(null)}
      footer={
        <>
          {outcome === 'failed' && <Banner tone="red" title={text.failed} />}
          <Button icon="share-outline" label={text.picture} onPress={share} />
          <Button
            kind="text"
            icon={outcome === 'copied' ? 'checkmark' : 'copy-outline'}
            label={outcome === 'copied' ? text.copied : text.copy}
            onPress={() => void copy()}
          />
        </>
      }
    >
      <Stack align="center" gap={12}>
        <Poster ref={poster} badge={badge} signature={common.appName} />
        <AppText variant="small" centered>
          {text.privacy}
        </AppText>
      </Stack>
    </Sheet>
  );
}
