/** Returns the first letter or digit of each of the first two words in `name`, in upper case. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
