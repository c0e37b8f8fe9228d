import type { ScreenTable } from '@/shared/routes';
import { AnalysisScreen } from './screens/AnalysisScreen';

export const analysisScreens: ScreenTable = {
  Analysis: {
    getComponent: () => AnalysisScreen,
    title: (text) => text.analysis.title,
    premium: true,
  },
};
