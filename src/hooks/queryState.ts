/** What `QueryView` and `QueryList` render. An RTK Query hook's result has this shape. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface ListQueryState<Item> extends QueryState<Item[]> {
  /** Present while the list has another page. */
  nextPage?: {
    isFetching: boolean;
    hasError: boolean;
    fetch: () => void;
  };
}

/** RTK Query keeps `error` during a retry, when the screen should show progress instead. */
export function hasQueryFailed({ error, isFetching }: QueryState<unknown>): boolean {
  return error !== undefined && !isFetching;
}
