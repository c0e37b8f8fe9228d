import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { errorText, useText } from '@/i18n';
import { SPACE, type IconName, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconTile } from './Icon';
import { Stack } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  body,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="title" role="heading" centered style={styles.spaced}>
        {title}
      </AppText>
      {!!body && (
        <AppText color="hint" centered>
          {body}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
    </Stack>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** For something that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { common } = useText();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={common.couldNotLoad}
      body={errorText(error)}
      action={{ label: common.retry, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    maxWidth: 400,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.md,
  },
  spaced: { marginTop: SPACE.sm },
  action: { minWidth: 160, marginTop: SPACE.md, paddingHorizontal: SPACE.lg },
});
