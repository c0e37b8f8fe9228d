import type { ScreenTable } from '@/shared/routes';

export const gamesScreens: ScreenTable = {};
