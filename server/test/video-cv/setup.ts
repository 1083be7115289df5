// Importing this module gives each test a new user, and restores the spies on videoStorage after it.
import { afterEach, beforeEach, vi } from 'vitest';
import { createUser, type TestUser } from '../support/users.ts';

export let user: TestUser;

beforeEach(async () => {
  user = await createUser();
});

afterEach(() => vi.restoreAllMocks());
