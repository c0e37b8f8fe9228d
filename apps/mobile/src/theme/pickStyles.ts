import { clsx } from 'clsx';

/** The sheet's styles whose conditions hold, in order: `pickStyles(styles, { tile: true, pressed })`. */
export function pickStyles<Sheet, Name extends keyof Sheet>(
  sheet: Sheet,
  conditions: Record<Name, unknown>,
): Sheet[Name][] {
  return clsx(conditions)
    .split(' ')
    .map((name) => sheet[name as Name]);
}
