import { createContext, type ComponentChildren, type VNode } from 'preact';
import { useContext } from 'preact/hooks';
import type { Wording } from '../../../../i18n';

export type Hue = 'green' | 'amber' | 'red' | 'blue' | 'violet';

const ICONS = {
  upload: 'M12 15V4M7 9l5-5 5 5M4 15v4h16v-4',
  file: 'M6 3h8l4 4v14H6zM14 3v4h4M9 13h6M9 17h4',
  rising: 'M3 17l6-6 4 4 8-8M15 7h6v6',
  level: 'M3 12h4l2-3 3 6 2-3h7',
  steps: 'M5 20v-5M12 20V10M19 20V4',
  clock: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7v5l3 2',
  tick: 'M5 13l4 4L19 7',
  warning: 'M12 4l9 16H3zM12 10v4M12 17v.01',
  next: 'M9 6l6 6-6 6',
};

export type IconName = keyof typeof ICONS;

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  return useContext(WordingContext) as Wording;
}

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICONS[name]} />
    </svg>
  );
}

export function Tile({ icon, hue }: { icon: IconName; hue: Hue }): VNode {
  return (
    <span class={`tile ${hue}`}>
      <Icon name={icon} />
    </span>
  );
}

export function Title(props: { text: string; lead?: string }): VNode {
  return (
    <header class="tight">
      <h1 tabindex={-1}>{props.text}</h1>
      {props.lead && <p class="hint">{props.lead}</p>}
    </header>
  );
}

export function Note(props: { hue: Hue; children: ComponentChildren }): VNode {
  return (
    <div class={`note ${props.hue}`} role="note">
      {props.children}
    </div>
  );
}
