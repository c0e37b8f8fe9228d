import type { LessonRecord } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  ConfirmSheet,
  EmptyState,
  FirstSync,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { queueEdit, useIsLoaded, useList } from '@/store';
import type { Look } from '@/theme';

const LESSON_LOOK: Record<LessonRecord['type'], Look> = {
  essential: { icon: 'heart-outline', tone: 'pink' },
  muted: { icon: 'volume-mute-outline', tone: 'neutral' },
  less: { icon: 'thumbs-down-outline', tone: 'amber' },
  more: { icon: 'thumbs-up-outline', tone: 'green' },
};

export function LessonsScreen({
  navigation,
}: ScreenProps<'Lessons'>): ReactNode {
  const text = useText().insights.lessons;
  const lessons = useList('lessons');
  const isLoaded = useIsLoaded();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetAll(): void {
    setIsConfirming(false);
    queueEdit('DELETE /lessons', {}, [{ remove: 'lessons', where: {} }]);
  }

  if (!isLoaded) {
    return (
      <Screen>
        <FirstSync />
      </Screen>
    );
  }
  return (
    <Screen>
      {lessons.length === 0 ? (
        <EmptyState
          icon="school-outline"
          title={text.emptyTitle}
          body={text.emptyBody}
          action={{ label: text.emptyAction, onPress: navigation.goBack }}
        />
      ) : (
        <>
          <AppText color="secondary">{text.intro}</AppText>
          <RowGroup>
            {lessons.map(({ id, type, title, body }) => (
              <ListRow
                key={id}
                {...LESSON_LOOK[type]}
                title={title}
                description={body}
                trailing={
                  <IconButton
                    icon="arrow-undo-outline"
                    tone="green"
                    label={`${text.reset}: ${title}`}
                    onPress={() =>
                      queueEdit('DELETE /lessons/:id', { params: { id } }, [
                        { remove: 'lessons', where: { id } },
                      ])
                    }
                  />
                }
              />
            ))}
          </RowGroup>
          <Button
            kind="outline"
            label={text.resetAll}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={text.confirmTitle}
        body={text.confirmBody}
        confirmLabel={text.reset}
        onConfirm={resetAll}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
