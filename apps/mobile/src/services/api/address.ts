import { isPrivateHost } from '@finance-habit/core/member';
import { Platform } from 'react-native';

/** In a browser the server is the one that served the page. On a phone this is only the first choice. */
export function builtInAddress(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ||
    (Platform.OS === 'web' ? window.location.origin : '')
  );
}

/** An address as a member types or pastes one, tidied. Null when it is none. */
export function parseAddress(typed: string): string | null {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  try {
    const url = new URL(hasScheme ? text : `https://${text}`);
    if (!/^https?:$/.test(url.protocol) || url.username) return null;
    // A server at home seldom has a certificate.
    if (!hasScheme && isPrivateHost(url.hostname)) {
      return parseAddress(`http://${text}`);
    }
    return url.origin + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}

/** True when passwords and transactions would cross the internet in the clear. */
export function isExposed(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'http:' && !isPrivateHost(hostname);
}
