import type { LinkRecord } from '@finance-habit/contract';
import type { VNode } from 'preact';
import { BackButton, Button } from './controls';
import { Outcome } from './Outcome';
import { useWording } from './parts';

/** Asks before the sample bank takes the place of what is linked from `source`. */
export function Replace({ source }: Pick<LinkRecord, 'source'>): VNode {
  const { replace } = useWording().texts.links;
  const isReal = source === 'statement';
  return (
    <Outcome
      icon="warning"
      hue={isReal ? 'red' : 'amber'}
      title={isReal ? replace.realTitle : replace.sampleTitle}
      body={isReal ? replace.realBody : replace.sampleBody}
    >
      <Button
        action="sandbox"
        look={isReal ? 'note red' : undefined}
        sets={{ path: 'replace', value: true }}
      >
        {isReal ? replace.realAction : replace.sampleAction}
      </Button>
      <BackButton />
    </Outcome>
  );
}
