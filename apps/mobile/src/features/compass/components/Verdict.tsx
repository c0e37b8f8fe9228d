import type { CompassRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Icon, Row, Stack } from '@/shared/components';
import { useIsLargeText } from '@/theme';
import { smallPrint, verdictLook } from '../look';

const SHORT_HEADLINE = 18;

interface VerdictProps {
  compass: CompassRecord;
  /** Centred, and without the daily figure, which the dial shows. */
  isUnderDial?: boolean;
}

/** The headline, its one sentence and the small print. */
export function Verdict({ compass, isUnderDial }: VerdictProps): ReactNode {
  const text = useText();
  const format = useFormat();
  // The dial does not grow with the text size.
  const isLargeText = useIsLargeText();
  const { headline, reason, advice, daily, rating, muted, stale, cash } =
    compass;
  const { tone, icon } = verdictLook(compass);
  const isOnDial = isUnderDial && daily !== null && !isLargeText;
  const isQuiet = isUnderDial && muted && !stale && !cash?.isShort;
  const notes = smallPrint(compass, text, format);
  return (
    <Stack gap={4} align={isUnderDial ? 'center' : 'flex-start'}>
      <Row gap={6}>
        {rating && <Icon name={icon} size={20} tone={tone} />}
        <AppText
          variant={
            isUnderDial && headline.length <= SHORT_HEADLINE
              ? 'headline'
              : 'title'
          }
          color={tone}
          centered={isUnderDial}
          style={styles.headline}
        >
          {headline}
        </AppText>
      </Row>
      <AppText
        variant={isQuiet ? 'small' : 'body'}
        color="secondary"
        centered={isUnderDial}
      >
        {advice && !isOnDial ? `${reason} ${advice}` : reason}
      </AppText>
      {notes.length > 0 && (
        <AppText variant="small" centered={isUnderDial}>
          {notes.join(' · ')}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ headline: { flexShrink: 1 } });
