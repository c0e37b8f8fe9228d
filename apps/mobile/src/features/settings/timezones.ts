import { formatInstant, type Day } from '@finance-habit/core/calendar';
import { knowsTimezone } from '@/services/device';

const CITIES = {
  Africa: 'Cairo Casablanca Johannesburg Lagos Nairobi',
  America:
    'Anchorage Argentina/Buenos_Aires Bogota Caracas Chicago Denver Guatemala Halifax Lima Los_Angeles Mexico_City Montevideo New_York Panama Phoenix Puerto_Rico Santiago Sao_Paulo St_Johns Toronto Vancouver',
  Asia: 'Bangkok Dhaka Dubai Hong_Kong Jakarta Jerusalem Karachi Kathmandu Kolkata Manila Riyadh Seoul Shanghai Singapore Tehran Tokyo',
  Atlantic: 'Azores Canary Reykjavik',
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Europe:
    'Amsterdam Athens Berlin Dublin Helsinki Istanbul Lisbon London Madrid Moscow Paris Rome Stockholm Warsaw Zurich',
  Pacific: 'Auckland Fiji Honolulu',
};

/** Hermes cannot list the time zones, so these are offered after the device's own. */
export const COMMON_TIMEZONES: readonly string[] = Object.entries(CITIES)
  .flatMap(([region, cities]) =>
    cities.split(' ').map((city) => `${region}/${city}`),
  )
  .concat('UTC');

export function cityOf(timezone: string): string {
  return timezone.replace(/.*\//, '').replace(/_/g, ' ');
}

/** Null for a zone that this phone doesn't know. */
export function dayIn(timezone: string, instant: number): Day | null {
  if (!knowsTimezone(timezone)) return null;
  const [month, day, year] = formatInstant(
    new Date(instant).toISOString(),
    'en-US',
    {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    },
  ).split('/');
  return `${year}-${month}-${day}`;
}
