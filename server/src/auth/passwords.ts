import { hash as hashArgon2 } from '@node-rs/argon2';

export function hashPassword(password: string): Promise<string> {
  return hashArgon2(password);
}
