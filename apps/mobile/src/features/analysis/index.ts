import type { ScreenTable } from '@/shared/routes';

export const analysisScreens: ScreenTable = {};
