import { Fragment, useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button, Divider, Stack } from '../components';

const USUAL_COUNT = 5;

/** Divided rows, of which the first few show until the member asks for all. */
export function FirstFew<Item>({
  items,
  keyOf,
  count = USUAL_COUNT,
  children,
}: {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  count?: number;
  children: (item: Item, index: number) => ReactNode;
}): ReactNode {
  const text = useText().common;
  const [isWhole, setIsWhole] = useState(false);
  return (
    <Stack gap={0}>
      {(isWhole ? items : items.slice(0, count)).map((item, index) => (
        <Fragment key={keyOf(item)}>
          {index > 0 && <Divider />}
          {children(item, index)}
        </Fragment>
      ))}
      {items.length > count && (
        <Button
          kind="text"
          label={isWhole ? text.showFewer : text.showAll(items.length)}
          onPress={() => setIsWhole(!isWhole)}
        />
      )}
    </Stack>
  );
}
