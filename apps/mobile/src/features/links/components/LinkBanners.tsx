import type { LinkRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner, Stack } from '@/shared/components';
import { useList } from '@/store';
import type { Tone } from '@/theme';
import { updateLabel } from '../updateLabel';
import { useLinking } from '../useLinking';

interface Trouble {
  link: LinkRecord;
  tone: Tone;
  title: string;
  body: string;
}

/** Asks for a re-login, or says that a link has failed. */
export function LinkBanners(): ReactNode {
  const { banners } = useText().links;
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
    return [];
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
