/** Returns "0:07" or "12:30". */
export function formatPlaybackTime(positionSec: number): string {
  const seconds = String(Math.floor(positionSec % 60)).padStart(2, '0');
  return `${Math.floor(positionSec / 60)}:${seconds}`;
}

export function formatSeconds(durationSec: number): string {
  return durationSec === 1 ? '1 second' : `${durationSec} seconds`;
}
