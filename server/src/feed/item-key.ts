export const INSIGHT_TYPES = ['interview', 'blog', 'news'] as const;
/** In the order of a deck. */
export const ITEM_TYPES = ['job', ...INSIGHT_TYPES] as const;

export type ItemType = (typeof ITEM_TYPES)[number];

export interface ItemKey {
  itemType: ItemType;
  itemId: string;
}

export function formatItemKey({ itemType, itemId }: ItemKey): string {
  return `${itemType}:${itemId}`;
}
