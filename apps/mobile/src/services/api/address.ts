import { Platform } from 'react-native';

const PRIVATE_HOST =
  /^(localhost|\[::1\]|[\w-]+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

export type AddressProblem = 'missing' | 'insecure';

export const API_ADDRESS: string =
  process.env.EXPO_PUBLIC_API_URL ||
  (Platform.OS === 'web' ? window.location.origin : '');

/** A release build never sends a password or a transaction over the internet in the clear. */
export function addressProblem(
  address: string,
  isRelease: boolean,
): AddressProblem | null {
  if (!/^https?:\/\/[^/\s]/.test(address)) return 'missing';
  const { protocol, hostname } = new URL(address);
  const isExposed = protocol === 'http:' && !PRIVATE_HOST.test(hostname);
  return isRelease && isExposed ? 'insecure' : null;
}
