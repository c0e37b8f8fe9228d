import type { ScreenTable } from '@/shared/routes';

export const planningScreens: ScreenTable = {};
