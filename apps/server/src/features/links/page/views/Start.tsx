import type { LinkRecord } from '@finance-habit/contract';
import type { VNode } from 'preact';
import type { SandboxProfile } from '../../../../banks/sandbox';
import { MAX_MEGABYTES, MAX_ROWS } from '../../../../banks/statements';
import { BEHAVIOURS } from '../../sandboxLink';
import { Button, Select } from './controls';
import {
  Icon,
  Tile,
  Title,
  useWording,
  type Hue,
  type IconName,
} from './parts';

const SAMPLES: readonly [SandboxProfile, IconName, Hue][] = [
  ['drifting', 'rising', 'amber'],
  ['steady', 'level', 'green'],
  ['saver', 'steps', 'blue'],
  ['newcomer', 'clock', 'violet'],
];

/** With a `link`, the page only adds a statement to it. */
export function Start({ link }: { link: LinkRecord | undefined }): VNode {
  const { start } = useWording().texts.links;
  const title = link ? start.addTo(link.institutionName) : start.title;
  return (
    <>
      <Title text={title} lead={start.lead} />
      <label class="drop row green">
        <Tile icon="upload" hue="green" />
        <span class="grow">
          <strong>{start.upload}</strong>
          <span class="hint">{start.uploadHint}</span>
        </span>
        <Icon name="next" />
        {/* No `accept`: phones grey out the types that they do not know, such as OFX. */}
        <input class="unseen" type="file" multiple />
      </label>
      <p class="hint">{start.formats(MAX_MEGABYTES, MAX_ROWS)}</p>
      {!link && <Samples />}
    </>
  );
}

function Samples(): VNode {
  const { start, profiles, behaviours } = useWording().texts.links;
  return (
    <section class="samples">
      <h2 class="caption">{start.samples}</h2>
      {SAMPLES.map(([profile, icon, hue]) => (
        <Button
          key={profile}
          action="sandbox"
          look="option row"
          sets={{ path: 'profile', value: profile }}
        >
          <Tile icon={icon} hue={hue} />
          <span class="grow">
            <strong>{profiles[profile].name}</strong>
            <span class="hint">{profiles[profile].about}</span>
          </span>
          <Icon name="next" />
        </Button>
      ))}
      <details id="sample-options">
        <summary>{start.options}</summary>
        <Select
          label={start.behaviour}
          path="behaviour"
          value="reliable"
          options={BEHAVIOURS.map((one) => [one, behaviours[one]])}
          isSilent
        />
      </details>
    </section>
  );
}
