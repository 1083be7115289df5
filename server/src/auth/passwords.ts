import {
  hash as hashArgon2,
  parseOptions as parseArgon2Options,
  verify as verifyArgon2,
} from '@node-rs/argon2';
import { compare as verifyBcrypt, getRounds as getBcryptCost } from 'bcryptjs';

const BCRYPT_PATTERN = /^\$2[aby]\$\d\d\$[./A-Za-z\d]{53}$/;
const MIN_BCRYPT_COST = 4;
// Anyone can make the server verify an imported hash, so its time and memory are bounded.
const MAX_BCRYPT_COST = 15;
const MAX_ARGON2_MEMORY_KIB = 262_144;
const MAX_ARGON2_ITERATION_COUNT = 16;

export const SUPPORTED_HASH_DESCRIPTION =
  `a bcrypt hash with cost ${MIN_BCRYPT_COST} to ${MAX_BCRYPT_COST}, ` +
  `or an argon2 hash with m <= ${MAX_ARGON2_MEMORY_KIB} and t <= ${MAX_ARGON2_ITERATION_COUNT}`;

/** The library's defaults are argon2id with 19 MiB of memory and two iterations. */
export function hashPassword(password: string): Promise<string> {
  return hashArgon2(password.normalize('NFC'));
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  // Keyboards compose accents differently. This server hashes the NFC form; the web site may not have.
  for (const passwordForm of new Set([password.normalize('NFC'), password])) {
    const isMatch = BCRYPT_PATTERN.test(passwordHash)
      ? await verifyBcrypt(passwordForm, passwordHash)
      : await verifyArgon2(passwordHash, passwordForm);
    if (isMatch) return true;
  }
  return false;
}

export function needsRehash(passwordHash: string): boolean {
  return !passwordHash.startsWith('$argon2id$');
}

export function isSupportedPasswordHash(passwordHash: string): boolean {
  if (BCRYPT_PATTERN.test(passwordHash)) {
    const cost = getBcryptCost(passwordHash);
    return cost >= MIN_BCRYPT_COST && cost <= MAX_BCRYPT_COST;
  }
  try {
    const { memoryCost, timeCost } = parseArgon2Options(passwordHash);
    return memoryCost <= MAX_ARGON2_MEMORY_KIB && timeCost <= MAX_ARGON2_ITERATION_COUNT;
  } catch {
    return false;
  }
}
