import { formatInstant } from '@finance-habit/core/calendar';
import { LANGUAGES, type Language } from '@finance-habit/core/member';
import { currencyOfRegion } from '@finance-habit/core/money';
import { getRandomValues } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

const locales = getLocales();

export const DEVICE_LANGUAGE: Language =
  locales
    .map(({ languageCode }) => LANGUAGES.find((code) => code === languageCode))
    .find(Boolean) ?? 'en';

/** The device's own variety of `language`, such as en-GB, when it has one. */
export function localeOf(language: Language): string {
  const own = locales.find(({ languageCode }) => languageCode === language);
  return own?.regionCode ? `${language}-${own.regionCode}` : language;
}

/** A browser names no currency, only a region. */
export function deviceCurrency(): string | undefined {
  const [own] = locales;
  return own?.currencyCode ?? currencyOfRegion(own?.regionCode ?? '');
}

export function deviceTimezone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** An iPhone rejects some zones that the server knows. */
export function knowsTimezone(timeZone: string): boolean {
  try {
    return !!formatInstant('2024-01-01', 'en', { timeZone });
  } catch {
    return false;
  }
}

/** An id for a record made on this device, so that it can be edited before the server has it. */
export function newId(): string {
  // Not `randomUUID`, which a page served by plain HTTP lacks.
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
