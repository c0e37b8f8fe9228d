import type { LinkRecord } from '@finance-habit/contract';
import type { VNode } from 'preact';
import { Button } from './controls';
import { Outcome } from './Outcome';
import { useWording } from './parts';

export function Reconnect({ link }: { link: LinkRecord }): VNode {
  const { reconnect } = useWording().texts.links;
  const title =
    link.status === 'reauth_required' ? reconnect.reauthTitle : reconnect.title;
  return (
    <Outcome
      icon="warning"
      hue="amber"
      title={title(link.institutionName)}
      body={reconnect.body}
    >
      <Button action="reconnect">{reconnect.action}</Button>
    </Outcome>
  );
}
