import type { ScreenTable } from '@/shared/routes';

export const cashflowScreens: ScreenTable = {};
