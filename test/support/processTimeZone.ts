import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the original changes the time zone that Date uses.
const { env }: NodeJS.Process = runInThisContext('process');
const initialTimeZone = env.TZ!;

/** Sets the local time zone of Date until the end of the test. */
export function setProcessTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

afterEach(() => setProcessTimeZone(initialTimeZone));
