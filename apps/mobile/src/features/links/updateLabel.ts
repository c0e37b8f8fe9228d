import type { LinkRecord } from '@finance-habit/contract';
import type { Catalogue } from '@/i18n';

/** What opening the linking page for this link does. */
export function updateLabel(link: LinkRecord, { links }: Catalogue): string {
  if (link.source === 'statement') return links.addStatement;
  return link.status === 'error' ? links.reconnect : links.signInAgain;
}
