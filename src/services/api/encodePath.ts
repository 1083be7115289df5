/** A template tag that percent-encodes each value, because a back-office ID can contain `/`, `?` or `#`. */
export function encodePath(literals: TemplateStringsArray, ...values: string[]): string {
  return String.raw(literals, ...values.map(encodeURIComponent));
}
