import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

function createStabiliser<Item extends { id: string }>(): (items: Item[]) => Item[] {
  let previousItems: Item[] = [];
  return (items) => {
    const previousById = new Map(previousItems.map((item) => [item.id, item]));
    const nextItems = items.map((item) => replaceEqualDeep(previousById.get(item.id), item));
    const isUnchanged =
      nextItems.length === previousItems.length &&
      nextItems.every((item, index) => item === previousItems[index]);
    previousItems = isUnchanged ? previousItems : nextItems;
    return previousItems;
  };
}

/** Reuses the previous object of each unchanged item, so that its memoised row does not render. */
export function useStableItems<Item extends { id: string }>(items: Item[]): Item[] {
  const [stabiliseItems] = useState(() => createStabiliser<Item>());
  return useMemo(() => stabiliseItems(items), [items, stabiliseItems]);
}
