import { isPremiumTrack } from '@finance-habit/core/games';
import type { ReactNode } from 'react';
import { PremiumOffer } from '@/features/paywall';
import { ReportView, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsPremium, useReport } from '@/store';
import { Quiz } from '../components/Quiz';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const { id, trackId } = route.params;
  const premium = isPremiumTrack(trackId);
  const report = useReport('GET /games/:id', { params: { id } }, { premium });
  if (!useIsPremium() && premium) return <PremiumOffer />;
  if (report.data) return <Quiz quiz={report.data} />;
  return (
    <Screen>
      <ReportView report={report}>{() => null}</ReportView>
    </Screen>
  );
}
