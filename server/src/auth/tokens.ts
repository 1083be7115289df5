import { hash, randomBytes } from 'node:crypto';
import { z } from 'zod';

export const tokenSchema = z.string().min(1).max(200);

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unsalted SHA-256 hash cannot be reversed. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
