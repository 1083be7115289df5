/** Returns the fixed-offset time zone in which the current hour is 12. */
function findNoonTimeZone() {
  // The sign of an Etc zone is inverted: Etc/GMT+3 is three hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * The time zone of every device and profile. A run starts there at about noon, so it cannot reach midnight,
 * when the deck changes, or 09:00, when alerts are due. Workers inherit the variable.
 */
export const TIME_ZONE = (process.env.E2E_TIME_ZONE ??= findNoonTimeZone());
