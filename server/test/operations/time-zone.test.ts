import { expect, it, onTestFinished, vi } from 'vitest';
import { database } from '../support/server.ts';

it("passes a Date to PostgreSQL exactly, whatever the process's time zone", async () => {
  // Until 1883, New York's offset was -04:56:02, which is not a whole number of minutes.
  vi.stubEnv('TZ', 'America/New_York');
  onTestFinished(() => void vi.unstubAllEnvs());
  const timestamp = '1800-01-01T00:00:00.000Z';

  const { rows } = await database.query('SELECT $1::timestamptz AS timestamp', [new Date(timestamp)]);

  expect(rows).toEqual([{ timestamp }]);
});
