import type { ComponentChildren, VNode } from 'preact';
import { MAX_BYTES, wordRefusal } from '../../../../banks/statements';
import { ASSET_ROOT } from '../assets';
import { useWording } from './parts';

const DARK_MEDIA = {
  light: 'not all',
  dark: 'all',
  system: '(prefers-color-scheme: dark)',
};

export function Shell({
  appearance = 'system',
  opensOnPreview = false,
  children,
}: {
  appearance?: keyof typeof DARK_MEDIA;
  /** The server holds the files already, so the script asks for their preview at once. */
  opensOnPreview?: boolean;
  children: ComponentChildren;
}): VNode {
  const { language, texts } = useWording();
  const { start, needsScript, sending, working, unreachable, unreadable } =
    texts.links;
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <title>{start.title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href={`${ASSET_ROOT}/page.css`} />
        <link
          rel="stylesheet"
          href={`${ASSET_ROOT}/dark.css`}
          media={DARK_MEDIA[appearance]}
        />
        <script type="module" src={`${ASSET_ROOT}/page.js`} />
      </head>
      <body>
        <noscript>{needsScript}</noscript>
        <main class="stack" hidden={opensOnPreview}>
          {children}
        </main>
        <footer
          class="status tight"
          hidden
          data-sending={sending}
          data-working={working}
          data-unreachable={unreachable}
          data-unreadable={unreadable}
          data-max-bytes={MAX_BYTES}
          data-too-large={wordRefusal({ cause: 'tooLarge' }, language)}
        >
          <span id="progress-label" class="hint" role="status" />
          <progress aria-labelledby="progress-label" />
          <p class="note red" role="alert" />
        </footer>
      </body>
    </html>
  );
}
