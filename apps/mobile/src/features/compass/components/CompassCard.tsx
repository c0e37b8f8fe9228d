import type { ReactNode } from 'react';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';
import { Hero } from './Hero';

export function CompassCard(): ReactNode {
  const compass = useView('compass');
  const navigator = useNavigator();
  if (!compass) return null;
  return (
    <Hero compass={compass} onPress={() => navigator.navigate('Compass')} />
  );
}
