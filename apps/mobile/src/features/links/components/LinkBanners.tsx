import type { LinkRecord } from '@finance-habit/contract';
import { isFresh } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Banner, Stack } from '@/shared/components';
import { useList, useToday, useView } from '@/store';
import type { Tone } from '@/theme';
import { updateLabel } from '../updateLabel';
import { useLinking } from '../useLinking';

interface Trouble {
  link: LinkRecord;
  tone: Tone;
  title: string;
  body?: string;
}

/** Asks for a re-login, or for the statement that the compass is waiting for. */
export function LinkBanners(): ReactNode {
  const { banners } = useText().links;
  const format = useFormat();
  const today = useToday();
  const asOf = useView('month')?.asOf;
  const waitedFor = useList('accounts').find(
    ({ closed, coverage }) => !closed && coverage.at(-1)?.to === asOf,
  );
  const troubles = useList('links').flatMap((link): Trouble[] => {
    const name = link.institutionName;
    if (link.status === 'reauth_required') {
      const title = banners.reauth_required(name);
      return [{ link, tone: 'amber', title, body: banners.paused }];
    }
    if (link.status === 'error') {
      const title = banners.error(name);
      return [{ link, tone: 'red', title, body: banners.failed }];
    }
    const isWaitedFor =
      link.source === 'statement' && link.id === waitedFor?.itemId;
    if (!isWaitedFor || !asOf || isFresh(asOf, today)) return [];
    const title = banners.stale(waitedFor.name, format.day(asOf));
    return [{ link, tone: 'blue', title }];
  });
  if (troubles.length === 0) return null;
  return (
    <Stack>
      {troubles.map((trouble) => (
        <LinkBanner key={trouble.link.id} {...trouble} />
      ))}
    </Stack>
  );
}

function LinkBanner({ link, ...words }: Trouble): ReactNode {
  const label = updateLabel(link, useText());
  const { button } = useLinking({ linkId: link.id });
  return <Banner {...words} action={{ ...button, label }} />;
}
