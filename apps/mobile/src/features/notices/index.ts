import type { ScreenTable } from '@/shared/routes';

export const noticesScreens: ScreenTable = {};

export function NoticeBanner(): null {
  return null;
}

export function NoticeSettings(): null {
  return null;
}

export function useNotices(): void {}
