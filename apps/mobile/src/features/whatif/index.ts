import type { ScreenTable } from '@/shared/routes';

export const whatifScreens: ScreenTable = {};
