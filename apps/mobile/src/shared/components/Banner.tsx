import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import {
  RADIUS,
  SPACE,
  tinted,
  usePalette,
  type IconName,
  type Tone,
} from '@/theme';
import { AppText } from './AppText';
import { Button, IconButton, type Action } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';

interface BannerProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  title,
  body,
  tone = 'blue',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { common } = useText();
  const { tones } = usePalette();
  const isWarning = tone === 'red' || tone === 'amber';
  const usualIcon = isWarning
    ? 'alert-circle-outline'
    : 'information-circle-outline';
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      gap={10}
      style={[styles.banner, tinted(tones[tone])]}
    >
      <Icon name={icon ?? usualIcon} tone={tone} />
      <Stack grow gap={2}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {!!body && (
          <AppText variant="small" color="secondary">
            {body}
          </AppText>
        )}
        {action && (
          <Button kind="text" tone={tone} style={styles.action} {...action} />
        )}
      </Stack>
      {onDismiss && (
        <Stack style={styles.dismiss}>
          <IconButton
            icon="close"
            tone={tone}
            label={common.dismiss}
            onPress={onDismiss}
          />
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderWidth: 1, borderRadius: RADIUS.button },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -SPACE.sm - 1,
    marginBottom: -10,
  },
  dismiss: { margin: -12, marginLeft: 0 },
});
