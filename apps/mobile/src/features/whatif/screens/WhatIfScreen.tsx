import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  EmptyState,
  LinkPrompt,
  ReportView,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useReport, useView } from '@/store';
import { SavedScenarios } from '../components/SavedScenarios';
import { WhatIfForm } from '../components/WhatIfForm';

export function WhatIfScreen({
  navigation,
  route: { params },
}: ScreenProps<'WhatIf'>): ReactNode {
  const { whatif, planning } = useText();
  const hasData = useView('month') !== null;
  const report = useReport('GET /scenarios/basis', {}, { premium: true });
  const basis = report.data?.basis;
  if (basis && basis.targets.length > 0) {
    return (
      <WhatIfForm key={JSON.stringify(params)} sent={basis} params={params} />
    );
  }
  return (
    <Screen>
      <ReportView report={report}>
        {() => (
          <>
            {hasData ? (
              <EmptyState
                icon="time-outline"
                {...whatif.learning}
                action={{
                  label: planning.addData,
                  onPress: () => navigation.navigate('LinkAccounts'),
                }}
              />
            ) : (
              <LinkPrompt />
            )}
            <SavedScenarios />
          </>
        )}
      </ReportView>
    </Screen>
  );
}
