import type { Unlock } from '../../../src/services/api/types';
import { USER_ID } from './account';
import { createId } from './ids';
import { getRelativeTimestamp } from './timestamps';

export function buildUnlock(overrides: Partial<Unlock> = {}): Unlock {
  return {
    id: createId('unlock'),
    userId: USER_ID,
    companyId: 'halden-capital',
    companyName: 'Halden Capital',
    companyLogoUrl: null,
    unlockedAt: getRelativeTimestamp(-1),
    seen: false,
    ...overrides,
  };
}
