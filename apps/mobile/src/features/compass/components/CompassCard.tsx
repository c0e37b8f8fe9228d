import type { ReactNode } from 'react';
import { useNavigator } from '@/shared/routes';
import { useToday, useView } from '@/store';
import { Hero } from './Hero';

export function CompassCard(): ReactNode {
  const compass = useView('compass');
  const today = useToday();
  const navigator = useNavigator();
  if (!compass) return null;
  return (
    <Hero
      compass={compass}
      isToday={compass.date === today}
      onPress={() => navigator.navigate('Compass')}
    />
  );
}
