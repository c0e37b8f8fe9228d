export type Tone =
  | 'green'
  | 'amber'
  | 'red'
  | 'blue'
  | 'violet'
  | 'pink'
  | 'cyan'
  | 'orange'
  | 'teal'
  | 'indigo'
  | 'neutral';

export interface ToneColors {
  /** Text: at least 4.5:1 on the card, on `wash` and on a tint. */
  ink: string;
  /** Icons, bars and arcs: at least 3:1 on the card. */
  mark: string;
  /** Behind a pill. */
  wash: string;
}

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  text: string;
  secondary: string;
  hint: string;
  brand: string;
  onBrand: string;
  /** The logo's line art. */
  emblem: string;
  border: string;
  inputBorder: string;
  muted: string;
  backdrop: string;
  tones: Record<Tone, ToneColors>;
}

const shared = {
  brand: '#22C55E',
  onBrand: '#052E16',
  emblem: '#FFFFFF',
  inputBorder: '#64748B',
  backdrop: '#000000',
};

export const LIGHT: Palette = {
  ...shared,
  isDark: false,
  page: '#F8FAFC',
  card: '#F8FAFC',
  text: '#0F172A',
  secondary: '#334155',
  hint: '#475569',
  border: '#CBD5E1',
  muted: '#E9EEF4',
  tones: {
    green: { ink: '#166534', mark: '#15803D', wash: '#DCFCE7' },
    amber: { ink: '#92400E', mark: '#B45309', wash: '#FEF3C7' },
    red: { ink: '#B3261E', mark: '#DC2626', wash: '#FEE2E2' },
    blue: { ink: '#1D4ED8', mark: '#3B82F6', wash: '#DBEAFE' },
    violet: { ink: '#6D28D9', mark: '#8B5CF6', wash: '#EDE9FE' },
    pink: { ink: '#9D174D', mark: '#DB2777', wash: '#FCE7F3' },
    cyan: { ink: '#155E75', mark: '#0E7490', wash: '#CFFAFE' },
    orange: { ink: '#9A3412', mark: '#C2410C', wash: '#FFEDD5' },
    teal: { ink: '#065F46', mark: '#047857', wash: '#D1FAE5' },
    indigo: { ink: '#4338CA', mark: '#6366F1', wash: '#E0E7FF' },
    neutral: { ink: '#334155', mark: '#64748B', wash: '#E9EEF4' },
  },
};

export const DARK: Palette = {
  ...shared,
  isDark: true,
  page: '#040908',
  card: '#0A110F',
  text: '#E2E8F0',
  secondary: '#94A3B8',
  hint: '#94A3B8',
  border: '#334155',
  muted: '#1A2421',
  tones: {
    green: { ink: '#4ADE80', mark: '#22C55E', wash: '#064E3B' },
    amber: { ink: '#FBBF24', mark: '#F59E0B', wash: '#451A03' },
    red: { ink: '#F2B8B5', mark: '#F87171', wash: '#3A1E1E' },
    blue: { ink: '#60A5FA', mark: '#60A5FA', wash: '#172554' },
    violet: { ink: '#C4B5FD', mark: '#A78BFA', wash: '#2E1065' },
    pink: { ink: '#F9A8D4', mark: '#F472B6', wash: '#500724' },
    cyan: { ink: '#67E8F9', mark: '#06B6D4', wash: '#083344' },
    orange: { ink: '#FDBA74', mark: '#F97316', wash: '#431407' },
    teal: { ink: '#6EE7B7', mark: '#10B981', wash: '#022C22' },
    indigo: { ink: '#A5B4FC', mark: '#818CF8', wash: '#1E1B4B' },
    neutral: { ink: '#94A3B8', mark: '#94A3B8', wash: '#1A2421' },
  },
};

/** `color` is "#RRGGBB", and `opacity` runs from 0 to 1. */
export function translucent(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** The app's signature surface: an accent at 8%, bordered at 17%. */
export function tinted(color: string): {
  backgroundColor: string;
  borderColor: string;
} {
  return {
    backgroundColor: translucent(color, 0.08),
    borderColor: translucent(color, 0.17),
  };
}
