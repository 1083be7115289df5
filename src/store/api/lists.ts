export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** null requests the first page. */
export type Cursor = string | null;

export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function getItems<Item>(response: { items: Item[] }): Item[] {
  return response.items;
}
