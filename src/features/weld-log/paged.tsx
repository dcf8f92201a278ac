import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/ui/button';

interface Props<Item> {
  items: readonly Item[];
  first: number;
  children(item: Item): ReactNode;
}

const MORE = 50;

/** The start of a list that may have thousands of lines, and a button for more. */
export function Paged<Item>({ items, first, children }: Props<Item>): ReactElement {
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{children(item)}</Fragment>
      ))}
      {left > 0 && (
        <Button
          kind="quiet"
          label={`Show ${Math.min(left, MORE)} more`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
