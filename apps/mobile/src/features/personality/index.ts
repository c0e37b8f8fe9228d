import type { ScreenTable } from '@/shared/routes';

export const personalityScreens: ScreenTable = {};
