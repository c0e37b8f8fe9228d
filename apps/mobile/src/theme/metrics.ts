export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { card: 24, panel: 20, button: 16, field: 12, pill: 999 };

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const WIDTH = { narrow: 600, wide: 1200 };

export const FADE_MS = 300;
