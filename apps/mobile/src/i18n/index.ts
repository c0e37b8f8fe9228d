import { LANGUAGES, type Language } from '@finance-habit/core/member';
import { ApiError, setApiLocales } from '@/services/api';
import { DEVICE_LANGUAGE, localeOf } from '@/services/device';
import {
  currencyOf,
  getState,
  todayOf,
  useStore,
  viewOf,
  type State,
} from '@/store';
import { en } from './en';
import { es } from './es';
import { formatFor, type Format } from './format';

export type { Format, MoneyOptions } from './format';
export type Catalogue = typeof en;

// Functions, so that only the language in use is loaded.
const CATALOGUES: Record<Language, () => Catalogue> = {
  en: () => en,
  es: () => es,
};

function languageOf(state: State): Language {
  return (
    viewOf(state, 'user')?.language ??
    state.preferences.language ??
    DEVICE_LANGUAGE
  );
}

function announce(language: Language): void {
  setApiLocales([...new Set([language, ...LANGUAGES])].map(localeOf));
}

// While the bundle loads, since a background sync mounts no screen.
announce(languageOf(getState()));
useStore.subscribe((now, before) => {
  if (languageOf(now) !== languageOf(before)) announce(languageOf(now));
});

let latest: { key: string; format: Format } | undefined;

function formatOf(state: State): Format {
  const language = languageOf(state);
  const currency = currencyOf(state);
  const today = todayOf(state);
  const timezone = viewOf(state, 'user')?.timezone;
  const key = language + currency + today + timezone;
  if (latest?.key !== key) {
    latest = {
      key,
      format: formatFor(localeOf(language), currency, today, timezone),
    };
  }
  return latest.format;
}

export function useLanguage(): Language {
  return useStore(languageOf);
}

export function useText(): Catalogue {
  return CATALOGUES[useLanguage()]();
}

export function useFormat(): Format {
  return useStore(formatOf);
}

/** For code outside React. */
export function currentText(): Catalogue {
  return CATALOGUES[languageOf(getState())]();
}

export function currentFormat(): Format {
  return formatOf(getState());
}

/** What to tell the member about a failed call. */
export function errorText(error: unknown): string {
  const { common } = currentText();
  if (!(error instanceof ApiError)) return common.unexpected;
  if (error.status === null) return common.unreachable;
  return error.problem?.message ?? common.unexpected;
}
