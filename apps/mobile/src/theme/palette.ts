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
  /** Only ever thinned, for tints. A mark dark enough for a light card turns muddy when thinned. */
  accent: string;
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

function hue(
  ink: string,
  mark: string,
  wash: string,
  accent: string = mark,
): ToneColors {
  return { ink, mark, wash, accent };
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
    green: hue('#166534', '#15803D', '#DCFCE7', '#22C55E'),
    amber: hue('#92400E', '#CC6A04', '#FEF3C7', '#FFB000'),
    red: hue('#B3261E', '#DC2626', '#FEE2E2', '#F43F3F'),
    blue: hue('#1D4ED8', '#3B82F6', '#DBEAFE'),
    violet: hue('#6D28D9', '#8B5CF6', '#EDE9FE'),
    pink: hue('#9D174D', '#DB2777', '#FCE7F3', '#EC4899'),
    cyan: hue('#155E75', '#0E7490', '#CFFAFE', '#06B6D4'),
    orange: hue('#9A3412', '#C2410C', '#FFEDD5', '#FF7A1A'),
    teal: hue('#065F46', '#047857', '#D1FAE5', '#10B981'),
    indigo: hue('#4338CA', '#6366F1', '#E0E7FF'),
    neutral: hue('#334155', '#64748B', '#E9EEF4'),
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
    green: hue('#4ADE80', '#22C55E', '#064E3B'),
    amber: hue('#FBBF24', '#F59E0B', '#3D2C06'),
    red: hue('#F2B8B5', '#F87171', '#3A1E1E'),
    blue: hue('#60A5FA', '#60A5FA', '#172554'),
    violet: hue('#C4B5FD', '#A78BFA', '#2E1065'),
    pink: hue('#F9A8D4', '#F472B6', '#500724'),
    cyan: hue('#67E8F9', '#06B6D4', '#083344'),
    orange: hue('#FDBA74', '#F97316', '#431407'),
    teal: hue('#6EE7B7', '#10B981', '#022C22'),
    indigo: hue('#A5B4FC', '#818CF8', '#1E1B4B'),
    neutral: hue('#94A3B8', '#94A3B8', '#1A2421'),
  },
};

/** `color` is "#RRGGBB", and `opacity` runs from 0 to 1. */
export function translucent(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** `color` at `opacity` over `ground`, as one solid colour. */
export function mixed(color: string, opacity: number, ground: string): string {
  const channel = (hex: string, at: number): number =>
    parseInt(hex.slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) =>
    Math.round(
      channel(color, at) * opacity + channel(ground, at) * (1 - opacity),
    ),
  );
  return `rgb(${channels.join(', ')})`;
}

export const TINT_OPACITY = 0.08;

/** The app's signature surface: an accent at 8%, bordered at 17%. */
export function tinted({ accent }: ToneColors): {
  backgroundColor: string;
  borderColor: string;
} {
  return {
    backgroundColor: translucent(accent, TINT_OPACITY),
    borderColor: translucent(accent, 0.17),
  };
}
