import type { welcome as source } from '../en/welcome';

export const welcome: typeof source = {};
