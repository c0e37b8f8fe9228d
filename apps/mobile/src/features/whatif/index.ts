import type { ScreenTable } from '@/shared/routes';
import { WhatIfScreen } from './screens/WhatIfScreen';

export const whatifScreens: ScreenTable = {
  WhatIf: {
    getComponent: () => WhatIfScreen,
    title: (text) => text.whatif.title,
    premium: true,
  },
};
