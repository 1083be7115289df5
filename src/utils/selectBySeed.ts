/** Returns the 32-bit FNV-1a hash of `text`, mixed so that sequential IDs give unrelated values. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

/** Returns the same element of `options` for the same `seed`. */
export function selectBySeed<Option>(options: readonly Option[], seed: string): Option {
  return options[hashText(seed) % options.length];
}
