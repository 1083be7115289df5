/** PostgreSQL rejects NUL in text, and lone surrogates in JSON. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** Returns the path of an unstorable string inside `root`. Iterative, because a client chooses the depth. */
export function findUnstorableTextPath(root: unknown, rootPath: string): string | undefined {
  const queue = [{ value: root, path: rootPath }];
  for (const { value, path } of queue) {
    if (typeof value === 'string' && !isStorableText(value)) return path;
    if (typeof value !== 'object' || value === null) continue;
    for (const [key, child] of Object.entries(value)) {
      if (!isStorableText(key)) return path;
      queue.push({ value: child, path: `${path}/${key}` });
    }
  }
  return undefined;
}
