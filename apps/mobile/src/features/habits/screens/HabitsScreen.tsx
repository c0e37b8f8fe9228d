import {
  HABIT_TEMPLATES,
  type HabitTemplateName,
} from '@finance-habit/core/habits';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  FirstSync,
  HeaderAction,
  ListRow,
  RowGroup,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsLoaded } from '@/store';
import { HabitCard } from '../components/HabitCard';
import { useHabits } from '../useHabits';
import { lookOf, ruleText } from '../wording';

const TEMPLATE_NAMES = Object.keys(HABIT_TEMPLATES) as HabitTemplateName[];

export function HabitsScreen({ navigation }: ScreenProps<'Habits'>): ReactNode {
  const text = useText();
  const format = useFormat();
  const habits = useHabits();
  const isLoaded = useIsLoaded();
  const startCustom = (): void => navigation.navigate('HabitForm');
  const unused = TEMPLATE_NAMES.filter((name) => {
    const { scopeValue, period } = HABIT_TEMPLATES[name];
    return !habits.some(
      (habit) => habit.scopeValue === scopeValue && habit.period === period,
    );
  });
  if (!isLoaded) {
    return (
      <Screen>
        <FirstSync />
      </Screen>
    );
  }
  return (
    <Screen>
      <HeaderAction
        icon="add"
        label={text.habits.create}
        onPress={startCustom}
      />
      {habits.length === 0 && (
        <AppText color="secondary">{text.habits.intro}</AppText>
      )}
      {habits.map((habit) => (
        <HabitCard key={habit.id} habit={habit} />
      ))}
      <RowGroup caption={text.habits.start}>
        {unused.map((template) => (
          <ListRow
            key={template}
            {...lookOf(HABIT_TEMPLATES[template])}
            title={text.habits.templates[template]}
            description={ruleText(HABIT_TEMPLATES[template], text, format)}
            onPress={() => navigation.navigate('HabitForm', { template })}
          />
        ))}
        <ListRow
          icon="options-outline"
          tone="green"
          title={text.habits.custom}
          description={text.habits.customHint}
          onPress={startCustom}
        />
      </RowGroup>
    </Screen>
  );
}
