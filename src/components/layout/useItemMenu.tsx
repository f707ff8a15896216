import { useState } from 'react';

import { ActionSheet, type SheetAction } from './ActionSheet';

/** One menu for all rows of a list, since the list recycles them. Render `menuSheet` beside the list. */
export function useItemMenu<Item>(createMenu: (item: Item) => { title: string; actions: SheetAction[] }) {
  const [item, setItem] = useState<Item | null>(null);

  return {
    openMenu: (selectedItem: Item) => setItem(selectedItem),
    menuSheet: item && <ActionSheet {...createMenu(item)} onClose={() => setItem(null)} />,
  };
}
