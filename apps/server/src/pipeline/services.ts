import { MemberStore } from '../db/memberStore';
import type { Vault } from '../db/vault';
import { Members, type Clock } from './members';

export interface Settings {
  /** Accepts the app's local purchases, where nothing is charged. For development only. */
  localBilling: boolean;
  /** The address that members reach, when a proxy stands in front. */
  publicUrl?: string;
  /** The addresses of proxies whose forwarding headers are believed. */
  trustProxy?: string;
  /** A web origin, other than the server's own, that may call the API. */
  allowedOrigin?: string;
  /** For each network address. 0 closes sign-up. */
  signUpsPerHour?: number;
  /** The folder of the app's web build. Without it only the API is served. */
  webRoot?: string;
  /** Where log lines go. Without it nothing is logged. */
  log?: { write: (line: string) => void };
}

export interface Services {
  vault: Vault;
  members: Members;
  clock: Clock;
  settings: Settings;
}

export function createServices(
  vault: Vault,
  clock: Clock,
  settings: Settings,
): Services {
  const members = new Members(new MemberStore(vault), clock);
  return { vault, members, clock, settings };
}
