export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** For anything that a member names: themselves, a goal, a habit. */
export const NAME_MAX_LENGTH = 60;
